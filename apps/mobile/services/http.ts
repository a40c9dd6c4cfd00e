import type { HttpRequest } from '@crew-meetup/shared';
import { Failure } from '@/lib/failure';

export const TIMEOUT_MS = 15_000;

export interface HttpAnswer {
  status: number;
  /** The Date header. */
  date?: string | null;
  /** Bytes for a JPEG, and text otherwise. */
  body: string | Uint8Array;
}

async function fetchAnswer(
  { url, ...request }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpAnswer> {
  const response = await fetch(url, { ...request, signal });
  const isPhoto = response.headers.get('content-type') === 'image/jpeg';
  return {
    status: response.status,
    date: response.headers.get('date'),
    body: isPhoto ? new Uint8Array(await response.arrayBuffer()) : await response.text(),
  };
}

/** `request.url` is absolute. The time-out covers the body too. */
export async function sendHttp(request: HttpRequest, signal?: AbortSignal): Promise<HttpAnswer> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await new Promise<HttpAnswer>((resolve, reject) => {
      // On Android, reading a body that broke off never settles, even once it is aborted.
      controller.signal.addEventListener('abort', reject);
      fetchAnswer(request, controller.signal).then(resolve, reject);
    });
  } catch {
    if (signal?.aborted) throw new Failure('abandoned');
    throw new Failure(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
