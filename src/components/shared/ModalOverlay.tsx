import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

interface ModalOverlayProps {
  isVisible: boolean;
  /** Spoken name of the dialog. */
  label: string;
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** False where another modal may follow at once: iOS cannot open one while another fades out. */
  isAnimated?: boolean;
  children: ReactNode;
}

// Unlike Paper's Portal, a native modal confines screen-reader focus and keeps the React context.
export function ModalOverlay({
  isVisible,
  label,
  onDismiss,
  isAnimated = true,
  children,
}: ModalOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isAnimated && !isMotionReduced ? 'fade' : 'none'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
});
