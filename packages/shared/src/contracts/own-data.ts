import { z } from 'zod';
import { done, instant, problem } from './fields';
import type { Route } from './route';
import { ownSubmissionSchema } from './verification';

export const deletionInput = z.object({
  confirm: z
    .string(problem('confirm_delete'))
    .trim()
    .toUpperCase()
    .pipe(z.literal('DELETE', problem('confirm_delete'))),
});

/** Open-ended, so that a new column is part of it without being named here. */
const storedRow = z.record(z.string(), z.unknown());
const storedRows = z.array(storedRow);

const dataExportSchema = z.object({
  exportedAt: instant,
  account: storedRow,
  sessions: storedRows,
  presence: storedRows,
  verifications: z.array(ownSubmissionSchema),
  purchases: storedRows,
  hostedHangs: storedRows,
  seats: storedRows,
  leftHangs: storedRows,
  messages: storedRows,
  posts: storedRows,
  comments: storedRows,
  shownWritings: storedRows,
  notices: storedRows,
  blocks: storedRows,
  reports: storedRows,
  staffActions: storedRows,
});

export const ownDataRoutes = {
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary:
      'What is stored about you. Others’ words and names, their reports and blocks of you, staff’s notes and the badge photos themselves are left out.',
    access: 'account',
    rate: 'exports',
    output: dataExportSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary:
      'Delete the account. Posts, comments and messages stay, with no author. A suspension, open reports and others’ blocks stay with the mailbox or number.',
    access: 'account',
    body: deletionInput,
    output: done,
  },
} as const satisfies Record<string, Route>;
