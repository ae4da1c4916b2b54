import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '@mcg/core';

import { Box } from '~/components/Box';
import { Icon, type IconName } from '~/components/Icon';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { FEATURE_NAMES } from '~/data/account/featureNames';
import { useUser } from '~/data/account/useStudent';
import { RunningTimer } from '~/screens/assessment/components/RunningTimer';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import type { TabParams } from './types';

export const TABS: readonly { name: keyof TabParams; icon: IconName; feature?: Entitlement }[] = [
  { name: 'Colleges', icon: 'book-open', feature: 'colleges' },
  { name: 'RankScope', icon: 'target', feature: 'rankScope' },
  { name: 'Assessment', icon: 'clipboard', feature: 'assessment' },
  { name: 'Profile', icon: 'user' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { dark } = useAppearance();
  const { entitlements } = useUser();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: insets.bottom + metrics.gap }]}>
      {current !== 'Assessment' && entitlements.includes('assessment') && (
        <RunningTimer onResume={(partId) => navigation.navigate('Part', { partId })} />
      )}
      <Box role="tablist" ground={dark ? 'card' : 'background'} edge="border" style={styles.bar}>
        {TABS.map(({ name, icon, feature }) => {
          const label = feature ? FEATURE_NAMES[feature] : name;
          const locked = feature !== undefined && !entitlements.includes(feature);
          const active = current === name;
          const color = active ? 'accent' : 'quiet';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={locked ? `${label}, locked` : label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={locked ? 'lock' : icon} size={22} color={color} />
              <Text size="tiny" weight={active ? 'bold' : 'regular'} color={color} maxScale={1.1}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: 4, paddingHorizontal: metrics.margin, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: metrics.containerRadius,
    boxShadow: '0 2px 14px rgba(0, 0, 0, 0.1)',
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: metrics.gap },
});
