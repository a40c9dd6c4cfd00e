import { limits, type Routes } from '@crew-meetup/shared';
import { eq, lte, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import { found } from '../../failure';
import { assertStillMember, lockAccount, updateAccount, type Account } from '../accounts/rows';
import { isMember } from '../viewer';
import type { Context } from '../context';
import { DONE, type Call, type Handler } from '../handler';
import { earlier } from '../time';
import { transact, type Work } from '../transaction';
import { claimAirport } from './whereabouts';

// Each change here runs under the account's lock, so a late heartbeat can't undo going invisible.

type Row = typeof presence.$inferSelect;

const ownRow = eq(presence.userId, sql.placeholder('userId'));
const selectRow = prepare('presence', (db) => db.select().from(presence).where(ownRow));
const removeRow = prepare('delete_presence', (db) => db.delete(presence).where(ownRow).returning());

const findRow = async ({ tx }: Work, userId: string): Promise<Row | undefined> =>
  (await selectRow(tx, { userId }))[0];

const lapsedBefore = (now: Date): Date => earlier(now, limits.presence.lifetimeMs);

async function deleteRow(work: Work, userId: string): Promise<void> {
  const [row] = await removeRow(work.tx, { userId });
  if (row) work.emit({ type: 'presence', airportIata: row.airportIata, userId });
}

async function writeRow(work: Work, userId: string, airportIata: string, row?: Row): Promise<void> {
  const { tx, now } = work;
  if (row?.airportIata === airportIata && row.lastSeenAt > lapsedBefore(now)) {
    await tx.update(presence).set({ lastSeenAt: now }).where(eq(presence.userId, userId));
    return;
  }
  if (row) await deleteRow(work, userId);
  await tx.insert(presence).values({ userId, airportIata, enteredAt: now, lastSeenAt: now });
  work.emit({ type: 'presence', airportIata, userId });
}

/** For when the way that others see a member has changed. */
export async function announcePresence(work: Work, userId: string): Promise<void> {
  const row = await findRow(work, userId);
  if (row) work.emit({ type: 'presence', airportIata: row.airportIata, userId });
}

/** With the default on invisible, a tap on Visible holds for one stay only. */
export async function leaveAirport(work: Work, account: Account): Promise<void> {
  await deleteRow(work, account.id);
  if (account.visible && !account.visibleByDefault) {
    await updateAccount(work, account.id, { visible: false });
  }
}

export const reportPresence: Handler<'reportPresence'> = async (context, { viewer, body }) => {
  const airportIata = await claimAirport(context, viewer.id, body.airportIata);
  if (!viewer.visible) return { visible: false };
  return transact(context, async (work) => {
    const account = await lockAccount(work, viewer.id);
    assertStillMember(account);
    if (!account.visible) return { visible: false };
    const row = await findRow(work, account.id);
    const stayIsOver =
      row && (row.airportIata !== airportIata || row.lastSeenAt <= lapsedBefore(work.now));
    if (stayIsOver && !account.visibleByDefault) {
      await leaveAirport(work, account);
      return { visible: false };
    }
    await writeRow(work, account.id, airportIata, row);
    return { visible: true };
  });
};

export const clearPresence: Handler<'clearPresence'> = (context, { viewer }) =>
  transact(context, async (work) => {
    await leaveAirport(work, await lockAccount(work, viewer.id));
    return DONE;
  });

/** It takes the account's lock too. The first choice of `visible` also sets the default. */
const storeChoice = prepare('store_visibility', (db) => {
  const [visible, byDefault] = [sql.placeholder('visible'), sql.placeholder('visibleByDefault')];
  return db
    .update(users)
    .set({
      visible: sql`coalesce(${visible}, ${users.visible})`,
      visibleByDefault: sql`coalesce(${byDefault}, ${users.visibleByDefault}, ${visible})`,
    })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ id: users.id, status: users.status, suspendedAt: users.suspendedAt });
});

export async function storeVisibility(
  context: Context,
  { viewer, body }: Call<Routes['setVisibility']>,
): Promise<void> {
  const showAt =
    body.visible && body.airportIata && isMember(viewer)
      ? await claimAirport(context, viewer.id, body.airportIata)
      : null;
  await transact(context, async (work) => {
    const { visible = null, visibleByDefault = null } = body;
    const account = found(
      (await storeChoice(work.tx, { userId: viewer.id, visible, visibleByDefault }))[0],
    );
    work.emit({ type: 'account', userId: account.id });
    if (body.visible === false) await deleteRow(work, account.id);
    if (showAt) {
      assertStillMember(account);
      await writeRow(work, account.id, showAt, await findRow(work, account.id));
    }
  });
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
