import { z } from 'zod';
import { done, idParams, instant, pageOf, pageQuery, position } from './fields';
import { hangMoveSchema } from './hangs';
import { authorSchema } from './profile';
import type { Route } from './route';

export const messageKinds = [
  'text',
  'joined',
  'left',
  'moved',
  'resized',
  'title_changed',
  'area_changed',
  'note_changed',
  'cancelled',
] as const;
export type MessageKind = (typeof messageKinds)[number];

export const messageSchema = z.object({
  id: z.string(),
  hangId: z.string(),
  /** Rises within a hang. Hidden and blocked messages leave gaps. */
  seq: z.number(),
  kind: z.enum(messageKinds),
  /** The words, or the new size, title or area. Empty for other lines, and for an erased area. */
  body: z.string(),
  /** For `moved`. */
  move: hangMoveSchema.nullable(),
  /** Who wrote, joined or left. */
  userId: z.string().nullable(),
  author: authorSchema,
  sentAt: instant,
});
export type Message = z.output<typeof messageSchema>;

export const threadRoutes = {
  listMessages: {
    access: 'member',
    params: idParams,
    method: 'GET',
    path: '/hangs/:id/messages',
    summary:
      'For participants: the latest page in reading order, with `nextCursor` leading to older ones. With `after`, the messages that follow that `seq`, and `nextCursor` is the next `after`.',
    query: pageQuery.extend({ after: position.optional() }),
    output: pageOf(messageSchema),
  },
  setReadMark: {
    access: 'member',
    params: idParams,
    method: 'PUT',
    path: '/hangs/:id/read',
    summary: 'You have seen the thread up to this `seq`. The mark never moves back.',
    body: z.object({ seq: z.int().min(0) }),
    output: done,
  },
} as const satisfies Record<string, Route>;
