import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SectionLabel, ThemedRefreshControl } from '@/components/shared';
import { useRefresh } from '@/hooks/useRefresh';
import type { ScanHistory } from '@/hooks/useScanHistory';
import { spacing } from '@/theme';
import type { PartId } from '@/types/part';
import { formatMonth } from '@/utils/dates';
import { groupByPartId, PART_IDS } from '@/utils/parts';
import { applyHistoryFilter, groupByMonth, type TimelineEntry } from '@/utils/timeline';
import { EmptyHistoryView } from './EmptyHistoryView';
import { PartFilter } from './PartFilter';
import { TimelineRow } from './TimelineRow';
import { Trends } from './Trends';

// In screen heights: the visible one, and two on each side.
const RENDER_WINDOW_SIZE = 5;

interface TimelineProps {
  /** Undefined for all bikes. */
  bikeId: string | undefined;
  history: ScanHistory;
}

export function Timeline({ bikeId, history }: TimelineProps): ReactElement {
  const { bikes, scans, queuedScans, serviceRecords } = history;
  const { isRefreshing, refresh } = useRefresh();
  const [selectedPartId, setSelectedPartId] = useState<PartId>();

  const bikeEntries = useMemo(
    () =>
      applyHistoryFilter<TimelineEntry>([...queuedScans, ...scans, ...serviceRecords], { bikeId }),
    [bikeId, queuedScans, scans, serviceRecords],
  );
  const partIds = useMemo(() => {
    const entriesByPartId = groupByPartId(bikeEntries);
    return PART_IDS.filter((candidate) => entriesByPartId.has(candidate));
  }, [bikeEntries]);
  // Deleting a part's last entry also removes its filter.
  const partId = partIds.find((candidate) => candidate === selectedPartId);
  const sections = useMemo(
    () => groupByMonth(applyHistoryFilter(bikeEntries, { partId })),
    [bikeEntries, partId],
  );

  return (
    <>
      {partIds.length > 0 && (
        <PartFilter
          bike={bikes.find(({ id }) => id === bikeId)}
          partIds={partIds}
          selectedPartId={partId}
          onSelect={setSelectedPartId}
        />
      )}
      <SectionList
        key={partId}
        testID="timeline"
        sections={sections}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.month}>{formatMonth(section.key)}</SectionLabel>
        )}
        renderItem={({ item, index, section }) => (
          <TimelineRow
            entry={item}
            isBikeNamed={!bikeId}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListHeaderComponent={
          <Trends history={history} bikeId={bikeId} partId={partId} onSelect={setSelectedPartId} />
        }
        ListEmptyComponent={<EmptyHistoryView bikeId={bikeId} />}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        stickySectionHeadersEnabled={false}
        windowSize={RENDER_WINDOW_SIZE}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  month: { marginTop: 0, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
