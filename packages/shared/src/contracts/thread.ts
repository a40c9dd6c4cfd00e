import { z } from 'zod';
import { idParams, instant, pageOf, pageQuery, position } from './fields';
import { authorSchema } from './profile';
import type { Route } from './route';

export const messageKinds = [
  'text',
  'resized',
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
  /** For `resized`, the new size; empty for the other lines that aren't `text`. */
  body: z.string(),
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
} as const satisfies Record<string, Route>;
