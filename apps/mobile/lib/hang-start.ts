import { MINUTE_MS, roundUpToSlot, type AirportClock, type StartSlot } from '@crew-meetup/shared';
import { minBy } from 'es-toolkit/array/minBy';

/** Where and until when a start can be chosen. */
export interface StartRange {
  airportIata: string;
  clock: AirportClock;
  now: Date;
  latest: Date;
}

/** For each row of each wheel, the slot that turning to it picks. */
interface StartWheels {
  days: StartSlot[];
  hours: StartSlot[];
  minutes: StartSlot[];
}

const minuteOf = ({ time }: StartSlot): number => Number(time.slice(3));
const minuteOfDay = (slot: StartSlot): number =>
  Number(slot.time.slice(0, 2)) * 60 + minuteOf(slot);

/** An hour that a clock change repeats is two hours here. */
export const hourKeyOf = ({ time, utcOffsetMinutes }: StartSlot): string =>
  `${time.slice(0, 2)}/${utcOffsetMinutes}`;

export const nearestSlot = (slots: StartSlot[], at: Date): StartSlot | undefined =>
  minBy(slots, (slot) => Math.abs(slot.at.getTime() - at.getTime()));

/** Turning one wheel leaves the others as near to where they were as the slots allow. */
export function startWheels(slots: StartSlot[], chosen: StartSlot): StartWheels {
  function nearestOfEach(
    among: StartSlot[],
    groupOf: (slot: StartSlot) => string,
    measure: (slot: StartSlot) => number,
  ): StartSlot[] {
    const distance = (slot: StartSlot): number => Math.abs(measure(slot) - measure(chosen));
    return [...new Set(among.map(groupOf))].flatMap((group) => {
      const members = among.filter((slot) => groupOf(slot) === group);
      return minBy(members, distance) ?? [];
    });
  }
  const thatDay = slots.filter(({ date }) => date === chosen.date);
  return {
    days: nearestOfEach(slots, ({ date }) => date, minuteOfDay),
    hours: nearestOfEach(thatDay, hourKeyOf, minuteOf),
    minutes: thatDay.filter((slot) => hourKeyOf(slot) === hourKeyOf(chosen)),
  };
}

/** A form's start: minutes after some moment, or a picked instant. */
export type StartChoice = number | string;

export const startOf = (choice: StartChoice, from: Date): Date =>
  new Date(typeof choice === 'number' ? from.getTime() + choice * MINUTE_MS : choice);

export const startFromNow = (choice: StartChoice, now: Date): Date =>
  roundUpToSlot(startOf(choice, now));
