import type { Me } from '@crew-meetup/shared';

/** Where each stage of an account opens. The root layout's guards follow the same stages. */
const startPaths = {
  signedOut: '/welcome',
  suspended: '/suspended',
  newcomer: '/profile-setup',
  applicant: '/verification',
  member: '/',
} as const;

export type Stage = keyof typeof startPaths;

export function stageOf(me: Me | undefined): Stage {
  if (!me) return 'signedOut';
  if (me.status === 'suspended') return 'suspended';
  if (me.status === 'verified') return 'member';
  return me.profile ? 'applicant' : 'newcomer';
}

export const startPathOf = (me: Me | undefined): (typeof startPaths)[Stage] =>
  startPaths[stageOf(me)];
