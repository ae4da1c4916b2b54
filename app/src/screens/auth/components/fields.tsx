import { type ComponentProps, useState } from 'react';

import { IconButton } from '~/components/Button';
import { TextField } from '~/components/TextField';

type FieldProps = ComponentProps<typeof TextField>;

export function EmailField(props: Omit<FieldProps, 'label'>) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          icon={shown ? 'eye-off' : 'eye'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
