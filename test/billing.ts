import type { BillingService, Plan } from '@/services/billing';

export const MONTHLY_PLAN: Plan = {
  id: 'monthly',
  period: 'month',
  price: 5,
  currencyCode: 'USD',
  formattedPrice: '$5.00',
};
export const ANNUAL_PLAN: Plan = {
  id: 'annual',
  period: 'year',
  price: 36,
  currencyCode: 'USD',
  formattedPrice: '$36.00',
};
export const ENTITLEMENT = { receipt: 'test-receipt' };

/** A store with two plans and no purchases, in which a purchase succeeds. */
export function createMockBilling() {
  return {
    getPlans: jest.fn().mockResolvedValue([MONTHLY_PLAN, ANNUAL_PLAN]),
    purchase: jest.fn().mockResolvedValue(ENTITLEMENT),
    restore: jest.fn().mockResolvedValue(null),
    getEntitlement: jest.fn().mockResolvedValue(null),
  } satisfies BillingService;
}
