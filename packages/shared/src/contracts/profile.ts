import { z } from 'zod';
import { airlineCode, airportCode, line, problem } from './fields';

export const genders = ['woman', 'man', 'nonbinary', 'undisclosed'] as const;
export const crewRoles = ['pilot', 'cabin'] as const;
export type Gender = (typeof genders)[number];
export type CrewRole = (typeof crewRoles)[number];

/** Whether the birth date is an adult's depends on the day: see `birthDateProblem`. */
export const profileInput = z.object({
  displayName: line('displayName'),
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

export const profileSchema = z.object({
  displayName: z.string(),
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
