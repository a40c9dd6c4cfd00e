import type { ErrorDetail } from '@crew-meetup/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema';
import { Failure } from '../../failure';
import type { Submission } from './records';

export async function nameReviewer(
  db: Db,
  reviewerId: string | null,
  viewerId: string,
): Promise<NonNullable<ErrorDetail['reviewer']>> {
  const [reviewer] = reviewerId
    ? await db.select({ name: users.identifier }).from(users).where(eq(users.id, reviewerId))
    : [];
  return { name: reviewer?.name ?? 'a former reviewer', isYou: reviewerId === viewerId };
}

export async function assertReviewable(
  db: Db,
  submission: Submission,
  viewerId: string,
): Promise<void> {
  const { state } = submission;
  if (submission.userId === viewerId) throw new Failure('own_submission');
  if (state === 'replaced' || state === 'expired') throw new Failure('submission_replaced');
  if (state === 'pending') return;
  const reviewer = await nameReviewer(db, submission.reviewerId, viewerId);
  throw new Failure('already_decided', {
    message: `This submission was already ${state} by ${reviewer.name}.`,
    reviewer,
  });
}
