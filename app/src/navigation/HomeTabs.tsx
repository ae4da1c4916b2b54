import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { useStudent, useUser } from '~/data/account/useStudent';
import { runningAttempts } from '~/data/assessment/records';
import { OverviewScreen } from '~/screens/assessment/OverviewScreen';
import { CollegesScreen } from '~/screens/colleges/CollegesScreen';
import { ProfileScreen } from '~/screens/profile/ProfileScreen';
import { RankScopeScreen } from '~/screens/rankScope/RankScopeScreen';

import { TABS, TabBar } from './TabBar';
import { gates } from './gates';
import { HEADER_OPTIONS } from './header';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  const { entitlements } = useUser();
  const firstOpen = TABS.find(({ feature }) => !feature || entitlements.includes(feature));
  const { sitting } = useStudent();
  // The timer does not wait, so an app that was killed in mid-part opens at Resume.
  const [inMidPart] = useState(() => runningAttempts(sitting.read()).length > 0);
  return (
    <Tabs.Navigator
      initialRouteName={inMidPart ? 'Assessment' : firstOpen?.name}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={HEADER_OPTIONS}
    >
      <Tabs.Screen name="Colleges" component={CollegesScreen} layout={gates.colleges} />
      <Tabs.Screen name="RankScope" component={RankScopeScreen} layout={gates.rankScope} />
      <Tabs.Screen name="Assessment" component={OverviewScreen} layout={gates.assessment} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
