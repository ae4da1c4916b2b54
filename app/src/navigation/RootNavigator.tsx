import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppSelector } from '~/data/account/useStudent';
import { useServices } from '~/data/useServices';
import { PartScreen } from '~/screens/assessment/PartScreen';
import { ForgotPasswordScreen } from '~/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '~/screens/auth/SignInScreen';
import { CollegeScreen } from '~/screens/colleges/CollegeScreen';
import { CompareScreen } from '~/screens/rankScope/CompareScreen';
import { EstimateScreen } from '~/screens/rankScope/EstimateScreen';
import { SavedSearchesScreen } from '~/screens/rankScope/SavedSearchesScreen';
import { ResultScreen } from '~/screens/result/ResultScreen';
import { useAppearance } from '~/styles/appearance';

import { HomeTabs } from './HomeTabs';
import { SignedIn } from './SignedIn';
import { gates } from './gates';
import { stackOptions } from './header';
import { linking } from './linking';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();
const DOCUMENT_TITLE = { formatter: () => 'Medical College Guide' };

export function RootNavigator() {
  const { dark, colors } = useAppearance();
  const user = useAppSelector(({ account }) => account.user);
  const student = useServices().sessions.current();
  const theme: Theme = {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
    },
  };

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={stackOptions}
        // A link that was opened while signed out is followed after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        layout={({ children }) =>
          user && student ? (
            <SignedIn student={student} user={user}>
              {children}
            </SignedIn>
          ) : (
            <>{children}</>
          )
        }
      >
        {user && student ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
            <Stack.Screen name="College" component={CollegeScreen} layout={gates.colleges} />
            <Stack.Group screenLayout={gates.rankScope}>
              <Stack.Screen name="Estimate" component={EstimateScreen} />
              <Stack.Screen name="Compare" component={CompareScreen} />
              <Stack.Screen name="SavedSearches" component={SavedSearchesScreen} />
            </Stack.Group>
            <Stack.Group screenLayout={gates.assessment}>
              <Stack.Screen name="Part" component={PartScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
