import { isErrorCode, isProblem } from '@crew-meetup/shared';
import { Failure } from './failure';
import { t } from './i18n';

/** A form's error is a problem's code, or a sentence that has been translated already. */
export const describeProblem = (message: string): string =>
  isProblem(message) ? t(`errors.problems.${message}`) : message;

/** By field. The server's own sentence stands in for a code that this version doesn't know. */
export const describeFields = ({ detail }: Failure): Record<string, string> =>
  Object.fromEntries(
    Object.entries(detail?.fields ?? {}).map(([field, sentence]) => {
      const code = detail?.problems?.[field] ?? '';
      return [field, isProblem(code) ? describeProblem(code) : sentence];
    }),
  );

function describeWait(seconds: number): string {
  if (seconds < 90) return t('errors.waitSeconds', { count: Math.ceil(seconds) });
  if (seconds < 90 * 60) return t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
  return t('errors.waitHours', { count: Math.ceil(seconds / 3600) });
}

/** One sentence for the member, whatever was thrown. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Failure)) return t('errors.kinds.unexpected');
  const { kind, detail } = error;
  if (!detail)
    return t(`errors.kinds.${kind === 'offline' || kind === 'timeout' ? kind : 'server'}`);
  if (!isErrorCode(detail.code)) return detail.message;
  const [fieldProblem] = Object.values(describeFields(error));
  if (detail.code === 'invalid_input' && fieldProblem) return fieldProblem;
  const seconds = detail.code === 'too_often' ? detail.retryAfterSeconds : undefined;
  return seconds ? describeWait(seconds) : t(`errors.codes.${detail.code}`);
}
