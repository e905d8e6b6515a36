import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/shared';
import { colors, spacing } from '@/theme';
import { isMeasurement, type Trend } from '@/utils/trends';

/** Explains the two marker shapes, and is omitted while every result is an estimate. */
export function TrendLegend({ trend }: { trend: Trend }): ReactElement | null {
  if (!trend.scans.some(isMeasurement)) return null;
  return (
    <View style={styles.legend}>
      <View style={styles.item}>
        <Icon name="rhombus" size={13} color={colors.text} />
        <AppText variant="caption">Measured</AppText>
      </View>
      {!trend.scans.every(isMeasurement) && (
        <View style={styles.item}>
          <Icon name="circle" size={11} color={colors.textSecondary} />
          <AppText variant="caption">Estimated from a photo</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
