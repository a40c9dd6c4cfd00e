import { asc, sql } from 'drizzle-orm';
import { isPhotoView, users } from '../../db/schema';
import type { Handler } from '../handler';

/** It steps through the index from one id to the next, where `distinct` would read every entry. */
const loggedStaffIds = sql`
  with recursive logged (id) as (
    (select staff_id from staff_log where not (${isPhotoView}) order by staff_id limit 1)
    union all
    select (
      select staff_id from staff_log
      where not (${isPhotoView}) and staff_id > logged.id order by staff_id limit 1)
    from logged where logged.id is not null)
  select id from logged`;

export const listReviewers: Handler<'listReviewers'> = async ({ db }) => {
  const items = await db
    .select({ id: users.id, name: users.identifier })
    .from(users)
    .where(sql`${users.id} in (${loggedStaffIds})`)
    .orderBy(asc(users.identifier));
  return { items, nextCursor: null };
};
