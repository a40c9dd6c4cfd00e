import { z } from 'zod';
import { limits } from '../limits';
import { done, id, idParams, instant, line, pageOf, paragraphs, problem } from './fields';
import { authorSchema, personSchema } from './profile';
import { keysetQuery, type Route } from './route';

export const hangCategories = [
  'coffee',
  'food',
  'workout',
  'explore',
  'nightlife',
  'other',
] as const;
export type HangCategory = (typeof hangCategories)[number];

export const hangStateSchema = z.enum(['open', 'full', 'started', 'cancelled', 'ended']);
export type HangState = z.output<typeof hangStateSchema>;

/** Why someone can't join, in the order in which they apply. Each is also an error code. */
export const refusals = [
  'cancelled',
  'ended',
  'started',
  'women_only',
  'same_airline',
  'age_range',
  'unavailable',
  'full',
  'not_at_airport',
  'membership_required',
] as const;
export type Refusal = (typeof refusals)[number];

/** Phones lack time-zone data, so the server sends offsets, with a clock change that is near. */
export const airportClockSchema = z.object({
  utcOffsetMinutes: z.number(),
  change: z.object({ at: instant, utcOffsetMinutes: z.number() }).nullable(),
});

const hangStartSchema = z.object({ startAt: instant, utcOffsetMinutes: z.number() });
export type HangStart = z.output<typeof hangStartSchema>;

export const hangMoveSchema = z.object({ from: hangStartSchema, to: hangStartSchema });
export type HangMove = z.output<typeof hangMoveSchema>;

/** A hang as a list shows it to one viewer. */
export const hangCardSchema = z.object({
  id: z.string(),
  airportIata: z.string(),
  category: z.enum(hangCategories),
  title: z.string(),
  startAt: instant,
  /** The airport's offset from UTC at the start. */
  utcOffsetMinutes: z.number(),
  /** Includes the host. */
  maxSize: z.number(),
  spotsLeft: z.number(),
  state: hangStateSchema,
  sameAirline: z.boolean(),
  womenOnly: z.boolean(),
  ageMin: z.number().nullable(),
  ageMax: z.number().nullable(),
  /** Null when the viewer may not see the hang's place and people. */
  areaText: z.string().nullable(),
  /** Null likewise, and when the host has gone or is blocked. */
  host: authorSchema,
  /**
   * The guests' first names, for those in the hang alone. An outsider's card is saved on their
   * phone and isn't fetched again when someone goes invisible, so it names only the host.
   */
  guestNames: z.array(z.string()),
  relation: z.enum(['host', 'guest']).nullable(),
  /** Null for someone who may join or is already in. */
  refusal: z.enum(refusals).nullable(),
  /** The viewer asked to be told when a spot opens. */
  waiting: z.boolean(),
});
export type HangCard = z.output<typeof hangCardSchema>;

const myHangSchema = hangCardSchema.extend({
  /** Other people's messages that the viewer hasn't read. Lines about changes don't count. */
  unread: z.number(),
});
export type MyHang = z.output<typeof myHangSchema>;

const seatSchema = z.union([
  personSchema.extend({ isHost: z.boolean() }),
  z.object({ id: z.null(), firstName: z.null(), isHost: z.boolean() }).describe('“Crew member”'),
]);
export type Seat = z.output<typeof seatSchema>;

export const hangSchema = myHangSchema.extend({
  hostId: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instant,
  /** The host first. Empty when `areaText` is withheld. */
  members: z.array(seatSchema),
  /** The viewer would pass every check if the hang weren't full. */
  canWait: z.boolean(),
  /** For the host only. */
  waitingCount: z.number().nullable(),
  /** The viewer is a guest and has blocked another guest, so the app offers Leave. */
  blockedGuest: z.boolean(),
  /** The airport's, so that the host can move the start from anywhere. */
  clock: airportClockSchema,
  /** The thread's messages were deleted for their age. */
  threadPurged: z.boolean(),
  /** The host deleted their account, and the area and note went with it. */
  hostDeleted: z.boolean(),
});
export type Hang = z.output<typeof hangSchema>;

const within = (range: { min: number; max: number }, error: ReturnType<typeof problem>) =>
  z.int(error).min(range.min, error).max(range.max, error);
const ageBound = within(limits.age, problem('age_out_of_range')).nullish();

export const hangFields = z.object({
  category: z.enum(hangCategories),
  title: line('hangTitle'),
  note: paragraphs('hangNote').optional(),
  areaText: line('hangArea'),
  startAt: z.iso.datetime({ offset: true, ...problem('start_invalid') }),
  maxSize: within(limits.hang.size, problem('size_out_of_range')),
  sameAirline: z.boolean().optional(),
  womenOnly: z.boolean().optional(),
  ageMin: ageBound,
  ageMax: ageBound,
});

/** Whether the start is in range depends on the time: see `startProblem`. */
export const hangInput = hangFields.refine(
  ({ ageMin, ageMax }) => ageMin == null || ageMax == null || ageMin <= ageMax,
  { path: ['ageMax'], ...problem('age_order') },
);
export type HangInput = z.output<typeof hangInput>;

// Strict, so that an attempt to change a filter is refused and not silently ignored.
export const hangChangeInput = hangFields
  .pick({ maxSize: true, areaText: true, note: true, title: true, startAt: true })
  .partial()
  .strict();

const oneHang = { access: 'member', params: idParams } as const;

export const hangRoutes = {
  createHang: {
    method: 'POST',
    path: '/hangs',
    summary: 'Host a hang at your airport. You must pass its filters yourself.',
    access: 'paying',
    body: hangInput,
    airport: true,
    creates: true,
    rate: 'hangs',
    output: hangSchema,
    errors: ['not_at_airport', 'hosting_limit', 'women_only', 'age_range'],
  },
  getHang: {
    ...oneHang,
    method: 'GET',
    path: '/hangs/:id',
    summary: 'One hang, as this viewer may see it.',
    airport: true,
    output: hangSchema,
  },
  changeHang: {
    ...oneHang,
    method: 'PATCH',
    path: '/hangs/:id',
    summary:
      'The host changes the title, area or note and, until the start, the size or the start itself. Seats are kept.',
    body: hangChangeInput,
    rate: 'hangEdits',
    output: hangSchema,
    errors: ['not_host', 'below_headcount', 'started', 'ended', 'cancelled'],
  },
  joinHang: {
    ...oneHang,
    method: 'POST',
    path: '/hangs/:id/join',
    summary: 'Take a seat. Succeeds too when you already have one.',
    airport: true,
    output: hangSchema,
    errors: [...refusals, 'too_often'],
  },
  leaveHang: {
    ...oneHang,
    method: 'POST',
    path: '/hangs/:id/leave',
    summary: 'Give up your seat. Succeeds too when you have none.',
    output: done,
    errors: ['host_cannot_leave', 'ended', 'cancelled'],
  },
  cancelHang: {
    ...oneHang,
    method: 'POST',
    path: '/hangs/:id/cancel',
    summary: 'The host cancels, and every guest gets a notice.',
    output: hangSchema,
    errors: ['not_host', 'ended'],
  },
  removeGuest: {
    method: 'DELETE',
    path: '/hangs/:id/members/:userId',
    summary: 'The host removes a guest, who can’t rejoin.',
    access: 'member',
    params: idParams.extend({ userId: id }),
    output: hangSchema,
    errors: ['not_host', 'host_cannot_leave', 'ended', 'cancelled'],
  },
  waitForSpot: {
    ...oneHang,
    method: 'PUT',
    path: '/hangs/:id/waiting',
    summary: 'Ask for a notice when a spot opens. Nobody is joined automatically.',
    airport: true,
    rate: 'hangEdits',
    output: hangSchema,
    errors: [...refusals.filter((refusal) => refusal !== 'full'), 'not_full'],
  },
  stopWaiting: {
    ...oneHang,
    method: 'DELETE',
    path: '/hangs/:id/waiting',
    summary: 'Stop waiting for a spot.',
    output: done,
  },
  listMyHangs: {
    method: 'GET',
    path: '/me/hangs',
    summary:
      'Hangs that you host or joined: `upcoming` (soonest first, started ones included), `past` (latest first), or all of them, latest first. `waiting` gives those in which you wait for a spot instead, soonest first.',
    access: 'member',
    airport: true,
    query: keysetQuery.extend({ when: z.enum(['upcoming', 'past', 'waiting']).optional() }),
    output: pageOf(myHangSchema),
  },
} as const satisfies Record<string, Route>;
