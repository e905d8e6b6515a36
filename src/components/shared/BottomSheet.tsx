import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

const SLIDE_DISTANCE = 64;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the "Close" button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Scrolls, stacked with a gap. A modal that opens above the sheet must be one of these. */
  children: ReactNode;
  /** Pinned below the children and above the keyboard. */
  footer?: ReactNode;
}

/** Covers toasts while it is open, so show errors inside it. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: durationsMs.medium }) },
    ],
  }));

  return (
    <ModalOverlay isVisible={isVisible} label={title} onDismiss={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color={colors.textSecondary} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.modal,
    borderTopRightRadius: radius.modal,
    backgroundColor: colors.inset,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
