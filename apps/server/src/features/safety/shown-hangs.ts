import { foldText, type HangHeading } from '@crew-meetup/shared';
import { and, asc, eq, not, sql } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit';
import { hasSeat } from '../../db/hang-conditions';
import { hangMembers, hangMessages, hangs, shownHangs, shownPeople, users } from '../../db/schema';
import { asPersonShown } from '../../db/visibility';
import { found } from '../../failure';
import type { Handler } from '../handler';
import { bySortKey, keyset, PAGE_AND_ONE, toPage } from '../paging';
import { asHeading, recordWhatIsShownTo, reportableAt } from '../shown/record';
import { transact } from '../transaction';

const parted = sql<boolean>`(${hangMembers.userId} is null or ${hangs.hidden})`;
const heading = sql<HangHeading>`(case when ${parted} then ${shownHangs.heading} else ${asHeading} end)`;
// By the time that was shown, since the host may have moved it after the parting.
const shownStart = sql`(${heading} ->> 'startAt')::timestamptz`;
const order = keyset([shownStart, 'desc', 'time'], [hangs.id, 'asc', 'id']);

export const listShownHangs: Handler<'listShownHangs'> = async (
  { db, clock },
  { viewer, query },
) => {
  const rows = await db
    .select({ id: hangs.id, heading, parted, sortKey: order.sortKey })
    .from(hangs)
    .leftJoin(hangMembers, hasSeat(viewer.id))
    .leftJoin(shownHangs, and(eq(shownHangs.hangId, hangs.id), eq(shownHangs.userId, viewer.id)))
    .where(
      and(
        sql`${hangs.id} in (select hang_id from hang_members where user_id = ${viewer.id}
          union select hang_id from shown_hangs where user_id = ${viewer.id})`,
        sql`${heading} is not null`,
        reportableAt(clock()),
        order.after(query.cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(PAGE_AND_ONE);
  return toPage(rows, bySortKey, (row) => ({ ...row, ...row.heading }));
};

export const getShownHang: Handler<'getShownHang'> = (context, { viewer, params: { id } }) =>
  transact(context, async (work) => {
    const { tx } = work;
    await recordWhatIsShownTo(work, viewer.id, id);
    const [row] = await tx
      .select()
      .from(shownHangs)
      .where(and(eq(shownHangs.userId, viewer.id), eq(shownHangs.hangId, id)));
    const shown = found(row);
    const met = await tx
      .select({ person: asPersonShown(shownPeople.person) })
      .from(shownPeople)
      .innerJoin(users, eq(users.id, shownPeople.personId))
      .where(and(eq(shownPeople.userId, viewer.id), eq(shownPeople.hangId, id)));
    const people = compact(met.map(({ person }) => person));
    const messages = await tx
      .select()
      .from(hangMessages)
      .where(
        and(
          eq(hangMessages.hangId, id),
          sql`${hangMessages.seq} = any(${sql.param(shown.messageSeqs)})`,
          sql`${hangMessages.userId} is distinct from ${viewer.id}`,
          not(hangMessages.hidden),
        ),
      )
      .orderBy(asc(hangMessages.seq));
    return {
      id,
      ...shown.heading,
      people: sortBy(people, [({ firstName }) => foldText(firstName), 'id']),
      messages: messages.map((message) => ({
        ...message,
        author: people.find((person) => person.id === message.userId) ?? null,
        sentAt: message.sentAt.toISOString(),
      })),
    };
  });
