import type { View, ViewProps } from 'react-native';

/** Calls `close` at Escape. */
export function onBack(close: () => void): () => void {
  const listener = ({ key }: KeyboardEvent) => key === 'Escape' && close();
  document.addEventListener('keyup', listener);
  return () => document.removeEventListener('keyup', listener);
}

export function moveFocusInto(overlay: View): void {
  const element = overlay as unknown as HTMLElement;
  if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
}

export function releaseFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  // The opener stays inert until the overlay has gone.
  return () => void setTimeout(() => opener?.focus({ preventScroll: true }));
}

/** `inert` also keeps the Tab key inside the overlay. */
export const coveredProps = (covered: boolean) =>
  ({ 'aria-hidden': covered || undefined, inert: covered }) as ViewProps;

export const OUT_OF_SIGHT = { visibility: 'hidden' } as ViewProps['style'];
