import { z } from 'zod';
import { instant, problem, requestKey } from './fields';
import type { Route } from './route';

export const plans = ['monthly', 'annual', 'founding'] as const;
export type Plan = (typeof plans)[number];

export const entitlementSchema = z.object({
  plan: z.enum(['none', ...plans]),
  active: z.boolean(),
  expiresAt: instant.nullable(),
});
export type Entitlement = z.output<typeof entitlementSchema>;

const foundingSchema = z.object({ cap: z.number(), sold: z.number(), foundingLeft: z.number() });
export type Founding = z.output<typeof foundingSchema>;

export const foundingCapInput = z.object({
  cap: z.int(problem('cap_invalid')).min(0).max(1_000_000),
});

export const membershipRoutes = {
  getPlans: {
    method: 'GET',
    path: '/plans',
    summary:
      'The plans on offer to the caller, and the Founding spots left. Prices come from the store.',
    access: 'active',
    output: z.object({ plans: z.array(z.enum(plans)), foundingLeft: z.number() }),
  },
  recordPurchase: {
    method: 'POST',
    path: '/purchases',
    summary: 'Record a completed store purchase. A repeated one counts once.',
    access: 'member',
    body: z.object({ plan: z.enum(plans), store: z.literal('local'), transactionId: requestKey }),
    rate: 'purchases',
    output: entitlementSchema,
    errors: ['purchase_claimed'],
  },
  getFounding: {
    method: 'GET',
    path: '/staff/founding',
    summary: 'The Founding cap and how many are sold.',
    access: 'staff',
    output: foundingSchema,
  },
  setFoundingCap: {
    method: 'PUT',
    path: '/staff/founding',
    summary: 'Set the Founding cap.',
    access: 'staff',
    body: foundingCapInput,
    output: foundingSchema,
  },
} as const satisfies Record<string, Route>;
