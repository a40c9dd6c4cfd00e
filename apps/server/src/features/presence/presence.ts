import { eq, lte, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import type { Account } from '../accounts/rows';
import type { Context } from '../context';
import { transact, type Work } from '../transaction';
import { lapsedBefore, liveAirportOf, type StoredPresence } from './views';

// Each change here is made under the account's lock.

const userId = sql.placeholder('userId');
const ownRow = eq(presence.userId, userId);
const selectRow = prepare('presence', (db) => db.select().from(presence).where(ownRow));
const deleteRow = prepare('delete_presence', (db) => db.delete(presence).where(ownRow).returning());
const storeRow = prepare('store_presence', (db) => {
  const stay = {
    airportIata: sql`${sql.placeholder('airportIata')}`,
    enteredAt: sql`${sql.placeholder('enteredAt')}`,
    lastSeenAt: sql`${sql.placeholder('lastSeenAt')}`,
  };
  return db
    .insert(presence)
    .values({ userId, ...stay })
    .onConflictDoUpdate({ target: presence.userId, set: stay });
});
const updateChoice = prepare('store_visibility', (db) =>
  db
    .update(users)
    .set({
      visible: sql`${sql.placeholder('visible')}`,
      visibleByDefault: sql`${sql.placeholder('visibleByDefault')}`,
      presenceRevision: sql`${users.presenceRevision} + 1`,
    })
    .where(eq(users.id, userId)),
);

export const findPresence = async ({ tx }: Work, userId: string): Promise<StoredPresence | null> =>
  (await selectRow(tx, { userId }))[0] ?? null;

export async function unlist(work: Work, userId: string): Promise<void> {
  const [row] = await deleteRow(work.tx, { userId });
  if (row) work.emit({ type: 'presence', airportIata: row.airportIata, userId });
}

/** Renews the stay in `stored` if it is live at this airport, and otherwise begins one. */
export async function listAt(
  { tx, now, emit }: Work,
  { userId, airportIata }: Pick<StoredPresence, 'userId' | 'airportIata'>,
  stored: StoredPresence | null,
): Promise<StoredPresence> {
  const stay = liveAirportOf(stored, now) === airportIata ? stored : null;
  const row = { userId, airportIata, enteredAt: stay?.enteredAt ?? now, lastSeenAt: now };
  await storeRow(tx, row);
  if (stay) return row;
  if (stored) emit({ type: 'presence', airportIata: stored.airportIata, userId });
  emit({ type: 'presence', airportIata, userId });
  return row;
}

/** Stores the choice under a new revision, which outdates every request that is still on its way. */
export async function revise(
  work: Work,
  account: Account,
  choice: Partial<Pick<Account, 'visible' | 'visibleByDefault'>> = {},
): Promise<Account> {
  const revised = { ...account, ...choice, presenceRevision: account.presenceRevision + 1 };
  await updateChoice(work.tx, { ...revised, userId: account.id });
  work.emit({ type: 'visibility', userId: account.id });
  return revised;
}

export const isOutdated = (account: Account, ifRevision?: number): boolean =>
  ifRevision !== undefined && ifRevision !== account.presenceRevision;

/** With the default on invisible, a tap on Visible holds for one stay only. */
export async function leaveAirport(work: Work, account: Account): Promise<Account> {
  await unlist(work, account.id);
  return revise(work, account, { visible: account.visible && account.visibleByDefault === true });
}

/** Reads already ignore a lapsed row; this forgets it and tells the airport. */
export async function sweepPresence(context: Context): Promise<void> {
  const BATCH = 200;
  for (let swept = BATCH; swept === BATCH;) {
    swept = await transact(context, async (work) => {
      const lapsed = await work.tx
        .select({ account: users })
        .from(users)
        .innerJoin(presence, eq(presence.userId, users.id))
        .where(lte(presence.lastSeenAt, lapsedBefore(work.now)))
        .limit(BATCH)
        .for('no key update', { skipLocked: true });
      for (const { account } of lapsed) await leaveAirport(work, account);
      return lapsed.length;
    });
  }
}
