import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content, usually an `AppBar`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. Its children are stacked with a gap. */
  footer?: ReactNode;
  /** Adds a violet gradient behind the top of the screen. */
  hasGradient?: boolean;
  /** Omits the bottom inset, which the tab bar already covers. */
  isTabScreen?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  hasGradient = false,
  isTabScreen = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={[colors.accentSurface, colors.background]}
          style={styles.gradient}
        />
      )}
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <KeyboardStickyView enabled={!isTabScreen} offset={{ opened: bottomInset }}>
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
