/** Emails or texts the notices that stayed unread. All of its state is in their rows. */
import { defaultNoticeSwitches, HOUR_MS, limits, noticeTopics } from '@crew-meetup/shared';
import { and, eq, inArray, isNotNull, lte, min, or, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import pLimit from 'p-limit';
import type { OutgoingMessage } from '../../adapters/senders';
import { prepare } from '../../db/prepared';
import { notices, users } from '../../db/schema';
import { Failure } from '../../failure';
import type { Context } from '../context';
import { earlier } from '../time';
import { outgoingMessage, outgoingWording } from './outgoing-message';
import { stillTrue, stillTrueValues } from './still-true';

/** Longer than a sender's time-out, so that no other process takes a row that is being sent. */
const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = HOUR_MS;
const MEMBERS_PER_PASS = 100;
const SENDS_AT_ONCE = 5;

const isDue = lte(notices.sendAt, sql.placeholder('now'));

const selectDueMembers = prepare('members_with_due_notices', (db) =>
  db
    .select({ userId: notices.userId })
    .from(notices)
    .where(isDue)
    .groupBy(notices.userId)
    .orderBy(min(notices.sendAt))
    .limit(MEMBERS_PER_PASS),
);

/**
 * A claim books the next attempt, so a failure and a crash are both retried, and a second process
 * finds nothing due. Notices still in their first wait come along, to share the one message.
 */
const claimNotices = prepare('claim_notices', (db) =>
  db
    .update(notices)
    .set({
      sendAttempts: sql`${notices.sendAttempts} + 1`,
      sendAt: sql`${sql.placeholder('now')}::timestamptz + interval '1 millisecond'
        * least(${FIRST_RETRY_MS} * power(2, ${notices.sendAttempts}), ${LONGEST_RETRY_MS})`,
    })
    .where(
      and(
        eq(notices.userId, sql.placeholder('userId')),
        isNotNull(notices.sendAt),
        or(isDue, eq(notices.sendAttempts, 0)),
      ),
    )
    .returning({
      id: notices.id,
      kind: notices.kind,
      areaChanged: notices.areaChanged,
      createdAt: notices.createdAt,
      // Nested once more, or Drizzle would drop the table names that the subqueries depend on.
      isTrue: sql<boolean>`${stillTrue}`,
    }),
);

type Claimed = Awaited<ReturnType<typeof claimNotices>>;

async function sendText(
  { rates, senders }: Context,
  member: { id: string; identifier: string },
  message: OutgoingMessage,
): Promise<void> {
  try {
    await rates.spend('noticeTexts', member.id);
    await senders.phone?.(member.identifier, message);
  } catch (error) {
    // Past a limit the notice stays in the app alone.
    if (error instanceof Failure) return;
    await rates.refund('noticeTexts', member.id);
    throw error;
  }
}

async function send(context: Context, userId: string, claimed: Claimed): Promise<void> {
  const [member] = await context.db.select().from(users).where(eq(users.id, userId));
  const switches = { ...defaultNoticeSwitches, ...member?.noticeSwitches };
  if (!member || member.suspendedAt || !switches.outsideApp) return;
  const hasEmail = member.identifier.includes('@');
  const tooOld = earlier(context.clock(), limits.noticeRetriedForMs);
  const news = claimed
    .filter(({ kind, createdAt }) => switches[noticeTopics[kind]] && createdAt > tooOld)
    .flatMap((notice) => outgoingWording(notice) ?? [])
    .filter(({ byText }) => hasEmail || byText);
  const message = outgoingMessage(news, context.operator);
  if (!message) return;
  await (hasEmail
    ? context.senders.email?.(member.identifier, message)
    : sendText(context, member, message));
}

async function deliverTo(context: Context, userId: string): Promise<void> {
  const { db, clock } = context;
  const among = (some: Claimed) =>
    inArray(
      notices.id,
      some.map(({ id }) => id),
    );
  const claimed = await claimNotices(db, { ...stillTrueValues(clock()), userId });
  const [current, outdated] = partition(claimed, ({ isTrue }) => isTrue);
  // Nobody heard of these. Kept, they would hold back the next notice about the same thing.
  if (outdated.length > 0) await db.delete(notices).where(among(outdated));
  if (current.length === 0) return;
  await send(context, userId, current);
  await db.update(notices).set({ sendAt: null }).where(among(current));
}

/** One pass, which any number of processes may make at once. Once stopped, it begins no more sends. */
export async function deliverDueNotices(context: Context, stopped?: AbortSignal): Promise<void> {
  const due = await selectDueMembers(context.db, { now: context.clock() });
  const limit = pLimit(SENDS_AT_ONCE);
  await Promise.all(
    due.map(({ userId }) =>
      limit(() => (stopped?.aborted ? undefined : deliverTo(context, userId))).catch(
        (err: unknown) =>
          context.log.warn({ err }, 'A notice was not sent, and will be tried again'),
      ),
    ),
  );
}
