import type { PhotoKind } from '@crew-meetup/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { recoverPhoto, takePhoto, type CameraProblem, type Shot } from '@/services/camera';
import { photoDraft } from '@/stores/photo-draft';
import { currentMe } from '@/stores/session-state';
import { useMe } from './useMe';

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
