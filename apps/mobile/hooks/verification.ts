import { photoKinds, type Me, type PhotoKind, type Profile } from '@crew-meetup/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Failure } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { recoverPhoto, takePhoto, type CameraProblem, type Shot } from '@/services/camera';
import { uploadPhotos } from '@/services/photo-upload';
import { showToast } from '@/stores/toasts';
import type { PhotoDraft } from '@/sync/photo-draft';
import { currentMe, useAccount, useMe } from './account';
import { useWrite, type Write } from './write';

export type Photos = Partial<Record<PhotoKind, string>>;

export interface PhotoCapture {
  /** As data URIs. */
  photos: Photos;
  /** The photo that is being shrunk. */
  preparing?: PhotoKind;
  trouble?: { kind: PhotoKind; problem: CameraProblem };
  take(kind: PhotoKind): Promise<void>;
  /** For a photo that the server couldn't read. */
  refuse(kind: PhotoKind): void;
}

export function usePhotoCapture(): PhotoCapture {
  const { photoDraft } = useAccount();
  const accountId = useMe().id;
  const [photos, setPhotos] = useState<Photos>(() => ({
    selfie: photoDraft.read('selfie'),
    badge: photoDraft.read('badge'),
  }));
  const [preparing, setPreparing] = useState<PhotoKind>();
  const [trouble, setTrouble] = useState<PhotoCapture['trouble']>();

  function keep(kind: PhotoKind, photo: string | undefined): void {
    photoDraft.write(kind, photo);
    setPhotos((others) => ({ ...others, [kind]: photo }));
  }

  function finish(kind: PhotoKind, { photo, problem }: Shot): void {
    // A session that ended behind the camera was wiped, and the photo must not outlive it.
    const me = currentMe();
    if (me?.id !== accountId || me.status === 'suspended') return;
    if (photo) keep(kind, photo);
    photoDraft.write('shooting', undefined);
    setPreparing(undefined);
    setTrouble(problem && { kind, problem });
  }

  const onRecovered = useEffectEvent(finish);
  useEffect(() => {
    const kind = photoDraft.read('shooting');
    if (kind) void recoverPhoto().then((shot) => onRecovered(kind, shot));
  }, []);

  return {
    photos,
    preparing,
    trouble,
    async take(kind) {
      photoDraft.write('shooting', kind);
      finish(kind, await takePhoto(kind, () => setPreparing(kind)));
    },
    refuse(kind) {
      keep(kind, undefined);
      setTrouble({ kind, problem: 'unreadable' });
    },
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

export function usePhotoSubmission(
  { photos: { selfie, badge }, refuse }: PhotoCapture,
  profile?: Profile,
): PhotoSubmission {
  const { api, photoDraft, setMe } = useAccount();
  const [progress, setProgress] = useState(0);
  const { run, isPending, failure } = useWrite(
    async () => {
      const idempotencyKey = photoDraft.read('key');
      if (selfie && badge && idempotencyKey) {
        setProgress(0);
        await uploadPhotos(
          api,
          { photos: { selfie, badge }, profile, idempotencyKey },
          setProgress,
        );
        photoDraft.discard();
      }
      setMe(await api.getMe());
    },
    {
      // An upload whose answer was lost shows up in the account.
      refresh: [keys.me],
      onFailure(failed) {
        refusedPhotos(failed).forEach(refuse);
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

export const usePhotoDraft = (): PhotoDraft => useAccount().photoDraft;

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
