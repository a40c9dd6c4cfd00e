import { z } from 'zod';
import { pageOf } from './fields';
import { airportClockSchema, hangCardSchema } from './hangs';
import { personSchema } from './profile';
import { keysetQuery, type Route } from './route';

export type AirportClock = z.output<typeof airportClockSchema>;

const homeSchema = z.object({
  airport: z.object({
    iata: z.string(),
    name: z.string(),
    city: z.string(),
    clock: airportClockSchema,
  }),
  crewCount: z.number(),
  /** By first name, since any other order could tell who arrived when. */
  crew: z.array(personSchema),
  crewCursor: z.string().nullable(),
  /** Soonest first, full ones last. */
  hangs: z.array(hangCardSchema),
  hangsCursor: z.string().nullable(),
  /** How many live hangs the viewer hosts, at any airport. */
  hostingCount: z.number(),
});
export type Home = z.output<typeof homeSchema>;

const atAirport = {
  method: 'GET',
  access: 'member',
  airport: true,
  errors: ['not_at_airport', 'too_often'],
} as const;

export const homeRoutes = {
  getHome: {
    ...atAirport,
    path: '/home',
    summary: 'Your airport with the first page of its visible crew and of its live hangs.',
    output: homeSchema,
  },
  listCrew: {
    ...atAirport,
    path: '/home/crew',
    summary: 'More crew, from `crewCursor`. A change of name can repeat someone.',
    query: keysetQuery,
    output: pageOf(personSchema),
  },
  listAirportHangs: {
    ...atAirport,
    path: '/home/hangs',
    summary: 'More hangs, from `hangsCursor`. One that has filled or moved can be repeated.',
    query: keysetQuery,
    output: pageOf(hangCardSchema),
  },
} as const satisfies Record<string, Route>;
