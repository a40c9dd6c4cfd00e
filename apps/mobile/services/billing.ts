import type { Entitlement, Plan } from '@crew-meetup/shared';

export interface PlanOffer {
  plan: Plan;
  /** As the store words it, with its currency. */
  price: string;
  period: 'month' | 'year';
  /** Null for a plan without a cap. */
  spotsLeft: number | null;
  /** False once it is sold out, except for someone who holds it and may renew. */
  isOffered: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'failed' | 'tooLate' };

/** An app store's billing. Each call throws a `Failure` when our own server can't be asked. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
