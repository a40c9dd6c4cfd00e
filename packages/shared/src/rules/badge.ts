import { limits } from '../limits';

/** A badge that expires in `month` (YYYY-MM) is good until that month has ended in UTC. */
export function badgeEnd(month: string): Date {
  const end = new Date(`${month}-01T00:00:00Z`);
  end.setUTCMonth(end.getUTCMonth() + 1);
  return end;
}

export const renewalStart = (month: string): Date =>
  new Date(badgeEnd(month).getTime() - limits.review.renewalLeadMs);

/** It closes at the badge's end, or replacing photos that wait would keep someone verified for ever. */
export const isRenewalOpen = (month: string | null | undefined, now: Date): boolean =>
  !!month && renewalStart(month) <= now && now < badgeEnd(month);

export function expiryMonthProblem(
  month: string,
  now: Date,
): 'month_past' | 'month_too_far' | null {
  if (badgeEnd(month) <= now) return 'month_past';
  const yearsAhead = Number(month.slice(0, 4)) - now.getUTCFullYear();
  return yearsAhead > limits.review.badgeYearsAhead ? 'month_too_far' : null;
}
