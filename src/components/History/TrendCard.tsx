import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Divider, ListRow, WearBadge } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import type { DoneScanSummary } from '@/types/scan';
import { formatDayAndTime } from '@/utils/dates';
import { forecastWear } from '@/utils/forecast';
import { joinDetails } from '@/utils/text';
import { describeWearChange, getTrendTitle } from '@/utils/trendDescriptions';
import type { Trend } from '@/utils/trends';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';
import { TrendNote } from './TrendNote';

interface TrendCardProps {
  trend: Trend;
  isBikeNamed: boolean;
  hasGlow: boolean;
}

export function TrendCard({ trend, isBikeNamed, hasGlow }: TrendCardProps): ReactElement {
  const navigation = useRootNavigation();
  const isPro = useUser().data?.isPro ?? false;
  const [selectedScanId, setSelectedScanId] = useState<string>();
  const forecast = useMemo(() => forecastWear(trend), [trend]);

  const selectedScan = trend.scans.find(({ id }) => id === selectedScanId);
  const displayedScan = selectedScan ?? trend.currentScans.at(-1);

  function toggleSelection({ id }: DoneScanSummary): void {
    setSelectedScanId(id === selectedScanId ? undefined : id);
  }

  return (
    <Card testID="trend-card" hasGlow={hasGlow} style={styles.card}>
      <View style={styles.content}>
        <View>
          <View style={styles.header}>
            <AppText variant="caption" role="heading" style={styles.heading}>
              {joinDetails(getTrendTitle(trend), isBikeNamed && trend.bike.nickname)}
            </AppText>
            {displayedScan ? (
              <WearBadge level={displayedScan.wearLevel} />
            ) : (
              <Badge label="Replaced" tone="good" icon="autorenew" />
            )}
          </View>
          <View style={styles.score}>
            <AppText variant="display" isTabular>
              {displayedScan?.wearScore ?? 'New'}
            </AppText>
            <AppText variant="caption">
              {displayedScan ? describeWearChange(trend, displayedScan) : 'No result yet'}
            </AppText>
          </View>
        </View>
        <TrendChart
          trend={trend}
          forecast={isPro ? forecast : null}
          selectedScan={selectedScan}
          onScanPress={toggleSelection}
        />
        <TrendLegend trend={trend} />
        <TrendNote trend={trend} forecast={forecast} isPro={isPro} />
      </View>
      {selectedScan && (
        <>
          <Divider isInset />
          <ListRow
            title={formatDayAndTime(selectedScan.createdAt)}
            subtitle={selectedScan.headline ?? undefined}
            maxSubtitleLines={1}
            hasChevron
            onPress={() => navigation.navigate('Scan', { scanId: selectedScan.id })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1 },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
