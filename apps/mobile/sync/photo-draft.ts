import {
  changedFields,
  isRenewalOpen,
  needsReview,
  photoKinds,
  type Me,
  type PhotoKind,
  type Profile,
} from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '@/lib/emitter';
import { newRequestKey } from '@/lib/request-key';
import { serverNow } from '@/services/clock';
import type { AccountServices } from './account-services';

/**
 * A submission that hasn't been sent, with its photos as data URIs. It lives in the account's
 * storage, so it outlasts the app, stays out of phone backups and is wiped with the session.
 */
export interface DraftParts extends Partial<Record<PhotoKind, string>> {
  /** The fields that a verified member is changing. */
  profile?: Partial<Profile>;
  /** The photo for which the camera is open. */
  shooting?: PhotoKind;
  /** The same for every try with these photos, so that a retry makes no second submission. */
  key?: string;
  /** When the account's last submission before this one was made. */
  follows?: string | null;
}

const PARTS = [...photoKinds, 'profile', 'shooting', 'key', 'follows'] as const;

// An entry for each part, since Android can't read back one of over 2 MB.
const entryFor = (part: keyof DraftParts): string => `photo-draft/${part}`;
const lastSubmission = (me: Me | undefined): string | null => me?.verification?.submittedAt ?? null;

/** The photos may have arrived although the answer didn't, or what they were for is over. */
function isOutdated({ follows, profile }: DraftParts, me: Me): boolean {
  if (follows !== lastSubmission(me)) return true;
  if (me.status !== 'verified') return profile !== undefined;
  return !profile && !isRenewalOpen(me.badgeExpires, serverNow());
}

export interface PhotoDraft {
  parts: StoreApi<DraftParts>;
  setPhoto(kind: PhotoKind, photo: string | undefined): void;
  setShooting(kind: PhotoKind | undefined): void;
  /** Photos that were taken for anything but this change are dropped. */
  setChange(profile: Profile): void;
  discard(): void;
  start(): Unsubscribe;
}

export function createPhotoDraft({ storage, currentMe, onMeChange }: AccountServices): PhotoDraft {
  const parts = createStore<DraftParts>(() =>
    Object.fromEntries(PARTS.map((part) => [part, storage.read(entryFor(part))])),
  );
  parts.subscribe((now, before) => {
    for (const part of PARTS)
      if (now[part] !== before[part]) storage.write(entryFor(part), now[part]);
  });
  const set = (change: DraftParts): void =>
    parts.setState({ ...change, follows: lastSubmission(currentMe()) });
  const discard = (): void => parts.setState({}, true);

  function discardIfOutdated(): void {
    const [draft, me] = [parts.getState(), currentMe()];
    if (me && draft.follows !== undefined && isOutdated(draft, me)) discard();
  }

  return {
    parts,
    discard,
    setPhoto: (kind, photo) => set({ [kind]: photo, key: newRequestKey() }),
    setShooting: (shooting) => set({ shooting }),
    setChange(profile) {
      const approved = currentMe()?.profile ?? profile;
      if (needsReview({ ...approved, ...parts.getState().profile }, profile)) discard();
      const changed = changedFields(approved, profile).map((field) => [field, profile[field]]);
      set({ profile: Object.fromEntries(changed), key: newRequestKey() });
    },
    start() {
      discardIfOutdated();
      return onMeChange(discardIfOutdated);
    },
  };
}
