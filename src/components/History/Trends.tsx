import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Callout, SectionLabel } from '@/components/shared';
import type { ScanHistory } from '@/hooks/useScanHistory';
import { spacing } from '@/theme';
import type { PartId } from '@/types/part';
import { getTrends } from '@/utils/trends';
import { TrendCard } from './TrendCard';
import { TrendPreview } from './TrendPreview';

interface TrendsProps {
  history: ScanHistory;
  bikeId: string | undefined;
  partId: PartId | undefined;
  onSelect: (partId: PartId) => void;
}

/** The selected part's chart for each bike shown, or a preview of each trend for all parts. */
export function Trends({ history, bikeId, partId, onSelect }: TrendsProps): ReactElement | null {
  const { bikes, scans, serviceRecords } = history;
  const trends = useMemo(
    () =>
      bikes
        .filter(({ id }) => !bikeId || id === bikeId)
        .flatMap((bike) => getTrends(bike, scans, serviceRecords)),
    [bikeId, bikes, scans, serviceRecords],
  );

  if (partId) {
    const partTrends = trends.filter((trend) => trend.partId === partId);
    return (
      <View style={styles.section}>
        {partTrends.map((trend, index) => (
          <TrendCard
            key={trend.bike.id}
            trend={trend}
            isBikeNamed={!bikeId}
            hasGlow={index === 0}
          />
        ))}
        {partTrends.length === 0 && (
          <Callout
            tone="neutral"
            icon="chart-timeline-variant"
            message="The wear chart starts with this part’s first result."
          />
        )}
      </View>
    );
  }

  const previewTrends = trends.filter((trend) => trend.scans.length > 1);
  if (previewTrends.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>Trends</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.previewList}
        contentContainerStyle={styles.previews}
      >
        {previewTrends.map((trend) => (
          <TrendPreview
            key={`${trend.bike.id}/${trend.partId}`}
            trend={trend}
            isBikeNamed={!bikeId}
            onPress={() => onSelect(trend.partId)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.md },
  previewList: { marginHorizontal: -spacing.gutter },
  previews: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
