import type { HangStart, NoticeKind } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { author, owner } from './accounts';
import { flag, instant, sequence } from './columns';
import { hangReference } from './hangs';

/** Also the outbox for emails and texts. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: owner(),
    kind: text().$type<NoticeKind>().notNull(),
    hangId: hangReference(),
    verificationId: uuid(),
    createdAt: instant().notNull(),
    readAt: instant(),
    dismissed: flag(),
    /** Who joined or left. */
    guestId: author(),
    /** As it was, for someone who may no longer follow the hang. */
    hangTitle: text(),
    movedFrom: jsonb().$type<HangStart>(),
    areaChanged: flag(),
    /** When to try sending it next. Null once there is nothing to send. */
    sendAt: instant(),
    sendAttempts: integer().notNull().default(0),
  },
  (t) => [
    index().on(t.userId, t.seq),
    index().on(t.createdAt),
    index()
      .on(t.guestId)
      .where(sql`guest_id is not null`),
    index()
      .on(t.sendAt)
      .where(sql`send_at is not null`),
    uniqueIndex('notices_one_per_unread_thread')
      .on(t.hangId, t.userId)
      .where(sql`kind = 'messages_unread'`),
  ],
);

/** When each member of staff may next be emailed about a topic. */
export const staffEmails = pgTable('staff_emails', {
  /** A keyed hash of the topic and the address. */
  key: text().primaryKey(),
  nextAt: instant().notNull(),
});
