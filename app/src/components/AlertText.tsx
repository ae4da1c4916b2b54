import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** A failure, which a screen reader speaks as it appears. The role alone does that only on the web. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.children), [props.children]);
  return <Text role="alert" size="small" color="accent" {...props} />;
}
