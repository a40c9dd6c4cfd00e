import { DAY_MS, limits, needsReview, photoKinds, type PhotoKind } from '@crew-meetup/shared';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { cleanPhoto } from '../../adapters/photos';
import { photos, verifications } from '../../db/schema';
import { Failure } from '../../failure';
import { checkProfile } from '../accounts/check-profile';
import { lockAccount, updateAccount } from '../accounts/rows';
import { withdrawMember } from '../withdrawal/withdraw-member';
import type { Handler } from '../handler';
import { earlier } from '../time';
import { transact, type Work } from '../transaction';
import { findSubmission, NO_LEASE, photoDeadline, updateSubmission } from './records';

async function cleanBoth(
  files: Partial<Record<PhotoKind, Buffer>>,
): Promise<{ kind: PhotoKind; jpeg: Buffer }[]> {
  const cleaned = [];
  for (const kind of photoKinds) {
    const upload = files[kind];
    if (!upload)
      throw new Failure('photo_missing', { fields: { [kind]: 'This photo is missing' } });
    cleaned.push({ kind, jpeg: await cleanPhoto(kind, upload) });
  }
  return cleaned;
}

async function assertUnderDailyLimit({ tx, now }: Work, userId: string): Promise<void> {
  // A profile edit's replacement shares its original's `seq`, and doesn't count.
  const today = await tx
    .selectDistinct({ seq: verifications.seq })
    .from(verifications)
    .where(
      and(eq(verifications.userId, userId), gt(verifications.submittedAt, earlier(now, DAY_MS))),
    );
  if (today.length >= limits.review.submissionsPerDay) throw new Failure('submission_limit');
}

export const submitPhotos: Handler<'submitPhotos'> = async (context, call) => {
  const { viewer, body, newId } = call;
  const { keys } = context;
  if (body.profile) checkProfile(body.profile, context.clock());
  const cleaned = await cleanBoth(call.files);

  return transact(context, async (work) => {
    const { tx, now } = work;
    const account = await lockAccount(work, viewer.id);
    const repeated = await findSubmission(tx, newId);
    if (repeated) return repeated;

    const profile = body.profile ?? account.profile;
    if (!profile) throw new Failure('profile_required');
    if (account.status === 'verified' && !needsReview(account.profile ?? profile, profile)) {
      throw new Failure('already_verified');
    }
    await assertUnderDailyLimit(work, account.id);

    const last = account.verificationId
      ? await findSubmission(tx, account.verificationId)
      : undefined;
    if (last?.state === 'pending') {
      await updateSubmission(work, last.id, { state: 'replaced', ...NO_LEASE });
    }
    const theirs = tx
      .select({ id: verifications.id })
      .from(verifications)
      .where(eq(verifications.userId, account.id));
    await tx.delete(photos).where(inArray(photos.verificationId, theirs));

    await tx.insert(verifications).values({
      id: newId,
      userId: account.id,
      profile,
      previousApprovalId: account.approvalId,
      isResubmission:
        last?.state === 'pending' ? last.isResubmission : !!last && last.state !== 'approved',
      submittedAt: now,
    });
    await tx.insert(photos).values(
      cleaned.map(({ kind, jpeg }) => ({
        verificationId: newId,
        kind,
        sealed: keys.seal(jpeg),
        fingerprint: keys.hash('photo', jpeg),
        deleteAt: photoDeadline(now),
      })),
    );
    await withdrawMember(work, account);
    await updateAccount(work, account.id, { profile, status: 'pending', verificationId: newId });
    work.emit({ type: 'queue' });
    return { id: newId, state: 'pending' };
  });
};
