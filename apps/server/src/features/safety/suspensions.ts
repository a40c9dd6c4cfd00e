import { and, inArray, isNotNull, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Suspension } from '@crew-meetup/shared';
import type { Db } from '../../db/database';
import { formerAccounts, users } from '../../db/schema';
import { found } from '../../failure';
import { updateAccount, type Account } from '../accounts/rows';
import { DONE, type Handler } from '../handler';
import { bySortKey, keyset, PAGE_AND_ONE, toPage } from '../paging';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { withdrawMember } from '../withdrawal/withdraw-member';
import { assertNotOwn, lockMailbox, type Mailbox } from './mailboxes';

type SuspensionColumns = Pick<Account, 'suspendedAt' | 'suspensionReason'>;

export const suspensionOf = ({ accounts, former }: Mailbox): SuspensionColumns | undefined =>
  [...accounts, ...former].find(({ suspendedAt }) => suspendedAt);

/** Returns whether that changed anything. */
async function setSuspension(
  work: Work,
  { ids, accounts, former }: Mailbox,
  wanted: SuspensionColumns,
): Promise<boolean> {
  const differs = ({ suspendedAt, suspensionReason }: SuspensionColumns): boolean =>
    !suspendedAt !== !wanted.suspendedAt || suspensionReason !== wanted.suspensionReason;
  if (![...accounts, ...former].some(differs)) return false;
  for (const account of accounts.filter(differs)) {
    if (wanted.suspendedAt) await withdrawMember(work, account);
    await updateAccount(work, account.id, wanted);
  }
  await work.tx.update(formerAccounts).set(wanted).where(inArray(formerAccounts.id, ids));
  work.emit({ type: 'queue' });
  return true;
}

/** A suspension that is already there keeps its time, and its reason unless there is a new one. */
export function suspend(work: Work, mailbox: Mailbox, reason?: string): Promise<boolean> {
  const current = suspensionOf(mailbox);
  return setSuspension(work, mailbox, {
    suspendedAt: current?.suspendedAt ?? work.now,
    suspensionReason: reason ?? current?.suspensionReason ?? null,
  });
}

export const suspendMember: Handler<'suspendMember'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const mailbox = await lockMailbox(work, params.userId);
    found(mailbox.ids[0]);
    assertNotOwn(mailbox.ids, viewer.id);
    if (await suspend(work, mailbox, body.reason)) {
      await logStaffAction(work, {
        staffId: viewer.id,
        action: 'suspended',
        memberId: params.userId,
      });
    }
    return DONE;
  });

export const liftSuspension: Handler<'liftSuspension'> = (context, { viewer, params }) =>
  transact(context, async (work) => {
    const mailbox = await lockMailbox(work, params.userId);
    if (await setSuspension(work, mailbox, { suspendedAt: null, suspensionReason: null })) {
      await logStaffAction(work, { staffId: viewer.id, action: 'lifted', memberId: params.userId });
    }
    return DONE;
  });

/** A deleted account is listed only until its mailbox has a new one. */
export async function selectSuspensions(
  db: Db,
  { ids, cursor }: { ids?: string[]; cursor?: string },
): Promise<(Suspension & { sortKey: string })[]> {
  const newestFirst = ({ suspendedAt, id }: Record<'suspendedAt' | 'id', SQLWrapper>) =>
    keyset([suspendedAt, 'desc', 'time'], [id, 'asc', 'id']);
  // A page from each table, by its index. Ordering their union alone would read every row.
  function pageFrom(table: typeof users | typeof formerAccounts, name: SQL, where?: SQL) {
    const order = newestFirst(table);
    return db
      .select({
        id: table.id,
        suspendedAt: table.suspendedAt,
        reason: table.suspensionReason,
        displayName: sql<string | null>`${name}`.as('display_name'),
        deleted: sql<boolean>`${table === formerAccounts}::boolean`.as('deleted'),
      })
      .from(table)
      .where(
        and(
          isNotNull(table.suspendedAt),
          where,
          ids && inArray(table.id, ids),
          order.after(cursor),
        ),
      )
      .orderBy(...order.orderBy)
      .limit(PAGE_AND_ONE);
  }
  const suspended = pageFrom(users, sql`${users.profile} ->> 'displayName'`)
    .unionAll(pageFrom(formerAccounts, sql`null`, isNull(formerAccounts.successorId)))
    .as('suspended');
  const { id, suspendedAt, reason, displayName, deleted } = suspended;
  const order = newestFirst(suspended);
  const rows = await db
    .select({ id, suspendedAt, reason, displayName, deleted, sortKey: order.sortKey })
    .from(suspended)
    .orderBy(...order.orderBy)
    .limit(PAGE_AND_ONE);
  return rows.map((row) => ({ ...row, suspendedAt: found(row.suspendedAt).toISOString() }));
}

export const listSuspensions: Handler<'listSuspensions'> = async ({ db }, { query }) =>
  toPage(await selectSuspensions(db, query), bySortKey, (suspension) => suspension);
