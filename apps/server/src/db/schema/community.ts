import type { PostType } from '@crew-meetup/shared';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { author } from './accounts';
import { flag, instant, sequence } from './columns';

const writing = () => ({
  id: uuid().primaryKey().defaultRandom(),
  seq: sequence(),
  authorId: author(),
  body: text().notNull(),
  hidden: flag(),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...writing(),
    baseIata: text().notNull(),
    type: text().$type<PostType>().notNull(),
    title: text().notNull(),
  },
  (t) => [
    index().on(t.baseIata, t.seq),
    index().on(t.baseIata, t.type, t.seq),
    index().on(t.authorId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...writing(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
  },
  (t) => [index().on(t.postId, t.seq), index().on(t.authorId)],
);
