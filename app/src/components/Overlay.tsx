import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppearance } from '~/styles/appearance';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** False where a stray tap outside would lose what the student typed. */
  closesOnScrim?: boolean;
  children: ReactNode;
}

/** The layer under a sheet or a dialog. Android's Back closes the keyboard, then this. */
export function Overlay({ label, onClose, closesOnScrim = true, children }: OverlayProps) {
  const { colors } = useAppearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
    >
      <GestureHandlerRootView>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={closesOnScrim ? onClose : undefined}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
