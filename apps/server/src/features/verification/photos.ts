import { and, eq, gt, lte, notExists } from 'drizzle-orm';
import { photos, verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import { updateAccount } from '../accounts/rows';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { notify } from '../notices/notices';
import { logStaffAction } from '../staff-log/log';
import { transact } from '../transaction';
import { isPending, lockSubmission, NO_LEASE, updateSubmission } from './records';

export const getPhoto: Handler<'getPhoto'> = (context, { viewer, params: { id, kind } }) =>
  transact(context, async (work) => {
    const [photo] = await work.tx
      .select({ sealed: photos.sealed, memberId: verifications.userId })
      .from(photos)
      .innerJoin(verifications, eq(verifications.id, photos.verificationId))
      .where(
        and(eq(photos.verificationId, id), eq(photos.kind, kind), gt(photos.deleteAt, work.now)),
      );
    const { sealed, memberId } = found(photo);
    await logStaffAction(work, {
      staffId: viewer.id,
      action: `viewed_${kind}`,
      memberId,
      subjectId: id,
    });
    return context.keys.unseal(sealed);
  });

/**
 * Deletes the photos whose time is up, then sends back each applicant who has none left to
 * review. That includes everyone pending in a restored backup, which holds no photos.
 */
export async function sweepPhotos(context: Context): Promise<void> {
  const { db, clock } = context;
  await db.delete(photos).where(lte(photos.deleteAt, clock()));
  const itsPhotos = db.select().from(photos).where(eq(photos.verificationId, verifications.id));
  const stranded = await db
    .select({ id: verifications.id })
    .from(verifications)
    .where(and(isPending, notExists(itsPhotos)));

  for (const { id } of stranded) {
    await transact(context, async (work) => {
      const { account, submission } = await lockSubmission(work, id);
      if (submission.state !== 'pending') return;
      await updateSubmission(work, id, { state: 'expired', ...NO_LEASE });
      await updateAccount(work, account.id, { status: 'unverified' });
      await notify(work, [account.id], { kind: 'verification_expired', verificationId: id });
    }).catch((error: unknown) => {
      // The account was deleted meanwhile.
      if (!(error instanceof Failure)) throw error;
    });
  }
}
