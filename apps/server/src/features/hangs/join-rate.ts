/** Counted from the threads' own lines, so it costs a join no write, and a refusal or repeat is free. */
import { limits } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';

const { count, perMs } = limits.rate.joins;
const periodStart = sql`(${sql.placeholder('now')}::timestamptz - ${perMs} * interval '1 millisecond')`;

/** For a `users` row, in a prepared statement that is given `now`. Null when they may join. */
export const secondsUntilNextJoin = sql<number | null>`(
  select ceil(extract(epoch from line.sent_at - ${periodStart}))::int from hang_messages line
  where line.user_id = users.id and line.kind = 'joined' and line.sent_at > ${periodStart}
  order by line.sent_at desc offset ${count - 1} limit 1)`;
