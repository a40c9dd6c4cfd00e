import { demoAirports } from '@crew-meetup/shared';
import { create } from 'zustand';
import { placeOf, type Place } from '@/lib/place';
import { reference } from '@/lib/reference';
import { accountStorage } from '@/services/account-storage';
import { currentFix, locationAccess } from '@/services/location';
import { queryClient, serviceQuery } from './query-client';

const PRETENCE = 'pretence';

/** Where the demo says that the device is. `device` uses its real location. */
export type Pretence = (typeof demoAirports)[number] | 'away' | 'device';

export const usePretenceStore = create<{ pretence: Pretence }>(() => ({
  pretence: demoAirports[0],
}));

export function restorePretence(): void {
  usePretenceStore.setState({
    pretence: accountStorage.read<Pretence>(PRETENCE) ?? demoAirports[0],
  });
}

export function setPretence(pretence: Pretence): void {
  accountStorage.write(PRETENCE, pretence);
  usePretenceStore.setState({ pretence });
}

async function devicePlace(ask: boolean): Promise<Place> {
  const access = await locationAccess(ask);
  if (access !== 'granted') return { state: access, airport: null };
  const [fix, { airportAt }] = await Promise.all([currentFix(), reference.airports()]);
  return placeOf(fix, airportAt, Date.now());
}

/** Coordinates end here: only a state and an airport's code come out. */
export async function findPlace(ask: boolean): Promise<Place> {
  const service = await queryClient.ensureQueryData(serviceQuery).catch(() => undefined);
  const pretence = service?.demo ? usePretenceStore.getState().pretence : 'device';
  if (pretence === 'away') return { state: 'away', airport: null };
  if (pretence !== 'device') return { state: 'at_airport', airport: pretence };
  return devicePlace(ask).catch(() => ({ state: 'unsure', airport: null }));
}
