import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FieldMessage } from './FieldMessage';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmationModalProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** See `ModalOverlay`. */
  isAnimated?: boolean;
  /** Shows a spinner on the confirm button and prevents cancelling. */
  isPending?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  /** Shown below the message. */
  children?: ReactNode;
}

export function ConfirmationModal({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isAnimated,
  isPending = false,
  error,
  children,
}: ConfirmationModalProps): ReactElement {
  const insets = useSafeAreaInsets();

  function cancelUnlessPending(): void {
    if (!isPending) onCancel();
  }

  return (
    <ModalOverlay
      isVisible={isVisible}
      isAnimated={isAnimated}
      label={title}
      onDismiss={cancelUnlessPending}
    >
      <View style={[styles.centered, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <IconBox icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
          <View style={styles.text}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color={colors.textSecondary}>{message}</AppText>
            {children}
            <FieldMessage error={error} />
          </View>
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="outlined"
              isDisabled={isPending}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'filled'}
              isPending={isPending}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 344,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.modal,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: 20 },
  text: { gap: spacing.sm },
});
