import { isRenewalOpen, needsReview, photoKinds, type PhotoKind } from '@crew-meetup/shared';
import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { cleanPhoto } from '../../adapters/photos';
import { photos, photoSalts, verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import { checkProfile } from '../accounts/check-profile';
import { lockAccount, updateAccount } from '../accounts/rows';
import { withdrawMember } from '../withdrawal/withdraw-member';
import type { Handler } from '../handler';
import { transact } from '../transaction';
import { photoKeys } from './photos';
import { findPendingOf, findSubmission, markReplaced, photoDeadline, toAttempt } from './records';
import { readVerificationStanding } from './standing';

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

export const submitPhotos: Handler<'submitPhotos'> = async (context, call) => {
  const { viewer, body, newId } = call;
  const { keys } = context;
  if (body.profile) checkProfile(body.profile, context.clock(), viewer.profile);
  const cleaned = await cleanBoth(call.files);

  return transact(context, async (work) => {
    const { tx, now } = work;
    const account = await lockAccount(work, viewer.id);
    const repeated = await findSubmission(tx, newId);
    if (repeated) return toAttempt(repeated);

    const standing = await readVerificationStanding(tx, account, now);
    const sent = body.profile ? checkProfile(body.profile, now, account.profile) : account.profile;
    if (!sent) throw new Failure('profile_required');
    const current = account.profile ?? sent;
    const isRenewal = account.status === 'verified' && !needsReview(current, sent);
    if (isRenewal && !isRenewalOpen(standing.badgeExpires, now))
      throw new Failure('already_verified');
    if (standing.submissionsLeft === 0) throw new Failure('submission_limit');
    const profile = isRenewal ? current : sent;

    const replaced = await findPendingOf(tx, account.id);
    if (replaced) await markReplaced(work, replaced.id);
    const theirs = tx
      .select({ id: verifications.id })
      .from(verifications)
      .where(eq(verifications.userId, account.id));
    await tx.delete(photos).where(inArray(photos.verificationId, theirs));

    const lastState = standing.verification?.state;
    const [submission] = await tx
      .insert(verifications)
      .values({
        id: newId,
        userId: account.id,
        profile,
        isRenewal,
        previousApprovalId: account.approvalId,
        isResubmission:
          replaced?.isResubmission ?? (lastState === 'rejected' || lastState === 'expired'),
        // New photos mustn't shed what a reviewer wrote about the last ones.
        skipNotes: replaced?.skipNotes,
        submittedAt: now,
      })
      .returning();
    const salted = cleaned.map((photo) => ({
      ...photo,
      verificationId: newId,
      salt: randomUUID(),
    }));
    await tx.insert(photos).values(
      salted.map(({ jpeg, salt, ...photo }) => ({
        ...photo,
        sealed: photoKeys(keys, salt).seal(jpeg),
        fingerprint: keys.hash('photo', jpeg),
        deleteAt: photoDeadline(now),
      })),
    );
    await tx.insert(photoSalts).values(salted);
    if (!isRenewal) await withdrawMember(work, account);
    const status = isRenewal ? 'verified' : 'pending';
    await updateAccount(work, account.id, { profile, status, verificationId: newId });
    work.emit({ type: 'queue' });
    return toAttempt(found(submission));
  });
};
