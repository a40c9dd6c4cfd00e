import type { HangState, Refusal } from '../contracts/hangs';
import type { Gender } from '../contracts/profile';

export interface HangFilters {
  womenOnly: boolean;
  /** The host's airline when the hang is limited to it. */
  onlyAirlineCode: string | null;
  ageMin: number | null;
  ageMax: number | null;
}

export interface Candidate {
  gender: Gender;
  airlineCode: string;
  age: number;
}

export interface Circumstances {
  state: HangState;
  removed: boolean;
  atAirport: boolean;
  hasMembership: boolean;
}

export function filterRefusal(
  filters: HangFilters,
  { gender, airlineCode, age }: Candidate,
): Extract<Refusal, 'women_only' | 'same_airline' | 'age_range'> | null {
  if (filters.womenOnly && gender !== 'woman') return 'women_only';
  if (filters.onlyAirlineCode && filters.onlyAirlineCode !== airlineCode) return 'same_airline';
  if (age < (filters.ageMin ?? age) || age > (filters.ageMax ?? age)) return 'age_range';
  return null;
}

/** The first reason that keeps someone out of a hang, or null when they may join. */
export function joinRefusal(
  filters: HangFilters,
  candidate: Candidate,
  { state, removed, atAirport, hasMembership }: Circumstances,
): Refusal | null {
  if (state !== 'open' && state !== 'full') return state;
  const filtered = filterRefusal(filters, candidate);
  if (filtered) return filtered;
  if (removed) return 'unavailable';
  if (state === 'full') return 'full';
  if (!atAirport) return 'not_at_airport';
  return hasMembership ? null : 'membership_required';
}
