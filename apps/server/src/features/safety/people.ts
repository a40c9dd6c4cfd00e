import type { Routes } from '@crew-meetup/shared';
import { and, eq } from 'drizzle-orm';
import { hangMessages, users } from '../../db/schema';
import { asPerson, personShownTo } from '../../db/visibility';
import { Failure, found } from '../../failure';
import { readComment } from '../community/comments';
import { readPost } from '../community/posts';
import type { Context } from '../context';
import type { Call, Handler } from '../handler';
import { hangDetailFor } from '../hangs/reading';
import { findHang } from '../hangs/records';
import { airportOf } from '../presence/whereabouts';

/** Whether the viewer sees this person by name in that place now. */
async function sharesContext(context: Context, call: Call<Routes['getPerson']>): Promise<boolean> {
  const { db } = context;
  const { viewer, params, query, claimedAirport } = call;
  if (query.via === 'airport') {
    const airportIata = await airportOf(context, viewer, claimedAirport);
    return airportIata !== null && (await context.listedCrew(airportIata)).has(params.id);
  }
  const viaId = found(query.viaId);
  if (query.via !== 'hang') {
    const read = query.via === 'post' ? readPost : readComment;
    return (await read(db, viewer, viaId)).author?.id === params.id;
  }
  const hang = await hangDetailFor(
    context,
    found(await findHang(db, viaId)),
    viewer,
    claimedAirport,
  );
  if (hang.members.some(({ id }) => id === params.id)) return true;
  // Someone who wrote in the thread and then left can still be looked at, to block or report.
  const wrote = and(eq(hangMessages.hangId, viaId), eq(hangMessages.userId, params.id));
  return hang.relation !== null && (await db.$count(hangMessages, wrote)) > 0;
}

export const getPerson: Handler<'getPerson'> = async (context, call) => {
  if (!(await sharesContext(context, call))) throw new Failure('not_found');
  const [row] = await context.db
    .select({ person: asPerson })
    .from(users)
    .where(and(eq(users.id, call.params.id), personShownTo(call.viewer.id)));
  return found(row).person;
};
