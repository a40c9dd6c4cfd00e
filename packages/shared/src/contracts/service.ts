import { z } from 'zod';
import { done } from './fields';
import type { Route } from './route';

export const serviceRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Succeeds once the database answers.',
    access: 'public',
    output: done,
    errors: ['busy'],
  },
  getService: {
    method: 'GET',
    path: '/service',
    summary:
      'Which ways of signing in are set up, where to write for help, and the oldest app served.',
    access: 'public',
    output: z.object({
      email: z.boolean(),
      phone: z.boolean(),
      supportEmail: z.string().nullable(),
      oldestApp: z.string().nullable(),
    }),
  },
} as const satisfies Record<string, Route>;
