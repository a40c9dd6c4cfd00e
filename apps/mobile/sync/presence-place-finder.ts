import { placeOf, type Place } from '@/lib/place';
import { reference } from '@/lib/reference';
import { currentFix, readLocationPermission } from '@/services/location';

/** Coordinates end here: only a state and an airport's code come out. */
export async function findPlace(ask: boolean): Promise<Place> {
  try {
    const access = await readLocationPermission(ask);
    if (access !== 'granted') return { state: access, airport: null };
    const [fix, { airportAt }] = await Promise.all([currentFix(), reference.airports()]);
    return placeOf(fix, airportAt, Date.now());
  } catch {
    return { state: 'unsure', airport: null };
  }
}
