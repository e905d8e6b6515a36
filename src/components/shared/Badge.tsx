import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, toneColors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { text, background } = toneColors[tone];

  // The outer row keeps the tint at the label's width inside a stretching column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="badge" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
