export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The price as the store writes it for the rider's region. */
  formattedPrice: string;
}

export interface Entitlement {
  /** Opaque proof of purchase. Only the server can turn it into Pro. */
  receipt: string;
}

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'failed' | 'store_unavailable') {
    super(`Billing request ended with reason ${reason}`);
  }
}

/** The app store. Its methods reject with a BillingError. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  /** Asks the store for the purchases of the rider's store account. */
  restore(): Promise<Entitlement | null>;
  /** The purchase that this installation already knows of. Never prompts the rider. */
  getEntitlement(): Promise<Entitlement | null>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('store_unavailable'));
}

/** For a build that has no store connected. */
export const unavailableBillingService: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: () => Promise.resolve(null),
};
