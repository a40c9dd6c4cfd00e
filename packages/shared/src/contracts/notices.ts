import { z } from 'zod';
import { done, id, instant, pageOf, pageQuery } from './fields';
import type { Route } from './route';

/** Each kind of notice, and the switch in Settings that governs its banner. */
export const noticeTopics = {
  verification_approved: 'review',
  verification_rejected: 'review',
  verification_expired: 'review',
  hang_cancelled: 'hangs',
  hang_removed: 'hangs',
  hang_changed: 'hangs',
  spot_open: 'spots',
} as const;
export type NoticeKind = keyof typeof noticeTopics;

export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(noticeTopics) as NoticeKind[]),
  hangId: z.string().nullable(),
  hangTitle: z.string().nullable(),
  /** Why a verification was rejected. */
  reason: z.string().nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notice = z.output<typeof noticeSchema>;

export const noticeSwitchesSchema = z.object({
  review: z.boolean(),
  hangs: z.boolean(),
  spots: z.boolean(),
});
export type NoticeSwitches = z.output<typeof noticeSwitchesSchema>;

export const noticeRoutes = {
  listNotices: {
    method: 'GET',
    path: '/me/notices',
    summary: 'Stored notices, newest first. They are kept whatever the switches say.',
    access: 'active',
    query: pageQuery,
    output: pageOf(noticeSchema),
  },
  readNotices: {
    method: 'POST',
    path: '/me/notices/read',
    summary: 'Mark notices as delivered, so that they are not raised again.',
    access: 'active',
    body: z.object({ ids: z.array(id).max(100) }),
    output: done,
  },
} as const satisfies Record<string, Route>;
