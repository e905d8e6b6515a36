import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Color, colors, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_TEXT_WIDTH = 128;

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  titleColor?: Color;
  /** Usually an `IconBox` or a thumbnail. */
  leading?: ReactNode;
  /** Moves below the text when both do not fit. Must not be interactive in a pressable row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** Has its own padding: put it in a flush `Card`, with an inset `Divider` between rows. */
export function ListRow({
  title,
  subtitle,
  maxSubtitleLines,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  isDisabled = false,
  ...containerProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyMedium" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color={colors.textSecondary} />
        </View>
      )}
    </View>
  );

  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <TouchableRipple role="button" disabled={isDisabled} onPress={onPress} {...containerProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginHorizontal: -6 },
});
