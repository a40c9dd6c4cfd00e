import { airportByCode, type Airport } from '@crew-meetup/shared/airports';
import { Failure, invalidField } from '../../failure';
import type { Viewer } from '../viewer';
import type { Context } from '../context';

export function knownAirport(code: string, field = 'airportIata'): Airport {
  const airport = airportByCode(code);
  if (!airport) throw invalidField(field, 'airport_required');
  return airport;
}

/** Presence is only the device's claim, so nobody may sweep the world's airports for someone. */
export async function claimAirport(
  { lastAirports, rates }: Context,
  userId: string,
  code: string,
): Promise<string> {
  const { iata } = knownAirport(code);
  const last = lastAirports.get(userId);
  if (last === iata) return iata;
  if (last) await rates.spend('airportChanges', userId);
  lastAirports.set(userId, iata);
  return iata;
}

/**
 * The one answer to "where is this member". A visible member is where their presence row says.
 * An invisible one has no row, so their own claim counts, and it is neither stored nor logged.
 */
export const presentOrClaimedAirport = (
  viewer: Viewer,
  countedClaim: string | null,
): string | null => (viewer.visible ? viewer.presentAt : countedClaim);

/** `presentOrClaimedAirport`, for a claim that has not been counted yet. */
export async function airportOf(
  context: Context,
  viewer: Viewer,
  claimed: string | null,
): Promise<string | null> {
  const counts = claimed !== null && !viewer.visible;
  return presentOrClaimedAirport(
    viewer,
    counts ? await claimAirport(context, viewer.id, claimed) : null,
  );
}

export async function requireAirport(...where: Parameters<typeof airportOf>): Promise<string> {
  const airportIata = await airportOf(...where);
  if (!airportIata) throw new Failure('not_at_airport');
  return airportIata;
}
