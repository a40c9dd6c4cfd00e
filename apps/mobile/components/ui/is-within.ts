/** Whether `moment`, a reading of `performance.now()`, is less than `ms` from now. */
export const isWithin = (ms: number, moment: number): boolean =>
  Math.abs(performance.now() - moment) < ms;
