import { DAY_MS } from '@crew-meetup/shared';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { Failure } from '../failure';
import { sharedCounter } from './rate-limits';
import { UnansweredText, type Send } from './senders';

const KEY = 'service';

/** Texts cost money and anyone can ask for a code, so all processes share one daily allowance. */
export function limitTextsPerDay(
  send: Send,
  { count, database, log }: { count: number; database: Database; log: Logger },
): Send {
  const texts = sharedCounter(database, 'texts', { count, perMs: DAY_MS });
  return async (to, message) => {
    const { consumedPoints, msBeforeNext } = await texts.penalty(KEY);
    try {
      if (consumedPoints > count) {
        log.error({ count }, 'A text was not sent, since TEXTS_PER_DAY is used up');
        throw new Failure('text_limit', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
      }
      await send(to, message);
    } catch (error) {
      if (!(error instanceof UnansweredText)) await texts.reward(KEY);
      throw error;
    }
  };
}
