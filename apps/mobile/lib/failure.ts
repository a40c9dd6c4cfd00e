import { isProblem, problems, type ErrorCode, type ErrorDetail } from '@crew-meetup/shared';
import { t } from './i18n';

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

/** Translates a schema's problem key, or the English that the server sends for one. */
export function describeProblem(message: string): string {
  const key = Object.entries(problems).find(([, english]) => english === message)?.[0] ?? message;
  return isProblem(key) ? t(`errors.problems.${key}`) : message;
}

/** One sentence for the member, whatever was thrown. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Failure)) return t('errors.kinds.unexpected');
  const { kind, detail } = error;
  if (!detail)
    return t(`errors.kinds.${kind === 'offline' || kind === 'timeout' ? kind : 'server'}`);

  const [fieldProblem] = Object.values(detail.fields ?? {});
  if (detail.code === 'invalid_input' && fieldProblem) return describeProblem(fieldProblem);
  const seconds = detail.code === 'too_often' ? detail.retryAfterSeconds : undefined;
  if (!seconds) return t(`errors.codes.${detail.code}`);
  if (seconds < 90) return t('errors.waitSeconds', { count: Math.ceil(seconds) });
  if (seconds < 90 * 60) return t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
  return t('errors.waitHours', { count: Math.ceil(seconds / 3600) });
}
