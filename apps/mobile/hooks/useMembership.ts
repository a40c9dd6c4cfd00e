import type { Entitlement } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { serverNow } from '@/services/clock';
import { currentMe } from '@/stores/session-state';

/** A saved account may have been fetched before its membership ran out. */
export const isCurrent = ({ active, expiresAt }: Entitlement): boolean =>
  active && (expiresAt === null || new Date(expiresAt) > serverNow());

/** True for a member who may host, join and post. Anyone else is taken to Membership. */
export function requireMembership(): boolean {
  const me = currentMe();
  if (me && isCurrent(me.entitlement)) return true;
  router.push('/membership');
  return false;
}
