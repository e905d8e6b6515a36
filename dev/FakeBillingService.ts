import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';
import { BillingError, type BillingService, type Entitlement, type Plan } from '@/services/billing';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'failed', 'store_unavailable'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const DEFAULT_DELAY_MS = 400;

const PLANS: Plan[] = [
  { id: 'pro_monthly', period: 'month', price: 4.99, currencyCode: 'GBP', formattedPrice: '£4.99' },
  { id: 'pro_annual', period: 'year', price: 29.9, currencyCode: 'GBP', formattedPrice: '£29.90' },
];

interface FakeBillingOptions {
  outcome?: BillingOutcome;
  delayMs?: number;
  /** A purchase of the store account that this installation learns of only through `restore`. */
  storeReceipt?: string | null;
  /** A purchase that this installation already knows of. */
  installedReceipt?: string | null;
}

/** In the format that the dev server's receipt verifier accepts. */
function createReceipt(monthCount: number): string {
  return `fake-receipt|${randomUUID()}|${addMonths(new Date(), monthCount).toISOString()}`;
}

function toEntitlement(receipt: string | null): Entitlement | null {
  return receipt ? { receipt } : null;
}

/** An app store in memory. */
export class FakeBillingService implements BillingService {
  /** How purchases end until it is changed. `store_unavailable` also affects plans and restores. */
  outcome: BillingOutcome;
  private readonly delayMs: number;
  private storeReceipt: string | null;
  private installedReceipt: string | null;

  constructor(options: FakeBillingOptions = {}) {
    this.outcome = options.outcome ?? 'success';
    this.delayMs = options.delayMs ?? DEFAULT_DELAY_MS;
    this.installedReceipt = options.installedReceipt ?? null;
    this.storeReceipt = options.storeReceipt ?? this.installedReceipt;
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    return PLANS;
  }

  async purchase(planId: string): Promise<Entitlement> {
    await this.connectToStore();
    if (this.outcome !== 'success') throw new BillingError(this.outcome);
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new BillingError('failed');

    const receipt = createReceipt(plan.period === 'year' ? 12 : 1);
    this.storeReceipt = receipt;
    this.installedReceipt = receipt;
    return { receipt };
  }

  async restore(): Promise<Entitlement | null> {
    await this.connectToStore();
    this.installedReceipt = this.storeReceipt;
    return toEntitlement(this.installedReceipt);
  }

  async getEntitlement(): Promise<Entitlement | null> {
    return toEntitlement(this.installedReceipt);
  }

  setOutcome(outcome: BillingOutcome): void {
    this.outcome = outcome;
  }

  /** As after a reinstall: only `restore` finds the purchase. */
  seedStorePurchase(): void {
    this.storeReceipt = createReceipt(1);
    this.installedReceipt = null;
  }

  clearPurchases(): void {
    this.storeReceipt = null;
    this.installedReceipt = null;
  }

  private async connectToStore(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.outcome === 'store_unavailable') throw new BillingError('store_unavailable');
  }
}
