/** The Date header drops milliseconds and takes time to arrive, so small gaps mean nothing. */
const TOLERANCE_MS = 5000;

let offsetMs = 0;

export const toServerTime = (deviceTime: number): number => deviceTime + offsetMs;

/** The server's time, which decides ages and starts, however wrong the phone's clock is. */
export const serverNow = (): Date => new Date(toServerTime(Date.now()));

export function correctClock(dateHeader: string | null | undefined): void {
  const measured = Date.parse(dateHeader ?? '') + 500 - Date.now();
  if (Math.abs(measured - offsetMs) > TOLERANCE_MS) offsetMs = measured;
}
