import { ANNUAL_PLAN, MONTHLY_PLAN } from '@test/billing';
import { getSavingPercent } from './planPricing';

it.each([
  [30, 50],
  [30.01, 49],
  [60, null],
  [70, null],
])('gives an annual price of %d, against 5 a month, the saving %s', (price, expectedPercent) => {
  expect(getSavingPercent({ ...ANNUAL_PLAN, price }, [MONTHLY_PLAN])).toBe(expectedPercent);
});

it('gives no saving without a monthly plan', () => {
  expect(getSavingPercent(ANNUAL_PLAN, [ANNUAL_PLAN])).toBeNull();
});
