import type { ErrorCode, ErrorDetail } from '@crew-meetup/shared';

/**
 * - `offline`: no answer, or one that isn't the server's, such as a Wi-Fi login page.
 * - `timeout`: no answer in time. As with `offline`, a write may still have happened.
 * - `refused`: the server said no, and `detail` says why.
 * - `server`: it broke, or answered in a way that this version can't read.
 * - `abandoned`: the caller or the session went away meanwhile. Nothing needs showing.
 */
export type FailureKind = 'offline' | 'timeout' | 'refused' | 'server' | 'abandoned';

export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly detail?: ErrorDetail,
  ) {
    super(detail?.code ?? kind);
    this.name = 'Failure';
  }
}

export const failureKind = (error: unknown): FailureKind | undefined =>
  error instanceof Failure ? error.kind : undefined;

export const failureCode = (error: unknown): ErrorCode | undefined =>
  error instanceof Failure ? error.detail?.code : undefined;
