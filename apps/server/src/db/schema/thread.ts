import type { HangMove, MessageKind } from '@crew-meetup/shared';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { author } from './accounts';
import { flag, instant } from './columns';
import { hangReference } from './hangs';

export const hangMessages = pgTable(
  'hang_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    hangId: hangReference().notNull(),
    seq: integer().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    userId: author(),
    body: text().notNull(),
    hidden: flag(),
    sentAt: instant().notNull(),
    move: jsonb().$type<HangMove>(),
  },
  (t) => [uniqueIndex().on(t.hangId, t.seq), index().on(t.userId)],
);
