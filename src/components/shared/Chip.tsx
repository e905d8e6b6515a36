import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, DISABLED_OPACITY, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { selectionStyles } from './selectionStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a picker. */
  hasChevron?: boolean;
  isDisabled?: boolean;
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
  isDisabled = false,
  'aria-label': spokenLabel = label,
  style,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.accentText : colors.textSecondary;

  return (
    <TouchableRipple
      borderless
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected ? selectionStyles.selected : selectionStyles.unselected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={18} color={color} />}
      </View>
    </TouchableRipple>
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
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
