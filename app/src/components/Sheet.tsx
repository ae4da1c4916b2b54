import { Overlay } from './Overlay';
import type { SheetProps } from './SlidingSheet';

/**
 * A bottom sheet that fits its content and scrolls the rest. It is open while it is rendered,
 * and keeps its place under another sheet or screen.
 */
export function Sheet(props: SheetProps) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its gesture and animation libraries are a third of the app's code, and a launch need not run them.
  const { SlidingSheet } = require('./SlidingSheet') as typeof import('./SlidingSheet');
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SlidingSheet {...props} />
    </Overlay>
  );
}
