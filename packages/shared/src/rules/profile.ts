import { profileSchema, type Profile } from '../contracts/profile';

/** The facts that an approval vouches for, or that hang filters rest on. */
const reviewedFacts = profileSchema.pick({
  homeBaseIata: true,
  airlineCode: true,
  gender: true,
  birthDate: true,
});

export const changedFields = (before: Profile, after: Profile): (keyof Profile)[] =>
  profileSchema.keyof().options.filter((field) => before[field] !== after[field]);

export const needsReview = (before: Profile, after: Profile): boolean =>
  changedFields(before, after).some((field) => field in reviewedFacts.shape);

/** Takes back the reviewed facts alone: names and role never needed an approval. */
export const withReviewedFacts = (profile: Profile, approved: Profile): Profile => ({
  ...profile,
  ...reviewedFacts.parse(approved),
});
