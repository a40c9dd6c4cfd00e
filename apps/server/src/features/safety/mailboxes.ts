/**
 * Accounts whose codes reach one inbox or number belong to one person, so suspensions, blocks and
 * reports apply to them all. The database's `mailbox_of` says which those are.
 */
import { asc, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Db } from '../../db/database';
import { rowsOf } from '../../db/rows';
import { formerAccounts, users } from '../../db/schema';
import { Failure } from '../../failure';
import type { Account } from '../accounts/rows';
import type { Work } from '../transaction';

export interface Mailbox {
  /** Of the accounts and the former accounts. None if nothing is kept of the one asked for. */
  ids: string[];
  accounts: Account[];
  former: (typeof formerAccounts.$inferSelect)[];
}

export const mailboxOf = (identifier: SQLWrapper | string): SQL<string> =>
  sql`mailbox_of(${identifier})`;

/** `id` is an account's or a former account's, and so are the answers. */
export async function idsSharingMailbox(db: Db, id: string): Promise<string[]> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`with asked as (select successor_id, mailbox_hash from former_accounts where id = ${id}),
      live as (
        select id from users where mailbox_of(identifier) = (
          select mailbox_of(identifier) from users
          where id = coalesce((select successor_id from asked), ${id})))
      select id from live
      union select id from former_accounts where successor_id in (select id from live)
      union select id from former_accounts where mailbox_hash = (select mailbox_hash from asked)
      order by id`,
  );
  return rows.map((row) => row.id);
}

export async function lockMailbox(work: Work, id: string): Promise<Mailbox> {
  const { tx } = work;
  const ids = await idsSharingMailbox(tx, id);
  const accounts = await tx
    .select()
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(asc(users.id))
    .for('no key update');
  const former = await tx
    .select()
    .from(formerAccounts)
    .where(inArray(formerAccounts.id, ids))
    .orderBy(asc(formerAccounts.id))
    .for('update');
  // An account may have been made while this waited for a lock.
  const isWhole = isEqual(ids, await idsSharingMailbox(tx, id));
  return isWhole ? { ids, accounts, former } : lockMailbox(work, id);
}

/** Staff never judge themselves, under any spelling of their address. */
export function assertNotOwn(mailboxIds: string[], staffId: string): void {
  if (mailboxIds.includes(staffId)) throw new Failure('own_account');
}
