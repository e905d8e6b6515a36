import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['45%', '70%', '55%', '62%'] as const;

interface ListSkeletonProps {
  /** Spoken description of what is loading. */
  label: string;
}

/** The shape of a `SectionLabel` above a card of `ListRow`s. */
export function ListSkeleton({ label }: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.section}>
      <Skeleton width={88} height={16} />
      <Card isFlush>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.card} />
            <View style={styles.text}>
              <Skeleton width={titleWidth} height={14} />
              <Skeleton width="80%" height={10} />
            </View>
            <Skeleton width={64} height={22} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: spacing.sm },
});
