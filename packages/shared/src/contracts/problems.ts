import { limits, type LengthName } from '../limits';

const { length, age, hang, code } = limits;

const tooLong = Object.fromEntries(
  Object.entries(length).map(([name, { max }]) => [
    `${name}_too_long`,
    `Use ${max} characters or fewer`,
  ]),
) as Record<`${LengthName}_too_long`, string>;

/**
 * What can be wrong with one field. A schema's issue carries the key, so that the app can
 * translate it; the API answers with the English.
 */
export const problems = {
  ...tooLong,
  displayName_too_short: 'Enter your name',
  firstName_too_short: 'Enter the first name that crew will see',
  firstName_like_staff: 'That name could be taken for staff or the app. Use your own',
  firstName_whole_name: 'Give your first name alone. Crew never see the rest',
  hangTitle_too_short: `Give it a title of ${length.hangTitle.min} characters or more`,
  hangArea_too_short: 'Say where to meet',
  message_too_short: 'Write a message',
  postTitle_too_short: 'Give it a title',
  postBody_too_short: 'Write something',
  comment_too_short: 'Write a comment',
  reason_too_short: 'Give a reason',
  unreadable_text: 'Remove the control characters',
  email_invalid: 'Enter an email address like name@example.com',
  phone_invalid: 'Enter a valid phone number',
  phone_not_mobile: 'Use a mobile number. We can’t text landlines or premium-rate numbers',
  phone_needs_country: 'Start the number with + and its country code',
  one_identifier: 'Give either an email or a phone number',
  code_invalid: `Enter the ${code.digits}-digit code`,
  birth_date_required: 'Enter your date of birth',
  birth_date_invalid: 'Enter a real date of birth',
  under_18: `You must be ${age.min} or older to use Crew Meetup`,
  gender_required: 'Choose one',
  role_required: 'Choose your role',
  airline_required: 'Choose your airline from the list',
  airport_required: 'Choose an airport from the list',
  size_out_of_range: `Choose ${hang.size.min} to ${hang.size.max} people, including you`,
  age_out_of_range: `Use an age from ${age.min} to ${age.max}`,
  age_order: 'The oldest age can’t be below the youngest',
  start_invalid: 'Give a date and time with its UTC offset',
  start_in_past: 'That time has passed',
  start_too_far: 'Choose a time in the next 24 hours',
  start_too_late: 'A hang has to start within 48 hours of being posted',
  report_reason_required: 'Choose a reason',
  cap_invalid: 'Enter a whole number from 0 to 1,000,000',
  month_invalid: 'Enter the month and year, like 08/29',
  month_past: 'That month has passed. Reject an expired badge',
  month_too_far: `Enter a month in the next ${limits.review.badgeYearsAhead} years`,
  confirm_delete: 'Type DELETE to confirm',
} as const;

export type Problem = keyof typeof problems;

export const isProblem = (text: string): text is Problem => Object.hasOwn(problems, text);
