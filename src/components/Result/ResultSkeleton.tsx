import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton } from '@/components/shared';
import { radius, spacing } from '@/theme';
import { RESULT_PHOTO_HEIGHT } from './ResultPhoto';

export function ResultSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the result" style={styles.stack}>
      <Card isFlush>
        <Skeleton height={RESULT_PHOTO_HEIGHT} borderRadius={0} />
        <View style={styles.gaugeRow}>
          <Skeleton width={104} height={104} borderRadius={radius.pill} />
          <View style={[styles.stack, styles.risk]}>
            <Skeleton width={72} height={22} />
            <Skeleton width="90%" height={24} />
          </View>
        </View>
      </Card>
      {['issues', 'actionItems'].map((section) => (
        <View key={section} style={styles.stack}>
          <Skeleton width={104} height={12} style={styles.label} />
          <Card>
            <Skeleton width="55%" />
            <Skeleton height={12} />
            <Skeleton width="75%" height={12} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  gaugeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.lg },
  risk: { flex: 1 },
  label: { marginTop: spacing.sm },
});
