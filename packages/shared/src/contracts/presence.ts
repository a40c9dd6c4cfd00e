import { z } from 'zod';
import { meSchema } from './account';
import { airportCode, done } from './fields';
import type { Route } from './route';
import { visibilitySchema } from './visibility';

export type Visibility = z.output<typeof visibilitySchema>;

/** The `presenceRevision` that the caller last saw. */
const ifRevision = z.int().optional();

export const presenceRoutes = {
  setVisibility: {
    method: 'PUT',
    path: '/me/visibility',
    summary:
      'Show or hide yourself. The first choice also sets the default. Turning the default on shows you, and turning it off away from an airport hides you. With `airportIata`, going visible reports presence too. With an `ifRevision` that is no longer the account’s `presenceRevision`, going visible changes nothing.',
    access: 'active',
    body: z.object({
      visible: z.boolean().optional(),
      visibleByDefault: z.boolean().optional(),
      airportIata: airportCode.optional(),
      ifRevision,
    }),
    output: meSchema,
    errors: ['too_often'],
  },
  reportPresence: {
    method: 'PUT',
    path: '/presence',
    summary:
      'Say which airport the device is in. Nothing is stored for an invisible member, or with an `ifRevision` that is no longer the account’s `presenceRevision`. `visible` turns false at a new airport when the default is invisible.',
    access: 'member',
    body: z.object({ airportIata: airportCode, ifRevision }),
    output: visibilitySchema,
    errors: ['too_often'],
  },
  clearPresence: {
    method: 'DELETE',
    path: '/presence',
    summary: 'The device has left the airport. This ends visibility when the default is invisible.',
    access: 'active',
    output: done.extend(visibilitySchema.shape),
  },
} as const satisfies Record<string, Route>;
