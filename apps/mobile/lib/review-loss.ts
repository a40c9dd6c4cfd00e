import type { ReviewItem } from '@crew-meetup/shared';
import { Failure, failureCode, failureKind } from './failure';
import { describeFailure } from './failure-words';
import { t } from './i18n';

/** Why a submission is no longer this reviewer's to decide. */
export interface Loss {
  why: 'decided' | 'decidedByYou' | 'held' | 'replaced' | 'deleted';
  reviewer?: string;
}

const decidedBy = ({ name, isYou }: NonNullable<ReviewItem['decidedBy']>): Loss => ({
  why: isYou ? 'decidedByYou' : 'decided',
  reviewer: name,
});

export function lossOfItem(item: ReviewItem): Loss | undefined {
  if (item.decidedBy) return decidedBy(item.decidedBy);
  if (item.state !== 'pending') return { why: 'replaced' };
  return item.heldBy && !item.heldBy.isYou
    ? { why: 'held', reviewer: item.heldBy.name }
    : undefined;
}

export function lossOfFailure(error: unknown): Loss | undefined {
  const { code, reviewer } = (error instanceof Failure && error.detail) || {};
  if (code === 'not_found') return { why: 'deleted' };
  if (code === 'submission_replaced') return { why: 'replaced' };
  if (code === 'held_by_other') return { why: 'held', reviewer: reviewer?.name };
  return reviewer && decidedBy(reviewer);
}

export const describeLoss = ({ why, reviewer = '' }: Loss, name: string): string =>
  t(`review.lost.${why}`, { name, reviewer });

export function describeReviewFailure(
  error: unknown,
  name: string = t('review.lost.someone'),
): string {
  const loss = lossOfFailure(error);
  return loss ? describeLoss(loss, name) : describeFailure(error);
}

/** Sending the same again would get the same answer. */
export const isFinalRefusal = (error: unknown): boolean =>
  failureKind(error) === 'refused' && failureCode(error) !== 'too_often';
