import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared';
import { type Color, colors, spacing } from '@/theme';
import { describeMeasurement, type MeasuredScan } from '@/utils/measurements';

interface MeasurementSummaryProps {
  scan: MeasuredScan;
  readingColor?: Color;
}

export function MeasurementSummary({
  scan,
  readingColor,
}: MeasurementSummaryProps): ReactElement | null {
  const description = describeMeasurement(scan);
  if (!description) return null;

  const nominalLabel = scan.component === 'brake_pads' ? 'Typical new' : 'New';
  const references = [
    { label: nominalLabel, value: description.nominal },
    { label: 'Limit', value: description.limit },
  ];

  return (
    <View style={styles.summary}>
      <View accessible style={styles.reading}>
        <AppText variant="caption">You measured</AppText>
        <AppText variant="display" color={readingColor} maxFontSizeMultiplier={1.4}>
          {description.measured}
        </AppText>
        <AppText variant="caption">{description.margin}</AppText>
      </View>
      <View style={styles.references}>
        {references.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="bodyMedium">{value}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.inset,
  },
  reading: { flexGrow: 1, flexBasis: 140, gap: 2 },
  references: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
