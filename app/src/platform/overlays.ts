import { AccessibilityInfo, BackHandler, Keyboard, type View, type ViewProps } from 'react-native';

/** Calls `close` at Android's Back, once the keyboard is closed. The screen below stays. */
export function onBack(close: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else close();
    return true;
  });
  return () => subscription.remove();
}

/** Moves the screen reader into an overlay that has come to the front. */
export function moveFocusInto(overlay: View): void {
  AccessibilityInfo.sendAccessibilityEvent(overlay, 'focus');
}

/** Takes the focus from the control that opens an overlay. The result gives it back on the web. */
export function releaseFocus(): () => void {
  Keyboard.dismiss();
  return () => undefined;
}

/** Keeps screen readers out of what lies under an overlay. */
export const coveredProps = (covered: boolean): ViewProps => ({ 'aria-hidden': covered });

/** Out of sight, but laid out: `display: none` would lose the scroll position. */
export const OUT_OF_SIGHT: ViewProps['style'] = { opacity: 0, pointerEvents: 'none' };
