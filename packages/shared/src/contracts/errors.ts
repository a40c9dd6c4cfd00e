import { limits } from '../limits';

const { hang, photo, review, age } = limits;

/** Every error code with its HTTP status and English wording, which the app also shows. */
export const errors = {
  invalid_input: [400, 'Something in the request isn’t valid.'],
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  phone_unavailable: [400, 'Sign-in by phone isn’t set up here. Use your email instead.'],
  email_unavailable: [400, 'Sign-in by email isn’t set up here. Use your phone instead.'],
  under_18: [400, `You must be ${age.min} or older to use Crew Meetup.`],
  photo_missing: [400, 'Both photos are needed: the selfie and the badge.'],
  photo_unreadable: [400, 'A photo couldn’t be read. Please retake it.'],
  no_session: [401, 'Please sign in again.'],
  membership_required: [402, 'Hosting, joining and posting need a membership.'],
  not_verified: [403, 'This opens once your crew status is verified.'],
  suspended: [403, 'This account is suspended.'],
  not_staff: [403, 'Only staff can do this.'],
  not_found: [404, 'This isn’t available.'],
  needs_review: [409, 'A change of base, airline, gender or birth date needs new photos.'],
  profile_required: [409, 'Fill in your profile first.'],
  already_verified: [409, 'You’re already verified.'],
  nothing_to_restore: [409, 'There is no approved profile to go back to.'],
  already_decided: [409, 'This submission has already been decided.'],
  submission_replaced: [409, 'This submission was replaced or has expired.'],
  own_submission: [409, 'Another reviewer has to decide your own submission.'],
  held_by_other: [409, 'Another reviewer has this one open.'],
  cannot_undo: [409, 'This decision can no longer be undone.'],
  cannot_revoke: [409, 'Only a member’s latest approval can be revoked.'],
  not_at_airport: [409, 'You need to be at the airport.'],
  hosting_limit: [409, `You can host ${hang.livePerHost} upcoming hangs at a time.`],
  cancelled: [409, 'This hang was cancelled.'],
  ended: [409, 'This hang has ended.'],
  started: [409, 'This hang has already started.'],
  women_only: [409, 'This hang is for women only.'],
  same_airline: [409, 'This hang is for crew of the host’s airline.'],
  age_range: [409, 'This hang is for a different age range.'],
  unavailable: [409, 'This hang isn’t available to you.'],
  full: [409, 'This hang is full.'],
  not_full: [409, 'This hang has a free spot. You can join now.'],
  not_host: [409, 'Only the host can do this.'],
  host_cannot_leave: [409, 'A host cancels the hang instead of leaving it.'],
  below_headcount: [409, 'The size can’t go below the number of people already in.'],
  own_account: [409, 'You can’t do this to yourself.'],
  block_limit: [409, `You can block up to ${limits.blocksPerAccount} people.`],
  already_resolved: [409, 'This report has already been handled.'],
  not_applicable: [409, 'That action doesn’t apply to this report.'],
  purchase_claimed: [409, 'This purchase belongs to another account.'],
  too_large: [413, 'That is too large to send.'],
  photo_too_large: [
    413,
    `A photo is over ${photo.bytes / 2 ** 20} MB or ${photo.pixels / 1e6} megapixels. Please retake it.`,
  ],
  too_often: [429, 'That was too many in a short time. Try again later.'],
  submission_limit: [
    429,
    `You can send photos ${review.submissionsPerDay} times a day. Try again tomorrow.`,
  ],
  text_limit: [429, 'We can’t send any more texts today. Try again tomorrow.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  code_not_sent: [503, 'We couldn’t send the code. Try again in a moment.'],
  storage_full: [503, 'The service is out of storage space. Try again later.'],
  busy: [503, 'The service is busy. Try again in a moment.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errors;

export const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(errors, text);
