import { readingOf, type Reading } from '@/lib/place';
import { reference } from '@/lib/reference';
import { serverNow } from '@/services/clock';
import { currentFix, readLocationGrant } from '@/services/location';

/** Coordinates end here: only a state and airports' codes come out. */
export async function findPlace(ask: boolean): Promise<Reading> {
  try {
    const access = await readLocationGrant(ask);
    if (access === 'not_asked' || access === 'denied') return { state: access, airport: null };
    const [fix, airports] = await Promise.all([currentFix(), reference.airports()]);
    const reading = readingOf(fix, airports, [Date.now(), serverNow().getTime()]);
    // An approximate fix names no airport, but can still show that a stay is over.
    return access === 'granted' ? reading : { ...reading, state: access, airport: null };
  } catch {
    return { state: 'unsure', airport: null };
  }
}
