import type { GestureResponderEvent } from 'react-native';

/**
 * A browser does not tell of a screen reader, and react-native-web always claims one. So a press
 * that no mouse or finger made, which has a click count of 0, stands for it. So does a keyboard's.
 */
export const usesScreenReader = (press?: GestureResponderEvent): Promise<boolean> =>
  Promise.resolve(!(press?.nativeEvent as UIEvent | undefined)?.detail);
