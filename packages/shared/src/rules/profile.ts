import { profileSchema, type Profile } from '../contracts/profile';

/** The facts that an approval vouches for, or that hang filters rest on. */
const reviewedFields: (keyof Profile)[] = ['homeBaseIata', 'airlineCode', 'gender', 'birthDate'];

export const changedFields = (before: Profile, after: Profile): (keyof Profile)[] =>
  profileSchema.keyof().options.filter((field) => before[field] !== after[field]);

export const needsReview = (before: Profile, after: Profile): boolean =>
  changedFields(before, after).some((field) => reviewedFields.includes(field));
