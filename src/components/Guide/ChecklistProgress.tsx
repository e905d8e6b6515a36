import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, ProgressBar } from '@/components/shared';
import { colors, spacing } from '@/theme';

interface ChecklistProgressProps {
  doneCount: number;
  stepCount: number;
  onScrollToCurrentStep: () => void;
}

export function ChecklistProgress({
  doneCount,
  stepCount,
  onScrollToCurrentStep,
}: ChecklistProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <ProgressBar
        progress={doneCount / stepCount}
        label={`${doneCount} of ${stepCount} steps done`}
        tone={doneCount === stepCount ? 'good' : 'accent'}
        style={styles.bar}
      />
      <AppText variant="heading" isTabular>{`${doneCount}/${stepCount}`}</AppText>
      <IconButton
        icon="chevron-double-down"
        label="Go to the next step"
        color={colors.accentText}
        onPress={onScrollToCurrentStep}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  bar: { flex: 1, marginRight: spacing.md },
});
