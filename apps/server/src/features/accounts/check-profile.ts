import {
  birthDateProblem,
  defaultFirstName,
  firstNameProblem,
  guessFirstName,
  problems,
  type Profile,
  type TypedProfile,
} from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { airportByCode } from '@crew-meetup/shared/airports';
import { Failure, invalidField } from '../../failure';

/** For a client that sends none. A first name that the member chose outlives a change of name. */
function impliedFirstName(displayName: string, stored?: Profile | null): string {
  const isKept =
    stored &&
    (stored.displayName === displayName ||
      stored.firstName !== defaultFirstName(stored.displayName));
  return isKept ? stored.firstName : (guessFirstName(displayName) ?? '');
}

/** The checks that the schema can't make. Returns the profile to store. */
export function checkProfile(input: TypedProfile, now: Date, stored?: Profile | null): Profile {
  const { displayName, firstName = impliedFirstName(displayName, stored) } = input;
  const dateProblem = birthDateProblem(input.birthDate, now);
  if (dateProblem === 'under_18') {
    throw new Failure('under_18', { fields: { birthDate: problems.under_18 } });
  }
  if (dateProblem) throw invalidField('birthDate', dateProblem);
  const nameProblem = firstNameProblem(firstName, displayName);
  if (nameProblem) throw invalidField('firstName', nameProblem);
  if (!airlineByCode(input.airlineCode)) throw invalidField('airlineCode', 'airline_required');
  if (!airportByCode(input.homeBaseIata)) throw invalidField('homeBaseIata', 'airport_required');
  return { ...input, firstName };
}
