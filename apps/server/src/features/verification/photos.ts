import { and, eq, gt, inArray, lte, not } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import { deriveKeys, type Keys } from '../../adapters/keys';
import { photos, photoSalts, verifications } from '../../db/schema';
import { found } from '../../failure';
import { updateAccount } from '../accounts/rows';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { lapseIfBadgeEnded } from './badge-expiry';
import {
  changeEachSubmission,
  hasPhotosAt,
  isInQueue,
  NO_LEASE,
  tellApplicant,
  updateSubmission,
  type LockedSubmission,
} from './records';

/** Deleting a photo writes about its size to the database's log, and holds up other requests. */
const PHOTOS_PER_PURGE = 10;

/** Photos that 0.1.0 stored have no salt. */
export const photoKeys = (keys: Keys, salt: string | null): Keys =>
  salt ? deriveKeys(keys.hash('photo', salt)) : keys;

export const getPhoto: Handler<'getPhoto'> = (context, { viewer, params: { id, kind } }) =>
  transact(context, async (work) => {
    const [photo] = await work.tx
      .select({ sealed: photos.sealed, salt: photoSalts.salt, memberId: verifications.userId })
      .from(photos)
      .innerJoin(verifications, eq(verifications.id, photos.verificationId))
      .leftJoin(photoSalts, and(eq(photoSalts.verificationId, id), eq(photoSalts.kind, kind)))
      .where(
        and(eq(photos.verificationId, id), eq(photos.kind, kind), gt(photos.deleteAt, work.now)),
      );
    const { sealed, salt, memberId } = found(photo);
    await logStaffAction(work, {
      staffId: viewer.id,
      action: `viewed_${kind}`,
      memberId,
      subjectId: id,
    });
    return photoKeys(context.keys, salt).unseal(sealed);
  });

async function purgePhotos({ db }: Context, now: Date): Promise<void> {
  const batch = db
    .select({ id: photos.verificationId })
    .from(photos)
    .where(lte(photos.deleteAt, now))
    .limit(PHOTOS_PER_PURGE);
  const purgeBatch = (): Promise<unknown[]> =>
    db.delete(photos).where(inArray(photos.verificationId, batch)).returning({ kind: photos.kind });
  while ((await purgeBatch()).length > 0) await setImmediate();
}

async function expireSubmission(
  work: Work,
  { account, submission }: LockedSubmission,
): Promise<void> {
  await updateSubmission(work, submission.id, { state: 'expired', ...NO_LEASE });
  await updateAccount(work, account.id, {
    status: submission.isRenewal ? 'verified' : 'unverified',
  });
  await tellApplicant(work, submission, 'verification_expired');
  await lapseIfBadgeEnded(work, account);
}

/**
 * Deletes the photos whose time is up, then sends back each applicant who has none left to
 * review. That includes everyone pending in a restored backup, which holds no photos.
 */
export async function sweepPhotos(context: Context): Promise<void> {
  const now = context.clock();
  await purgePhotos(context, now);
  await changeEachSubmission(context, and(isInQueue, not(hasPhotosAt(now))), expireSubmission);
}
