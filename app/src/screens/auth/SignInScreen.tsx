import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { Image, StyleSheet, type TextInput, View } from 'react-native';

import { credentialsSchema } from '@mcg/core';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import { PrivacyLink } from '~/components/links';
import { useInstitute } from '~/data/account/useInstitute';
import { useAppSelector } from '~/data/account/useStudent';
import { useServices } from '~/data/useServices';
import { useForm } from '~/hooks/useForm';
import type { StackProps } from '~/navigation/types';
import { metrics } from '~/styles/theme';

import icon from '../../../assets/icon.png';
import { useSharedEmail } from './SharedEmail';
import { BusyNotice } from './components/BusyNotice';
import { EmailField, PasswordField } from './components/fields';
import { useRetryWhenBusy } from './useRetryWhenBusy';

function SignInForm({ navigation }: StackProps<'SignIn'>) {
  const { sessions } = useServices();
  const institute = useInstitute();
  const notice = useAppSelector(({ account }) => account.notice);
  const password = useRef<TextInput>(null);
  const [email, shareEmail] = useSharedEmail();
  const { retrying, waiting } = useRetryWhenBusy();
  const form = useForm({
    schema: credentialsSchema,
    initialValues: { email, password: '' },
    onSubmit: (credentials) => retrying(() => sessions.signIn(credentials)),
  });
  const failure = form.failure ?? (form.busy ? null : notice);

  return (
    <Screen title="Medical College Guide">
      <View style={styles.welcome}>
        <Image source={icon} alt="" style={styles.icon} />
        <Text color="quiet" centered>
          Use the account that {institute.name ?? 'your institute'} gave you at enrollment.
        </Text>
      </View>
      <EmailField
        {...form.field('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      {failure && <Notice tone="accent" text={failure} />}
      {waiting && <BusyNotice />}
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Button
        label="Forgot password"
        variant="plain"
        onPress={() => {
          shareEmail(form.values.email);
          navigation.navigate('ForgotPassword');
        }}
      />
      <View style={styles.foot}>
        <PrivacyLink />
      </View>
    </Screen>
  );
}

/** The form starts afresh after Forgot password, without the failed password and its message. */
export const SignInScreen = (props: StackProps<'SignIn'>) => (
  <SignInForm key={String(useIsFocused())} {...props} />
);

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 16, paddingVertical: 24 },
  foot: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  icon: { width: 96, height: 96, borderRadius: metrics.containerRadius },
});
