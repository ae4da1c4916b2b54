import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '~/data/account/useStudent';
import { useServices } from '~/data/useServices';
import { retireHistory } from '~/platform/retireHistory';
import { ForgotPasswordScreen } from '~/screens/auth/ForgotPasswordScreen';
import { SharedEmail } from '~/screens/auth/SharedEmail';
import { SignInScreen } from '~/screens/auth/SignInScreen';
import { useAppearance } from '~/styles/appearance';

import { Stack } from './Stack';
import { stackOptions } from './header';
import { linking } from './linking';
import { studentScreens } from './studentScreens';

const DOCUMENT_TITLE = { formatter: () => 'Medical College Guide' };

export function RootNavigator() {
  const { dark, colors } = useAppearance();
  const user = useAppSelector(({ account }) => account.user);
  const student = useServices().sessions.current();
  const signedIn = studentScreens();
  useEffect(() => (student ? retireHistory : undefined), [student]);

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
          user && student && signedIn ? (
            <signedIn.SignedIn student={student} user={user}>
              {children}
            </signedIn.SignedIn>
          ) : (
            <SharedEmail>{children}</SharedEmail>
          )
        }
      >
        {user && student && signedIn ? (
          signedIn.SCREENS
        ) : (
          <>
            {/* Its title needs the corner's room. */}
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ headerRight: undefined }}
            />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
