import type { NoticeKind } from '@crew-meetup/shared';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { instant, sequence } from './columns';
import { hangReference } from './hangs';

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
  },
  (t) => [index().on(t.userId, t.seq), index().on(t.createdAt)],
);
