import { asc, inArray, sql } from 'drizzle-orm';
import { isPhotoView, staffLog, users } from '../../db/schema';
import type { Handler } from '../handler';

export const listReviewers: Handler<'listReviewers'> = async ({ db }) => {
  const logged = db
    .selectDistinct({ id: staffLog.staffId })
    .from(staffLog)
    .where(sql`not (${isPhotoView})`);
  const items = await db
    .select({ id: users.id, name: users.identifier })
    .from(users)
    .where(inArray(users.id, logged))
    .orderBy(asc(users.identifier));
  return { items, nextCursor: null };
};
