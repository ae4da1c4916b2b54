import { NavigationContext } from '@react-navigation/native';
import { type ComponentProps, use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** A count changes with each letter typed, and only the one that it settles on is worth hearing. */
const SETTLE_MS = 500;

/** Has a phone's screen reader speak `message` when it changes. The web needs `aria-live` for that. */
export function useAnnouncement(message: string): void {
  const navigation = use(NavigationContext);
  const last = useRef(message);
  useEffect(() => {
    if (message === last.current) return;
    const timer = setTimeout(() => {
      last.current = message;
      if (navigation?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(message);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}

/** Text that screen readers speak when it changes, such as a count of matches. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text aria-live="polite" {...props} />;
}
