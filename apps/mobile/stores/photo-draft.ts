import type { Me, PhotoKind, Profile } from '@crew-meetup/shared';
import { newRequestKey } from '@/lib/request-key';
import { accountStorage } from '@/services/account-storage';
import { currentMe } from './session-state';

/**
 * A submission that hasn't been sent. It lives in the account's storage, so it outlasts the app,
 * stays out of phone backups and is wiped with the session.
 */
interface PhotoDraft extends Record<PhotoKind, string> {
  /** A verified member's change. */
  profile: Profile;
  /** The photo for which the camera is open. */
  shooting: PhotoKind;
  /** The same for every try with these photos, so that a retry makes no second submission. */
  key: string;
  /** When the account's last submission before this one was made. */
  follows: string | null;
}

type Part = keyof PhotoDraft;

const PARTS: Part[] = ['selfie', 'badge', 'profile', 'shooting', 'key', 'follows'];

// An entry for each part, since Android can't read back one of over 2 MB.
const entryFor = (part: Part): string => `photo-draft/${part}`;
const lastSubmission = (me: Me | null): string | null => me?.verification?.submittedAt ?? null;

export const photoDraft = {
  read: <Name extends Part>(part: Name): PhotoDraft[Name] | undefined =>
    accountStorage.read(entryFor(part)),

  write<Name extends Part>(part: Name, value: PhotoDraft[Name] | undefined): void {
    accountStorage.write(entryFor(part), value);
    accountStorage.write(entryFor('follows'), lastSubmission(currentMe()));
    if (part !== 'shooting') accountStorage.write(entryFor('key'), newRequestKey());
  },

  discard(): void {
    for (const part of PARTS) accountStorage.write(entryFor(part), undefined);
  },

  /** The photos may have arrived although the answer didn't, or an approval made them needless. */
  discardIfOutdated(me: Me | null): void {
    const follows = photoDraft.read('follows');
    if (!me || follows === undefined) return;
    const isNeedless = me.status === 'verified' && !photoDraft.read('profile');
    if (isNeedless || follows !== lastSubmission(me)) photoDraft.discard();
  },
};
