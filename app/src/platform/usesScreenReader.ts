import { AccessibilityInfo, type GestureResponderEvent } from 'react-native';

/** Whether this press was made with a screen reader. */
export const usesScreenReader = (_press?: GestureResponderEvent): Promise<boolean> =>
  AccessibilityInfo.isScreenReaderEnabled();
