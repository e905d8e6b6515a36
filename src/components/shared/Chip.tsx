import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SelectableSurface } from './SelectableSurface';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  /** Spoken name, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  hasChevron = false,
  'aria-label': spokenLabel = label,
  style,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.accentText : colors.textSecondary;

  return (
    <SelectableSurface
      label={spokenLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, style]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </SelectableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
