import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared';
import { colors, spacing } from '@/theme';
import type { DoneScan } from '@/types/scan';
import { describeMeasurement } from '@/utils/measurements';

export function MeasurementSummary({ scan }: { scan: DoneScan }): ReactElement | null {
  const description = describeMeasurement(scan);
  if (!description) return null;

  const nominalLabel = scan.component === 'brake_pads' ? 'Typical new' : 'New';
  const references = [
    { label: nominalLabel, value: description.nominal },
    { label: 'Limit', value: description.limit },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible style={styles.reading}>
          <AppText variant="caption">You measured</AppText>
          <AppText variant="display" color={colors[scan.wearLevel]}>
            {description.measured}
          </AppText>
        </View>
        {references.map(({ label, value }) => (
          <View key={label} accessible style={styles.reference}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="bodyMedium">{value}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{description.margin}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.inset,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  reading: { flexGrow: 1 },
  reference: { alignItems: 'flex-end', justifyContent: 'space-between', paddingBottom: 2 },
});
