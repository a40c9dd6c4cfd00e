import { sql } from 'drizzle-orm';
import { Failure } from '../../failure';
import { DONE, type Handler } from '../handler';

export const getHealth: Handler<'getHealth'> = async ({ db }) => {
  await db.execute(sql`select 1`).catch(() => {
    throw new Failure('busy', { message: 'The database isn’t answering.' });
  });
  return DONE;
};
