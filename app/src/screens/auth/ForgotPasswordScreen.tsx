import { useState } from 'react';

import { MIN_PASSWORD_LENGTH, passwordResetSchema } from '@mcg/core';

import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Heading, Text } from '~/components/Text';
import { TextField } from '~/components/TextField';
import { EmptyState } from '~/components/states';
import { useInstitute } from '~/data/account/useInstitute';
import { useServices } from '~/data/useServices';
import { useForm } from '~/hooks/useForm';
import type { StackProps } from '~/navigation/types';

import { useSharedEmail } from './SharedEmail';
import { BusyNotice } from './components/BusyNotice';
import { EmailField, PasswordField } from './components/fields';
import { useRetryWhenBusy } from './useRetryWhenBusy';

export function ForgotPasswordScreen({ navigation }: StackProps<'ForgotPassword'>) {
  const { api } = useServices();
  const institute = useInstitute();
  const [changed, setChanged] = useState(false);
  const [email, shareEmail] = useSharedEmail();
  const { retrying, waiting } = useRetryWhenBusy();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', password: '' },
    onSubmit: (reset) =>
      retrying(async () => {
        shareEmail(reset.email);
        await api.resetPassword(reset);
        setChanged(true);
      }),
  });
  const toSignIn = { label: 'Back to sign-in', onPress: () => navigation.popTo('SignIn') };

  if (changed) {
    return (
      <Screen title="Forgot password">
        <EmptyState
          icon="check"
          title="Password changed"
          hint="Sign in with the new one."
          action={toSignIn}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Forgot password">
      <Card>
        <Heading size="body">Ask {institute.name ?? 'your institute'} for a one-time code</Heading>
        <Text selectable>
          {institute.contact ?? 'Call or visit the office where you enrolled.'}
        </Text>
      </Card>
      <EmailField {...form.field('email')} />
      <TextField
        {...form.field('code')}
        label="One-time code"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        {...form.field('password')}
        label="New password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="accent" text={form.failure} />}
      {waiting && <BusyNotice />}
      <Button label="Set new password" busy={form.busy} onPress={form.submit} />
      <Button {...toSignIn} variant="plain" />
    </Screen>
  );
}
