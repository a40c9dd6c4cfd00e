import type { Context } from '../context';
import { checkBadges } from './badge-expiry';
import { applyDueDecisions } from './decisions';
import { sweepPhotos } from './photos';

/** Decisions come first, since each gives its photos longer to live. */
export async function sweepVerifications(context: Context): Promise<void> {
  await applyDueDecisions(context);
  await sweepPhotos(context);
  await checkBadges(context);
}
