import type { Entitlement, Plan } from '@crew-meetup/shared';

interface Paid {
  plan: Plan | null;
  planExpiresAt: Date | null;
}

export const hasMembership = ({ planExpiresAt }: Omit<Paid, 'plan'>, now: Date): boolean =>
  planExpiresAt !== null && planExpiresAt > now;

/** A founder keeps the title for as long as the membership is paid for, with whichever plan. */
export const isFounder = (account: Paid, now: Date): boolean =>
  account.plan === 'founding' && hasMembership(account, now);

export const entitlementOf = (account: Paid, now: Date): Entitlement => ({
  plan: account.plan ?? 'none',
  active: hasMembership(account, now),
  expiresAt: account.planExpiresAt?.toISOString() ?? null,
});
