import { z } from 'zod';
import { airportCode, done } from './fields';
import type { Route } from './route';
import { meSchema } from './account';
import type { visibilitySchema } from './visibility';

export const presenceRoutes = {
  setVisibility: {
    method: 'PUT',
    path: '/me/visibility',
    summary:
      'Show or hide yourself. The first choice also sets the default. With `airportIata`, going visible reports presence too.',
    access: 'active',
    body: z.object({
      visible: z.boolean().optional(),
      visibleByDefault: z.boolean().optional(),
      airportIata: airportCode.optional(),
    }),
    output: meSchema,
    errors: ['too_often'],
  },
  reportPresence: {
    method: 'PUT',
    path: '/presence',
    summary:
      'Say which airport the device is in. Nothing is stored for an invisible member. `visible` turns false at a new airport when the default is invisible.',
    access: 'member',
    body: z.object({ airportIata: airportCode }),
    output: z.object({ visible: z.boolean() }),
    errors: ['too_often'],
  },
  clearPresence: {
    method: 'DELETE',
    path: '/presence',
    summary: 'The device has left the airport. This ends visibility when the default is invisible.',
    access: 'active',
    output: done,
  },
} as const satisfies Record<string, Route>;

export type Visibility = z.output<typeof visibilitySchema>;
