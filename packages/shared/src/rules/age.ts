import type { Problem } from '../contracts/problems';
import { limits } from '../limits';

const OLDEST_PLAUSIBLE_AGE = 120;

/**
 * Whole years on the UTC date of `now`, so that no phone's zone moves a birthday.
 * Comparing month and day as text makes 29 February turn on 1 March.
 */
export function wholeYearsOld(birthDate: string, now: Date): number {
  const today = now.toISOString();
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5, 10) < birthDate.slice(5, 10) ? years - 1 : years;
}

export function birthDateProblem(
  birthDate: string,
  now: Date,
): Extract<Problem, 'under_18' | 'birth_date_invalid'> | null {
  const age = wholeYearsOld(birthDate, now);
  if (age < 0 || age > OLDEST_PLAUSIBLE_AGE) return 'birth_date_invalid';
  return age < limits.age.min ? 'under_18' : null;
}
