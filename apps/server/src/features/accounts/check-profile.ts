import { birthDateProblem, problems, type Profile } from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { Failure, invalidField } from '../../failure';
import { airportByCode } from '@crew-meetup/shared/airports';

/** The checks that need the date or the reference lists, which the schema lacks. */
export function checkProfile(profile: Profile, now: Date): void {
  const problem = birthDateProblem(profile.birthDate, now);
  if (problem === 'under_18') {
    throw new Failure('under_18', { fields: { birthDate: problems.under_18 } });
  }
  if (problem) throw invalidField('birthDate', problem);
  if (!airlineByCode(profile.airlineCode)) throw invalidField('airlineCode', 'airline_required');
  if (!airportByCode(profile.homeBaseIata)) throw invalidField('homeBaseIata', 'airport_required');
}
