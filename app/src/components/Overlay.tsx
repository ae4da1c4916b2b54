import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSingleTap } from '~/hooks/useSingleTap';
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
  const scrimTap = useSingleTap(closesOnScrim ? onClose : undefined);
  // It lies above every screen, so it steps aside while its own is not in front.
  if (!useIsFocused()) return null;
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
          {...scrimTap}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
