import type { Me, PhotoKind, Profile } from '@crew-meetup/shared';
import type { Unsubscribe } from '@/lib/emitter';
import { newRequestKey } from '@/lib/request-key';
import type { AccountServices } from './account-services';

/**
 * A submission that hasn't been sent. It lives in the account's storage, so it outlasts the app,
 * stays out of phone backups and is wiped with the session.
 */
interface Parts extends Record<PhotoKind, string> {
  /** A verified member's change. */
  profile: Profile;
  /** The photo for which the camera is open. */
  shooting: PhotoKind;
  /** The same for every try with these photos, so that a retry makes no second submission. */
  key: string;
  /** When the account's last submission before this one was made. */
  follows: string | null;
}

type Part = keyof Parts;

const PARTS: Part[] = ['selfie', 'badge', 'profile', 'shooting', 'key', 'follows'];

// An entry for each part, since Android can't read back one of over 2 MB.
const entryFor = (part: Part): string => `photo-draft/${part}`;
const lastSubmission = (me: Me | undefined): string | null => me?.verification?.submittedAt ?? null;

export interface PhotoDraft {
  read<Name extends Part>(part: Name): Parts[Name] | undefined;
  write<Name extends Part>(part: Name, value: Parts[Name] | undefined): void;
  discard(): void;
  start(): Unsubscribe;
}

export function createPhotoDraft({ storage, currentMe, onMeChange }: AccountServices): PhotoDraft {
  const photoDraft = {
    read: <Name extends Part>(part: Name): Parts[Name] | undefined => storage.read(entryFor(part)),

    write<Name extends Part>(part: Name, value: Parts[Name] | undefined): void {
      storage.write(entryFor(part), value);
      storage.write(entryFor('follows'), lastSubmission(currentMe()));
      if (part !== 'shooting') storage.write(entryFor('key'), newRequestKey());
    },

    discard(): void {
      for (const part of PARTS) storage.write(entryFor(part), undefined);
    },

    /** The photos may have arrived although the answer didn't, or an approval made them needless. */
    discardIfOutdated(me: Me | undefined): void {
      const follows = photoDraft.read('follows');
      if (!me || follows === undefined) return;
      const isNeedless = me.status === 'verified' && !photoDraft.read('profile');
      if (isNeedless || follows !== lastSubmission(me)) photoDraft.discard();
    },
  };

  const check = (): void => photoDraft.discardIfOutdated(currentMe());
  return {
    ...photoDraft,
    start() {
      check();
      return onMeChange(check);
    },
  };
}
