import { z } from 'zod';
import { done, problem } from './fields';
import type { Route } from './route';

export const deletionInput = z.object({
  confirm: z
    .string(problem('confirm_delete'))
    .trim()
    .toUpperCase()
    .pipe(z.literal('DELETE', problem('confirm_delete'))),
});

export const ownDataRoutes = {
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. Posts, comments and messages stay, with no author.',
    access: 'account',
    body: deletionInput,
    output: done,
  },
} as const satisfies Record<string, Route>;
