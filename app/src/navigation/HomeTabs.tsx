import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUser } from '~/hooks/student';
import { OverviewScreen } from '~/screens/assessment/OverviewScreen';
import { CollegesScreen } from '~/screens/colleges/CollegesScreen';
import { ProfileScreen } from '~/screens/profile/ProfileScreen';
import { RankScopeScreen } from '~/screens/rankScope/RankScopeScreen';

import { TABS, TabBar } from './TabBar';
import { gates } from './gates';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  const { entitlements } = useUser();
  const firstOpen = TABS.find(({ feature }) => !feature || entitlements.includes(feature));
  return (
    <Tabs.Navigator
      initialRouteName={firstOpen?.name}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Colleges" component={CollegesScreen} layout={gates.colleges} />
      <Tabs.Screen name="RankScope" component={RankScopeScreen} layout={gates.rankScope} />
      <Tabs.Screen name="Assessment" component={OverviewScreen} layout={gates.assessment} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
