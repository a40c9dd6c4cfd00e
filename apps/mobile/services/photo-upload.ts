import {
  photoKinds,
  routes,
  type HttpRequest,
  type PhotoKind,
  type Profile,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { Failure } from '@/lib/failure';
import type { Api } from './api';
import { TIMEOUT_MS, type HttpAnswer } from './http';
import { appendPhoto } from './photo-files';

/** From 0 to 1. */
type OnProgress = (share: number) => void;

/** `fetch` reports no progress, and a slow link must not be cut off while it still makes some. */
function sendForm(
  { method, url, headers }: HttpRequest,
  form: FormData,
  onProgress: OnProgress,
): Promise<HttpAnswer> {
  const request = new XMLHttpRequest();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function giveUpIn(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => request.abort(), ms);
  }
  return new Promise<HttpAnswer>((resolve, reject) => {
    request.upload.onprogress = ({ loaded, total }) => {
      // The last bytes count as sent while the system's buffer is still draining.
      giveUpIn(loaded < total ? TIMEOUT_MS : 2 * TIMEOUT_MS);
      if (total > 0) onProgress(loaded / total);
    };
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onabort = request.ontimeout = () => reject(new Failure('timeout'));
    request.onerror = () => reject(new Failure('offline'));
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    giveUpIn(TIMEOUT_MS);
    request.send(form);
  }).finally(() => clearTimeout(timer));
}

interface Submission {
  photos: Record<PhotoKind, string>;
  /** The change that the photos vouch for, from a verified member. */
  profile?: Profile;
  idempotencyKey: string;
}

export async function uploadPhotos(
  api: Api,
  { photos, profile, idempotencyKey }: Submission,
  onProgress: OnProgress,
): Promise<RouteOutput<Routes['submitPhotos']>> {
  const form = new FormData();
  if (profile) form.append('profile', JSON.stringify(profile));
  for (const kind of photoKinds) appendPhoto(form, kind, photos[kind]);
  return api.exchange(routes.submitPhotos, { idempotencyKey }, (request) =>
    sendForm(request, form, onProgress),
  );
}
