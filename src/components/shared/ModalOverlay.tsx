import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme';

interface ModalOverlayProps {
  isVisible: boolean;
  /** Spoken name of the dialog. */
  label: string;
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

// Unlike Paper's Portal, a native modal confines screen-reader focus and keeps the React context.
export function ModalOverlay({
  isVisible,
  label,
  onDismiss,
  children,
}: ModalOverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View style={styles.overlay} onAccessibilityEscape={onDismiss}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
});
