import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** From one release to the next: Android's 300 ms between the touches, and the second touch. */
const DOUBLE_TAP_MS = 400;
const SAME_SPOT_PX = 24;

/** A press from a keyboard has no place, and so is near nothing. */
const spotOf = ({ nativeEvent, timeStamp = NaN }: Partial<GestureResponderEvent> = {}) => ({
  x: nativeEvent?.pageX ?? NaN,
  y: nativeEvent?.pageY ?? NaN,
  time: timeStamp,
});
type Spot = ReturnType<typeof spotOf>;

const isDoubleTap = (first: Spot, second: Spot) =>
  second.time - first.time <= DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) <= SAME_SPOT_PX;

/** Null after a press that no finger made. */
let lastTap: (Spot & { control: object }) | null = null;

/**
 * The props of a control that ignores the second half of a double tap on another. The first half
 * can put anything under the finger: an answer where Start was, or Start where Submit was.
 */
export function useSingleTap(onPress: PressableProps['onPress']) {
  const touched = useRef(false);
  return {
    onTouchStart() {
      touched.current = true;
    },
    // Judged at the press, which a browser can give to a control that the touch did not begin on.
    onPress(event: GestureResponderEvent) {
      const first = lastTap;
      lastTap = touched.current ? { ...spotOf(event), control: touched } : null;
      touched.current = false;
      if (first && first.control !== touched && isDoubleTap(first, spotOf(event))) return;
      onPress?.(event);
    },
  };
}
