import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge } from '@/components/shared';
import { spacing } from '@/theme';
import type { Issue } from '@/types/api';
import { CONFIDENCE_LABELS } from '@/utils/labels';

interface IssueRowProps {
  issue: Issue;
  /** False for a measurement, which has no confidence to show. */
  isEstimate: boolean;
}

export function IssueRow({ issue, isEstimate }: IssueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleRow}>
        <AppText variant="bodyMedium" style={styles.title}>
          {issue.title}
        </AppText>
        {isEstimate && <Badge label={CONFIDENCE_LABELS[issue.confidence]} tone="accent" />}
      </View>
      <AppText variant="caption">{issue.explanation}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
