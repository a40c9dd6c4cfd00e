import {
  isRenewalOpen,
  photoKinds,
  type Me,
  type PhotoKind,
  type Profile,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import type { Failure } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { recoverPhoto, takePhoto, type CameraProblem, type Shot } from '@/services/camera';
import { uploadPhotos } from '@/services/photo-upload';
import { showToast } from '@/stores/toasts';
import type { DraftParts } from '@/sync/photo-draft';
import { currentMe, useAccount, useMe } from './account';
import { useNow } from './now';
import { useWrite, type Write } from './write';

export type Photos = Partial<Record<PhotoKind, string>>;

export interface PhotoDraftView extends Pick<DraftParts, PhotoKind | 'shooting'> {
  /** The member's profile as it is now, with the change that these photos are for. */
  changed?: Profile;
  discard(): void;
}

export function usePhotoDraft(): PhotoDraftView {
  const { parts, discard } = useAccount().photoDraft;
  const { profile: change, ...draft } = useStore(parts);
  const { profile } = useMe();
  return { ...draft, discard, changed: profile && change ? { ...profile, ...change } : undefined };
}

/** Keeps a verified member's change of a reviewed fact until its photos have been sent. */
export const useStartReverification = (): ((profile: Profile) => void) =>
  useAccount().photoDraft.setChange;

export interface PhotoCapture {
  photos: Photos;
  /** The photo that is being shrunk. */
  preparing?: PhotoKind;
  trouble?: { kind: PhotoKind; problem: CameraProblem };
  take(kind: PhotoKind): Promise<void>;
  /** Says that the server couldn't read this photo. */
  onUnreadable(kind: PhotoKind): void;
}

export function usePhotoCapture(): PhotoCapture {
  const { photoDraft, accountId } = useAccount();
  const { selfie, badge } = useStore(photoDraft.parts);
  const [preparing, setPreparing] = useState<PhotoKind>();
  const [trouble, setTrouble] = useState<PhotoCapture['trouble']>();

  function finish(kind: PhotoKind, { photo, problem }: Shot): void {
    // A session that ended behind the camera was wiped, and the photo must not outlive it.
    const me = currentMe();
    if (me?.id !== accountId || me.status === 'suspended') return;
    if (photo) photoDraft.setPhoto(kind, photo);
    photoDraft.setShooting(undefined);
    setPreparing(undefined);
    setTrouble(problem && { kind, problem });
  }

  const onRecovered = useEffectEvent(finish);
  useEffect(() => {
    const { shooting } = photoDraft.parts.getState();
    if (shooting) void recoverPhoto().then((shot) => onRecovered(shooting, shot));
  }, [photoDraft]);

  return {
    photos: { selfie, badge },
    preparing,
    trouble,
    async take(kind) {
      photoDraft.setShooting(kind);
      finish(kind, await takePhoto(kind, () => setPreparing(kind)));
    },
    onUnreadable: (kind) => setTrouble({ kind, problem: 'unreadable' }),
  };
}

export interface PhotoSubmission {
  send(): void;
  /** From 0 to 1 while sending. */
  progress?: number;
  failure: Failure | null;
}

const refusedPhotos = (failure: Failure | null): PhotoKind[] =>
  photoKinds.filter((kind) => failure?.detail?.fields?.[kind]);

/** What an upload's answer says of the account, so that it shows even if the account can't be fetched. */
const afterSending = (
  me: Me,
  sent: RouteOutput<Routes['submitPhotos']>,
  profile?: Profile,
): Me => ({
  ...me,
  status: sent.isRenewal ? me.status : 'pending',
  profile: profile ?? me.profile,
  verification: sent,
  canRestoreProfile: false,
});

export function usePhotoSubmission(onUnreadable: (kind: PhotoKind) => void): PhotoSubmission {
  const account = useAccount();
  const { api, photoDraft } = account;
  const { changed: profile } = usePhotoDraft();
  const [progress, setProgress] = useState(0);
  const { run, isPending, failure } = useWrite(
    async () => {
      const { selfie, badge, key: idempotencyKey } = photoDraft.parts.getState();
      if (!selfie || !badge || !idempotencyKey) return;
      setProgress(0);
      const submission = { photos: { selfie, badge }, profile, idempotencyKey };
      const sent = await uploadPhotos(api, submission, setProgress);
      const me = account.currentMe();
      if (me && sent.state === 'pending' && me.verification?.id !== sent.id) {
        account.setMe(afterSending(me, sent, profile));
      }
      photoDraft.discard();
    },
    {
      // An upload whose answer was lost shows up in the account.
      refresh: [keys.me],
      onFailure(failed) {
        for (const kind of refusedPhotos(failed)) {
          photoDraft.setPhoto(kind, undefined);
          onUnreadable(kind);
        }
        return true;
      },
    },
  );
  return {
    send: () => void run(),
    progress: isPending ? progress : undefined,
    failure: refusedPhotos(failure).length > 0 ? null : failure,
  };
}

/** Set while the day's submissions are used up: when photos can be sent again. */
export function useSubmissionPause(): string | undefined {
  const { nextSubmissionAt } = useMe();
  const now = useNow();
  return nextSubmissionAt && new Date(nextSubmissionAt) > now ? nextSubmissionAt : undefined;
}

/** Where a verified member stands with a badge that is about to expire. */
export function useRenewalStage(): 'asked' | 'pending' | 'declined' | undefined {
  const { verification, badgeExpires } = useMe();
  const isOpen = isRenewalOpen(badgeExpires, useNow());
  const lastState = verification?.isRenewal && verification.state;
  if (lastState === 'pending') return 'pending';
  if (isOpen) return lastState === 'rejected' ? 'declined' : 'asked';
  return undefined;
}

export function useRestoreProfile(): Write<void, Me> {
  const { api, photoDraft, setMe } = useAccount();
  return useWrite(() => api.restoreProfile(), {
    refresh: [keys.me],
    onSuccess(me) {
      photoDraft.discard();
      setMe(me);
      showToast(t('verification.rejected.restored'), { tone: 'good' });
    },
  });
}
