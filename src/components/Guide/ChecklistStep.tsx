import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Callout, Icon } from '@/components/shared';
import { colors, spacing } from '@/theme';
import type { GuideStep } from '@/types/api';

interface ChecklistStepProps extends GuideStep {
  onChange: (stepId: string, done: boolean) => void;
}

export const ChecklistStep = memo(function ChecklistStep({
  id,
  order,
  instruction,
  tip,
  warning,
  done,
  onChange,
}: ChecklistStepProps): ReactElement {
  const textColor = done ? colors.textSecondary : colors.text;
  const spokenParts = [
    `Step ${order}. ${instruction}`,
    warning && `Warning: ${warning}`,
    tip && `Tip: ${tip}`,
  ];

  function toggleCompletion(): void {
    void selectionAsync();
    onChange(id, !done);
  }

  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={done}
      aria-label={spokenParts.filter(Boolean).join(' ')}
      onPress={toggleCompletion}
    >
      <View style={styles.row}>
        <Icon
          name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={done ? colors.good : colors.textSecondary}
        />
        <View style={styles.text}>
          <AppText color={textColor}>
            <AppText variant="bodyStrong" color={textColor}>{`${order}. `}</AppText>
            {instruction}
          </AppText>
          {/* A warning often applies to the following steps too, so it stays after completion. */}
          {warning ? <Callout tone="watch" message={warning} /> : null}
          {tip && !done ? <Callout message={tip} /> : null}
        </View>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.sm, paddingVertical: 2 },
});
