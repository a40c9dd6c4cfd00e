import { z } from 'zod';
import { done, id, instant, pageOf, pageQuery } from './fields';
import { hangMoveSchema } from './hangs';
import { authorSchema } from './profile';
import type { Route } from './route';

export const noticeSwitchesSchema = z.object({
  review: z.boolean(),
  hangs: z.boolean(),
  guests: z.boolean(),
  spots: z.boolean(),
  messages: z.boolean(),
  /** Off stops every email and text but the sign-in code. */
  outsideApp: z.boolean(),
});
export type NoticeSwitches = z.output<typeof noticeSwitchesSchema>;

export const defaultNoticeSwitches: NoticeSwitches = {
  review: true,
  hangs: true,
  guests: true,
  spots: true,
  messages: true,
  outsideApp: true,
};

/** Each kind of notice, and the switch in Settings that governs its banner and its email. */
export const noticeTopics = {
  verification_approved: 'review',
  verification_rejected: 'review',
  verification_expired: 'review',
  verification_revoked: 'review',
  badge_expiring: 'review',
  badge_expired: 'review',
  report_reviewed: 'review',
  hang_cancelled: 'hangs',
  hang_hidden: 'hangs',
  hang_removed: 'hangs',
  hang_moved: 'hangs',
  hang_changed: 'hangs',
  guest_joined: 'guests',
  guest_left: 'guests',
  messages_unread: 'messages',
  spot_open: 'spots',
} as const;
export type NoticeKind = keyof typeof noticeTopics;

export const noticeSchema = z.object({
  id: z.string(),
  /** Unread messages are a notice by email alone. The app has each hang's `unread`. */
  kind: z.enum(Object.keys(noticeTopics) as NoticeKind[]).exclude(['messages_unread']),
  hangId: z.string().nullable(),
  hangTitle: z.string().nullable(),
  /** Staff have hidden the hang, so it can't be opened. */
  hangHidden: z.boolean(),
  /** For `spot_open`: where the member has to be to take it, and by when. */
  spot: z.object({ airportIata: z.string(), closesAt: instant }).nullable(),
  /** For `hang_moved`: from the start that the member last knew to the present one. */
  move: hangMoveSchema.nullable(),
  /** For `hang_changed`, when it is the area that changed. */
  areaText: z.string().nullable(),
  /** Who joined or left, unless the member may no longer see them. */
  guest: authorSchema,
  /** Why a verification was rejected. */
  reason: z.string().nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
  /** It changes the member's plans, so it stays on Home until they dismiss it. */
  pinned: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;

const someNotices = {
  method: 'POST',
  access: 'active',
  body: z.object({ ids: z.array(id).max(100) }),
  output: done,
} as const;

export const noticeRoutes = {
  listNotices: {
    method: 'GET',
    path: '/me/notices',
    summary:
      'Notices that are still true, newest first, whatever the switches say. `only=current` gives those that are unread or pinned.',
    access: 'active',
    airport: true,
    query: pageQuery.extend({ only: z.enum(['current']).optional() }),
    output: pageOf(noticeSchema).extend({ unread: z.number() }),
  },
  readNotices: {
    ...someNotices,
    path: '/me/notices/read',
    summary: 'Mark notices as seen, so that they are not counted, emailed or texted.',
  },
  dismissNotices: {
    ...someNotices,
    path: '/me/notices/dismiss',
    summary: 'Unpin notices, and mark them as seen. They stay in the list.',
  },
} as const satisfies Record<string, Route>;
