import { z } from 'zod';
import { airlineCode, airportCode, line, problem } from './fields';

export const genders = ['woman', 'man', 'nonbinary', 'undisclosed'] as const;
export const crewRoles = ['pilot', 'cabin'] as const;
export type Gender = (typeof genders)[number];
export type CrewRole = (typeof crewRoles)[number];

/** Whether the birth date is an adult's depends on the day: see `birthDateProblem`. */
export const profileInput = z.object({
  displayName: line('displayName'),
  /** Left out, it stays as it was chosen, or follows the name where that has a clear first name. */
  firstName: line('firstName').optional(),
  birthDate: z
    .string(problem('birth_date_required'))
    .trim()
    .min(1, problem('birth_date_required'))
    .pipe(z.iso.date(problem('birth_date_invalid'))),
  gender: z.enum(genders, problem('gender_required')),
  airlineCode,
  role: z.enum(crewRoles, problem('role_required')),
  homeBaseIata: airportCode,
});
export type TypedProfile = z.output<typeof profileInput>;

export const profileSchema = z.object({
  /** As on the badge. Only the member and staff see it. */
  displayName: z.string(),
  firstName: z.string(),
  birthDate: z.string(),
  gender: z.enum(genders),
  airlineCode: z.string(),
  role: z.enum(crewRoles),
  homeBaseIata: z.string(),
});
export type Profile = z.output<typeof profileSchema>;

/** All that one member ever learns about another. */
export const personSchema = z.object({
  id: z.string(),
  firstName: z.string(),
  airlineCode: z.string(),
  role: z.enum(crewRoles),
  homeBaseIata: z.string(),
});
export type Person = z.output<typeof personSchema>;

/** Null for a former member. */
export const authorSchema = personSchema.pick({ id: true, firstName: true }).nullable();
export type Author = z.output<typeof authorSchema>;
