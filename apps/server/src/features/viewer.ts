import type { Access, Person, Profile } from '@crew-meetup/shared';
import { hash } from 'node:crypto';
import { type Blocks } from '../db/visibility';
import { Failure } from '../failure';

/** The signed-in caller. Read afresh for each request, so a block or suspension acts at once. */
export interface Viewer {
  id: string;
  tokenHash: string;
  profile: Profile | null;
  verified: boolean;
  suspended: boolean;
  isStaff: boolean;
  hasMembership: boolean;
  visible: boolean;
  /** The airport of a live presence row. */
  presentAt: string | null;
  blocks: Blocks;
  hostingCount: number;
}

export interface Member extends Viewer {
  profile: Profile;
}

export interface Viewers {
  /** Null for a session that is unknown or has lapsed. */
  load(tokenHash: string): Promise<Viewer | null>;
}

export const hashToken = (token: string): string => hash('sha256', token);

export function bearerTokenHash(authorization = ''): string | null {
  const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
  return token ? hashToken(token) : null;
}

export const isMember = (viewer: Viewer): viewer is Member =>
  viewer.verified && !viewer.suspended && viewer.profile !== null;

/** The caller as others see them. */
export const personOf = ({ id, profile }: Member): Person => ({
  id,
  firstName: profile.firstName,
  airlineCode: profile.airlineCode,
  role: profile.role,
  homeBaseIata: profile.homeBaseIata,
});

export function admit(viewer: Viewer | null, access: 'member' | 'paying'): Member;
export function admit(viewer: Viewer | null, access: Exclude<Access, 'public'>): Viewer;
export function admit(viewer: Viewer | null, access: Exclude<Access, 'public'>): Viewer {
  if (!viewer) throw new Failure('no_session');
  if (access === 'account') return viewer;
  if (viewer.suspended) throw new Failure('suspended');
  if (access === 'active') return viewer;
  if (access === 'staff') {
    if (!viewer.isStaff) throw new Failure('not_staff');
    return viewer;
  }
  if (!isMember(viewer)) throw new Failure('not_verified');
  if (access === 'paying' && !viewer.hasMembership) throw new Failure('membership_required');
  return viewer;
}
