import { DAY_MS, limits } from '@crew-meetup/shared';
import { lte, sql } from 'drizzle-orm';
import { prepareSql } from '../../db/prepared';
import { shownWritings } from '../../db/schema';
import type { Context } from '../context';
import { later } from '../time';

interface Writing {
  id: string;
  author: { id: string } | null;
}

const storeUnlessKept = prepareSql(
  'store_shown_writings',
  sql`
    insert into shown_writings (user_id, writing_id, reportable_until)
    select ${sql.placeholder('userId')}, id, ${sql.placeholder('reportableUntil')}
    from unnest(${sql.placeholder('ids')}::uuid[]) id
    where not exists (select from shown_writings where user_id = ${sql.placeholder('userId')}
      and writing_id = id and reportable_until >= ${sql.placeholder('promised')})
    order by id
    on conflict (user_id, writing_id) do update set reportable_until = excluded.reportable_until`,
);

/** Never fails, so that members can still read while the database takes no writes. */
export async function recordShownWritings(
  { db, clock, log }: Context,
  userId: string,
  writings: Writing[],
): Promise<void> {
  const ids = writings.filter(({ author }) => author?.id !== userId).map(({ id }) => id);
  if (ids.length === 0) return;
  const promised = later(clock(), limits.reportableMs);
  // A day more, so that reading it again that day writes nothing.
  const reportableUntil = later(promised, DAY_MS);
  await storeUnlessKept(db, { userId, ids, promised, reportableUntil }).catch((err: unknown) =>
    log.warn({ err }, 'What a member was shown was not recorded'),
  );
}

export async function sweepShownWritings({ db, clock }: Context): Promise<void> {
  await db.delete(shownWritings).where(lte(shownWritings.reportableUntil, clock()));
}
