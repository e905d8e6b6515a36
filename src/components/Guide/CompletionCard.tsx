import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconBox } from '@/components/shared';
import { useScanRepair } from '@/hooks/useScanRepair';
import { colors, createGlow, spacing } from '@/theme';
import type { Scan } from '@/types/api';

const STAGE_CONTENT = {
  incomplete: { icon: 'flag-checkered', tone: 'neutral', title: 'Finished the job?' },
  complete: { icon: 'check-decagram-outline', tone: 'good', title: 'All steps done' },
  recorded: { icon: 'wrench-check-outline', tone: 'good', title: 'Repair recorded' },
} as const;

interface CompletionCardProps {
  scan: Scan;
  isComplete: boolean;
}

export function CompletionCard({ scan, isComplete }: CompletionCardProps): ReactElement {
  const { isRecorded, openRepairForm } = useScanRepair(scan);
  const checklistStage = isComplete ? 'complete' : 'incomplete';
  const { icon, tone, title } = STAGE_CONTENT[isRecorded ? 'recorded' : checklistStage];

  return (
    <Card style={[styles.card, isComplete && styles.complete]}>
      <View style={styles.row}>
        <IconBox icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">
            {isRecorded ? 'It’s in your bike’s history.' : 'Add the repair to your bike’s history.'}
          </AppText>
        </View>
      </View>
      {!isRecorded && (
        <Button
          label="I fixed this"
          icon="check"
          variant={isComplete ? 'filled' : 'accent-outlined'}
          onPress={openRepairForm}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginBottom: spacing.xs },
  complete: createGlow(colors.good),
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
