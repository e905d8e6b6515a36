import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** Shows a button named "Back". */
  onBack?: () => void;
  /** Shows a button named "Close". */
  onClose?: () => void;
  /** Makes the title a button with a chevron, for a picker. */
  onTitlePress?: () => void;
  /** Spoken name of the title button. Defaults to its text. */
  titleLabel?: string;
  trailing?: ReactNode;
  /** Omits the bottom border, for a screen with a gradient. */
  isBorderless?: boolean;
}

export function AppBar({
  title,
  subtitle,
  onBack,
  onClose,
  onTitlePress,
  titleLabel,
  trailing,
  isBorderless = false,
}: AppBarProps): ReactElement {
  const titleBlock = (
    <View>
      <View style={styles.titleRow}>
        {title ? (
          <AppText
            variant="heading"
            role={onTitlePress ? undefined : 'heading'}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : null}
        {onTitlePress && <Icon name="chevron-down" color={colors.textSecondary} />}
      </View>
      {subtitle ? (
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <View style={[styles.bar, !isBorderless && styles.border]}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} style={styles.leading} />
      )}
      {onClose && (
        <IconButton icon="close" label="Close" onPress={onClose} style={styles.leading} />
      )}
      <View style={styles.titleArea}>
        {onTitlePress ? (
          <TouchableRipple
            borderless
            role="button"
            aria-label={titleLabel}
            onPress={onTitlePress}
            style={styles.titleButton}
          >
            {titleBlock}
          </TouchableRipple>
        ) : (
          titleBlock
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.appBar,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  border: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  leading: { marginLeft: -spacing.md, marginRight: spacing.xs },
  titleArea: { flex: 1 },
  titleButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginLeft: -spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radius.control,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '55%',
    marginLeft: spacing.md,
  },
});
