import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Notice } from '~/components/Notice';

const MESSAGE = 'Many students are signing in. Stay on this screen, and the app will keep trying.';

export function BusyNotice() {
  useEffect(() => AccessibilityInfo.announceForAccessibility(MESSAGE), []);
  return (
    <View role="alert">
      <Notice text={MESSAGE} />
    </View>
  );
}
