import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SelectableSurface } from './SelectableSurface';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown beside the title. */
  badge?: ReactNode;
  /** Shown at the end of the row, such as a price. Must not be interactive. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RadioRow({
  title,
  subtitle,
  isSelected,
  onPress,
  badge,
  trailing,
  isDisabled = false,
  style,
}: RadioRowProps): ReactElement {
  return (
    <SelectableSurface
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <View style={styles.content}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyMedium" style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
});
