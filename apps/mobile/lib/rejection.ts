import { reasonCodes, type Explanation } from '@crew-meetup/shared';
import { t } from './i18n';

interface RejectionWords {
  /** The preset's title, then the reviewer's own words. */
  lines: string[];
  /** What to do differently. */
  advice?: string;
}

/** The server's English stands in for a code that this version doesn't know. */
export function describeRejection({ reason, reasonCode, message }: Explanation): RejectionWords {
  const code = reasonCodes.find((known) => known === reasonCode);
  if (!code) return { lines: reason ? [reason] : [] };
  return {
    lines: [t(`verification.reasons.${code}.title`), ...(message ? [message] : [])],
    advice: t(`verification.reasons.${code}.advice`),
  };
}
