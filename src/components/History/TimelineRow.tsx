import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, radius } from '@/theme';
import { isServiceRecord, type TimelineEntry } from '@/utils/timeline';
import { ScanRow } from './ScanRow';
import { ServiceRecordRow } from './ServiceRecordRow';

interface TimelineRowProps {
  entry: TimelineEntry;
  isBikeNamed: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Draws its own slice of the month's card, because a virtualised list has no element per section. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  isBikeNamed,
  isFirst,
  isLast,
}: TimelineRowProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      {isServiceRecord(entry) ? (
        <ServiceRecordRow record={entry} isBikeNamed={isBikeNamed} />
      ) : (
        <ScanRow
          scan={entry}
          isBikeNamed={isBikeNamed}
          onPress={() => navigation.navigate('Scan', { scanId: entry.id })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
