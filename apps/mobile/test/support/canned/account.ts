import { defaultFirstName, defaultNoticeSwitches } from '@crew-meetup/shared';
import { done, idOf } from './common';

export const aProfile = (changes = {}) => ({
  displayName: 'Ana Silva',
  firstName: defaultFirstName(changes.displayName ?? 'Ana Silva'),
  birthDate: '1992-03-14',
  gender: 'woman',
  airlineCode: 'BAW',
  role: 'cabin',
  homeBaseIata: 'LHR',
  ...changes,
});

/** Verified, visible and with a membership. */
export const aMember = (changes = {}) => ({
  id: idOf(1),
  identifier: 'ana@example.com',
  status: 'verified',
  suspensionReason: null,
  isStaff: false,
  visible: true,
  visibleByDefault: true,
  visibilityChosen: true,
  presentAt: 'LHR',
  presenceRevision: 1,
  profile: aProfile(),
  canRestoreProfile: false,
  verification: null,
  badgeExpires: null,
  usualWaitSeconds: null,
  submissionsLeft: 3,
  nextSubmissionAt: null,
  entitlement: { plan: 'annual', active: true, expiresAt: '2099-01-01T00:00:00.000Z' },
  notifications: defaultNoticeSwitches,
  ...changes,
});

export const anApplicant = (changes = {}) =>
  aMember({
    status: 'unverified',
    visible: false,
    visibilityChosen: false,
    presentAt: null,
    entitlement: { plan: 'none', active: false, expiresAt: null },
    ...changes,
  });

export const aPerson = (changes = {}) => ({
  id: idOf(2),
  firstName: 'Ben',
  airlineCode: 'DLH',
  role: 'pilot',
  homeBaseIata: 'FRA',
  ...changes,
});

export const accountReplies = {
  startSignIn: { identifier: 'ana@example.com', resendAfterSeconds: 30 },
  signOut: done,
  endOtherSessions: done,
  getMe: aMember(),
  getPlans: { plans: ['monthly', 'annual', 'founding'], foundingLeft: 500 },
};
