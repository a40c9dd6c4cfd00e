import { photoKinds, type PhotoKind, type Profile } from '@crew-meetup/shared';
import { useState } from 'react';
import type { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { uploadPhotos } from '@/services/photo-upload';
import { photoDraft } from '@/stores/photo-draft';
import { setMe } from '@/stores/session';
import type { PhotoCapture } from './usePhotoCapture';
import { useWrite } from './useWrite';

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
  const [progress, setProgress] = useState(0);
  const { run, isPending, failure } = useWrite(
    async () => {
      const idempotencyKey = photoDraft.read('key');
      if (selfie && badge && idempotencyKey) {
        setProgress(0);
        await uploadPhotos({ photos: { selfie, badge }, profile, idempotencyKey }, setProgress);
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
