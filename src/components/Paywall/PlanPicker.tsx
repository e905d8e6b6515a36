import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, RadioRow, Skeleton } from '@/components/shared';
import type { Plan } from '@/services/billing';
import { createGlow, radius, spacing } from '@/theme';
import { formatMonthlyPrice, getSavingPercent } from './planPricing';

const PLAN_TITLES = { year: 'Annual', month: 'Monthly' };

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => {
        const savingPercent = getSavingPercent(plan, plans);
        const isSelected = plan.id === selectedPlan.id;
        return (
          <RadioRow
            key={plan.id}
            title={PLAN_TITLES[plan.period]}
            subtitle={plan.period === 'year' ? `${formatMonthlyPrice(plan)} a month` : undefined}
            badge={savingPercent !== null && <Badge label={`Save ${savingPercent}%`} tone="good" />}
            trailing={
              <AppText variant="bodyMedium" isTabular>
                {plan.formattedPrice} / {plan.period}
              </AppText>
            }
            isSelected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            style={isSelected && styles.selected}
          />
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
      <Skeleton height={66} borderRadius={radius.card} />
      <Skeleton height={52} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  selected: createGlow(),
});
