import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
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
  const { colors } = useAppearance();
  return (
    <Overlay label={title} onClose={onCancel} closesOnScrim={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View
          style={[
            styles.dialog,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {message && <Text>{message}</Text>}
            {children}
            <View>
              <Button {...confirm} />
              <Button label={cancelLabel} variant="plain" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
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
