import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ScrollContent, Skeleton, Spinner } from '@/components/shared';
import { spacing } from '@/theme';

const STEP_WIDTHS = ['85%', '60%', '75%', '50%'] as const;

interface GuideSkeletonProps {
  /** Explains a wait for the model, which is longer than a download. */
  status?: { title: string; message: string };
}

export function GuideSkeleton({ status }: GuideSkeletonProps): ReactElement {
  return (
    <ScrollContent>
      {status ? (
        <Card hasGlow role="status" style={styles.row}>
          <Spinner label={status.title} />
          <View style={styles.text}>
            <AppText variant="heading">{status.title}</AppText>
            <AppText variant="caption">{status.message}</AppText>
          </View>
        </Card>
      ) : (
        <View accessible role="progressbar" aria-label="Loading the guide" style={styles.bar}>
          <Skeleton height={6} />
        </View>
      )}
      <Card>
        <Skeleton width="70%" height={22} />
        <Skeleton height={14} />
        <View style={styles.row}>
          <Skeleton height={44} style={styles.text} />
          <Skeleton height={44} style={styles.text} />
          <Skeleton height={44} style={styles.text} />
        </View>
      </Card>
      {STEP_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <Skeleton width={24} height={24} />
          <Skeleton width={width} />
        </Card>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  bar: { paddingVertical: spacing.xs },
});
