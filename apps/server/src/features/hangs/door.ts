/** Where seats are given out. Requests that arrive together share one transaction. */
import type { ErrorCode } from '@crew-meetup/shared';
import DataLoader from 'dataloader';
import { asc, eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { hangs, users } from '../../db/schema';
import { blockLists, blocksFrom } from '../../db/visibility';
import { lapseOf } from '../accounts/rows';
import { personOf, type Member } from '../accounts/viewer';
import type { Context } from '../context';
import { transact, type Work } from '../transaction';
import { announce, setStandings } from './changes';
import { hangColumns, isSeated, toRecord, withMember, type HangRecord } from './records';
import { outlookOf, type Outlook } from './views';

export interface Knock {
  viewer: Member;
  hangId: string;
  airportIata: string | null;
  wants: 'seated' | 'waiting';
  /** Runs under the locks, for someone who has no seat. */
  refusalOf(hang: HangRecord, outlook: Outlook): ErrorCode | null;
}

/** The hang as it is afterwards, unless the refusal has nothing to do with it. */
type Answer =
  { hang: HangRecord; refusal: ErrorCode | null } | { hang?: never; refusal: ErrorCode };

const listed = sql`any(${sql.placeholder('ids')})`;

// The members too, so that a suspension or a block can't pass a seat that is being taken.
const lockMembers = prepare('lock_members', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, listed))
    .orderBy(asc(users.id))
    .for('no key update'),
);
const lockHangs = prepare('lock_hangs', (db) =>
  db
    .select({ id: hangs.id })
    .from(hangs)
    .where(eq(hangs.id, listed))
    .orderBy(asc(hangs.id))
    .for('no key update'),
);
// Read after the locks. A statement that also locked would see the seats from before its wait.
const readMembers = prepare('members_at_door', (db) =>
  db
    .select({ id: users.id, status: users.status, suspendedAt: users.suspendedAt, ...blockLists })
    .from(users)
    .where(eq(users.id, listed)),
);
const readHangs = prepare('hangs_at_door', (db) =>
  db.select(hangColumns).from(hangs).where(eq(hangs.id, listed)),
);

async function answerInTurn(work: Work, knocks: readonly Knock[]): Promise<Answer[]> {
  const { tx, now } = work;
  const memberIds = { ids: knocks.map(({ viewer }) => viewer.id) };
  const hangIds = { ids: knocks.map(({ hangId }) => hangId) };
  await lockMembers(tx, memberIds);
  await lockHangs(tx, hangIds);
  const accounts = new Map((await readMembers(tx, memberIds)).map((row) => [row.id, row]));
  const records = new Map((await readHangs(tx, hangIds)).map((row) => [row.id, toRecord(row)]));
  // By hang and member, since a double tap puts both in one batch.
  const granted = new Map<string, Knock>();

  async function answer(knock: Knock): Promise<Answer> {
    const { viewer, hangId } = knock;
    const [account, before] = [accounts.get(viewer.id), records.get(hangId)];
    if (!account || !before) return { refusal: 'not_found' };
    const lapse = lapseOf(account);
    if (lapse) return { refusal: lapse };
    if (isSeated(before, viewer.id)) return { hang: before, refusal: null };

    const outlook = outlookOf({ ...viewer, blocks: blocksFrom(account) }, now, knock.airportIata);
    const refusal = knock.refusalOf(before, outlook);
    if (refusal) return { hang: before, refusal };
    const hang = await announce(work, before, withMember(before, personOf(viewer), knock.wants));
    records.set(hangId, hang);
    granted.set(`${hangId} ${viewer.id}`, knock);
    return { hang, refusal };
  }

  const answers = [];
  for (const knock of knocks) answers.push(await answer(knock));
  await setStandings(
    work,
    [...granted.values()].map(({ hangId, viewer, wants }) => [hangId, viewer.id, wants]),
  );
  return answers;
}

const doors = new WeakMap<Context, DataLoader<Knock, Answer>>();

export function knock(context: Context, request: Knock): Promise<Answer> {
  const door =
    doors.get(context) ??
    new DataLoader<Knock, Answer>(
      (knocks) => transact(context, (work) => answerInTurn(work, knocks)),
      {
        cache: false,
        maxBatchSize: 25,
        batchScheduleFn: setImmediate,
      },
    );
  doors.set(context, door);
  return door.load(request);
}
