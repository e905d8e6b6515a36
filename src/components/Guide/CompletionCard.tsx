import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconBox } from '@/components/shared';
import { colors, createGlow, spacing } from '@/theme';

interface CompletionCardProps {
  isComplete: boolean;
  onRecordRepair: () => void;
}

export function CompletionCard({ isComplete, onRecordRepair }: CompletionCardProps): ReactElement {
  return (
    <Card style={[styles.card, isComplete && styles.complete]}>
      <View style={styles.row}>
        <IconBox
          icon={isComplete ? 'check-decagram-outline' : 'flag-checkered'}
          tone={isComplete ? 'good' : 'neutral'}
        />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {isComplete ? 'All steps done' : 'Finished the job?'}
          </AppText>
          <AppText variant="caption">Add the repair to your bike’s history.</AppText>
        </View>
      </View>
      <Button
        label="I fixed this"
        icon="check"
        variant={isComplete ? 'filled' : 'accent-outlined'}
        onPress={onRecordRepair}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, marginBottom: spacing.xs },
  complete: createGlow(colors.good),
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
