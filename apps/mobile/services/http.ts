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

/** `request.url` is absolute. The time-out covers the body too. */
export async function sendHttp(
  { url, ...request }: HttpRequest,
  signal?: AbortSignal,
): Promise<HttpAnswer> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    const isPhoto = response.headers.get('content-type') === 'image/jpeg';
    return {
      status: response.status,
      date: response.headers.get('date'),
      body: isPhoto ? new Uint8Array(await response.arrayBuffer()) : await response.text(),
    };
  } catch {
    if (signal?.aborted) throw new Failure('abandoned');
    throw new Failure(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
