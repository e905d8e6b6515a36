import type { Plan } from '@/services/billing';

const MONTHS_PER_YEAR = 12;

/** An annual plan's price per month: "$2.50". */
export function formatMonthlyPrice({ price, currencyCode }: Plan): string {
  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return formatter.format(price / MONTHS_PER_YEAR);
}

/** What `plan` saves against the monthly one, or null. Rounded down, so it is never overstated. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return null;

  const monthlyTotal = monthlyPlan.price * MONTHS_PER_YEAR;
  const savingPercent = Math.floor(((monthlyTotal - plan.price) * 100) / monthlyTotal);
  return savingPercent > 0 ? savingPercent : null;
}

export function sortAnnualFirst(plans: Plan[]): Plan[] {
  return [...plans].sort((a, b) => Number(b.period === 'year') - Number(a.period === 'year'));
}
