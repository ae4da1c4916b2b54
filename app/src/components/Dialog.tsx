import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Heading, Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirm: { label: string; onPress: () => void; busy?: boolean };
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question to the student. It is open while it is rendered. */
export function Dialog(props: DialogProps) {
  const { title, message, children, confirm, cancelLabel = 'Cancel', onCancel } = props;
  return (
    <Overlay label={title} onClose={onCancel}>
      {/* A stray tap outside must not lose what the student typed. */}
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <Box ground="background" edge="border" style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message && <Text>{message}</Text>}
            {children}
            <View>
              <Button {...confirm} />
              <Button label={cancelLabel} variant="plain" onPress={onCancel} />
            </View>
          </ScrollView>
        </Box>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '88%',
    borderWidth: 1,
    borderRadius: metrics.containerRadius,
  },
  content: { padding: 20, paddingBottom: metrics.gap, gap: 14 },
});
