import { z } from 'zod';
import { done, id, idParams, instant, pageOf, pageQuery, paragraphs, problem } from './fields';
import { authorSchema, personSchema } from './profile';
import { keysetQuery, type Route } from './route';

export const reportTargets = ['user', 'hang', 'message', 'post', 'comment'] as const;
export const reportReasons = ['harassment', 'fake', 'unsafe', 'spam', 'other'] as const;
export type ReportTarget = (typeof reportTargets)[number];
export type ReportReason = (typeof reportReasons)[number];

/** Enough to recognise a hang by. Never its area or note. */
const hangHeadingSchema = z.object({
  title: z.string(),
  airportIata: z.string(),
  startAt: instant,
  utcOffsetMinutes: z.number(),
});
export type HangHeading = z.output<typeof hangHeadingSchema>;

export const reportInput = z.object({
  targetType: z.enum(reportTargets),
  targetId: id,
  reason: z.enum(reportReasons, problem('report_reason_required')),
  note: paragraphs('note').optional(),
});

const shownHangSchema = hangHeadingSchema.extend({
  id: z.string(),
  /** It is no longer among your hangs. Nothing says why. */
  parted: z.boolean(),
});
export type ShownHang = z.output<typeof shownHangSchema>;

const shownHangDetailSchema = hangHeadingSchema.extend({
  id: z.string(),
  /** By first name, each as you last saw them. */
  people: z.array(personSchema),
  /** Others' messages, oldest first. */
  messages: z.array(
    z.object({ id: z.string(), body: z.string(), author: authorSchema, sentAt: instant }),
  ),
});
export type ShownHangDetail = z.output<typeof shownHangDetailSchema>;

const shownWritingSchema = z.object({
  id: z.string(),
  targetType: z.enum(['post', 'comment']),
  /** Null for a comment. */
  title: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
});
export type ShownWriting = z.output<typeof shownWritingSchema>;

/** As they were at the block. Of a deleted account only the id is left, with an empty first name. */
const personAtBlockSchema = personSchema.partial({
  airlineCode: true,
  role: true,
  homeBaseIata: true,
});
export type PersonAtBlock = z.output<typeof personAtBlockSchema>;

const sharedContextQuery = z.object({
  via: z.enum(['airport', 'hang', 'post', 'comment']),
  /** The hang's, post's or comment's id. */
  viaId: id.optional(),
});
export type SharedContext = z.output<typeof sharedContextQuery>;

export const userParams = z.object({ userId: id });

export const safetyRoutes = {
  getPerson: {
    method: 'GET',
    path: '/people/:id',
    summary: 'A mini profile, only through a context that you share with that person now.',
    access: 'member',
    params: idParams,
    query: sharedContextQuery,
    airport: true,
    output: personSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary:
      'The people you blocked, as they were then, latest first. A deleted account has an empty first name.',
    access: 'active',
    query: pageQuery,
    output: pageOf(personAtBlockSchema),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block someone. Neither of you sees the other, and they are not told.',
    access: 'member',
    params: userParams,
    rate: 'blocks',
    output: done,
    errors: ['own_account', 'block_limit'],
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock someone.',
    access: 'active',
    params: userParams,
    output: done,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person or something they wrote. A block either way doesn’t prevent it.',
    access: 'member',
    body: reportInput,
    creates: true,
    rate: 'reports',
    output: z.object({ id: z.string() }),
  },
  listShownHangs: {
    method: 'GET',
    path: '/me/shown-hangs',
    summary:
      'The hangs that you have been in, until 30 days after each ends, whoever has since blocked, left, removed or cancelled.',
    access: 'member',
    query: keysetQuery,
    output: pageOf(shownHangSchema),
  },
  getShownHang: {
    method: 'GET',
    path: '/me/shown-hangs/:id',
    summary: 'The people and messages that you were shown in such a hang, to report or block.',
    access: 'member',
    params: idParams,
    output: shownHangDetailSchema,
  },
  listShownWritings: {
    method: 'GET',
    path: '/me/shown-writings',
    summary:
      'Others’ posts and comments that you were shown in the last 30 days, to report. Newest first.',
    access: 'member',
    query: keysetQuery,
    output: pageOf(shownWritingSchema),
  },
} as const satisfies Record<string, Route>;
