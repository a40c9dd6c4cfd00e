import { limits, type ReviewItem } from '@crew-meetup/shared';
import { and, asc, eq, gt, inArray, isNull, lte, ne, notInArray, or } from 'drizzle-orm';
import { verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import { lockAccount } from '../accounts/rows';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { later } from '../time';
import { transact, type Work } from '../transaction';
import { assertReviewable, nameReviewer } from './guards';
import { isInQueue, isOfAirline, NO_LEASE, updateSubmission } from './records';
import { readReviewItem } from './review-item';

const { leaseMs, leasesPerReviewer } = limits.review;

/** Stalest first. Takes the reviewer's lock, so that two of their own calls can't both add one. */
async function heldBy(work: Work, reviewerId: string): Promise<string[]> {
  await lockAccount(work, reviewerId);
  const held = await work.tx
    .select({ id: verifications.id })
    .from(verifications)
    .where(and(eq(verifications.leasedBy, reviewerId), gt(verifications.leaseEndsAt, work.now)))
    .orderBy(asc(verifications.leaseEndsAt), asc(verifications.seq));
  return held.map(({ id }) => id);
}

async function changeOwnLeases(
  work: Work,
  reviewerId: string,
  ids: string[],
  change: typeof NO_LEASE | { leaseEndsAt: Date },
): Promise<void> {
  if (ids.length === 0) return;
  await work.tx
    .update(verifications)
    .set(change)
    .where(and(inArray(verifications.id, ids), eq(verifications.leasedBy, reviewerId)));
  work.emit({ type: 'queue' });
}

/** The submission must be pending, and locked or already the reviewer's. */
export async function takeLease(
  context: Context,
  work: Work,
  reviewerId: string,
  id: string,
): Promise<ReviewItem> {
  const others = (await heldBy(work, reviewerId)).filter((heldId) => heldId !== id);
  const surplus = others.slice(0, Math.max(0, others.length + 1 - leasesPerReviewer));
  await changeOwnLeases(work, reviewerId, surplus, NO_LEASE);
  await updateSubmission(work, id, { leasedBy: reviewerId, leaseEndsAt: later(work.now, leaseMs) });
  return readReviewItem(context, work.tx, reviewerId, id);
}

async function lockOldestFree(
  { tx, now }: Work,
  reviewerId: string,
  skip: string[],
  airline: string | undefined,
): Promise<string | undefined> {
  const [free] = await tx
    .select({ id: verifications.id })
    .from(verifications)
    .where(
      and(
        isInQueue,
        isOfAirline(airline),
        or(isNull(verifications.leaseEndsAt), lte(verifications.leaseEndsAt, now)),
        ne(verifications.userId, reviewerId),
        notInArray(verifications.id, skip),
      ),
    )
    .orderBy(asc(verifications.seq))
    .limit(1)
    .for('no key update', { skipLocked: true });
  return free?.id;
}

export const leaseNext: Handler<'leaseNext'> = (context, { viewer, body }) =>
  transact(context, async (work) => {
    const { keep, skip = [], airline } = body;
    const held = await heldBy(work, viewer.id);
    const [stalest] = held;
    if (keep) {
      const rest = held.filter((id) => !keep.includes(id));
      await changeOwnLeases(work, viewer.id, rest, NO_LEASE);
      await changeOwnLeases(work, viewer.id, keep, { leaseEndsAt: later(work.now, leaseMs) });
    } else if (stalest && held.length >= leasesPerReviewer) {
      return { item: await readReviewItem(context, work.tx, viewer.id, stalest) };
    }
    const id = await lockOldestFree(work, viewer.id, [...skip, ...(keep ?? [])], airline);
    return { item: id ? await takeLease(context, work, viewer.id, id) : null };
  });

export const leaseSubmission: Handler<'leaseSubmission'> = (context, { viewer, params }) =>
  transact(context, async (work) => {
    await lockAccount(work, viewer.id);
    const [row] = await work.tx
      .select()
      .from(verifications)
      .where(eq(verifications.id, params.id))
      .for('no key update');
    const submission = found(row);
    await assertReviewable(work.tx, submission, viewer.id);
    const { leasedBy, leaseEndsAt } = submission;
    if (leasedBy !== viewer.id && leaseEndsAt && leaseEndsAt > work.now) {
      const reviewer = await nameReviewer(work.tx, leasedBy, viewer.id);
      throw new Failure('held_by_other', {
        message: `${reviewer.name} has this one open.`,
        reviewer,
      });
    }
    return takeLease(context, work, viewer.id, submission.id);
  });

export const giveBackLeases = async (work: Work, reviewerId: string): Promise<void> =>
  changeOwnLeases(work, reviewerId, await heldBy(work, reviewerId), NO_LEASE);
