import type { StaffNote } from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { airlineNotes, users } from '../../db/schema';
import { invalidField } from '../../failure';
import { DONE, type Handler } from '../handler';
import { logStaffAction } from '../staff-log/log';
import { transact } from '../transaction';
import { assertReviewable } from './guards';
import { lockSubmission, NO_LEASE, updateSubmission, type Submission } from './records';

export async function findAirlineNote(db: Db, airlineCode: string): Promise<StaffNote | null> {
  const [note] = await db
    .select({ text: airlineNotes.text, at: airlineNotes.at, staffName: users.identifier })
    .from(airlineNotes)
    .leftJoin(users, eq(users.id, airlineNotes.staffId))
    .where(eq(airlineNotes.airlineCode, airlineCode));
  return note ? { ...note, at: note.at.toISOString() } : null;
}

export const putAirlineNote: Handler<'putAirlineNote'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const { airlineCode } = params;
    if (!airlineByCode(airlineCode)) throw invalidField('airlineCode', 'airline_required');
    const note = { text: body.note, staffId: viewer.id, at: work.now };
    if (note.text) {
      await work.tx
        .insert(airlineNotes)
        .values({ airlineCode, ...note })
        .onConflictDoUpdate({ target: airlineNotes.airlineCode, set: note });
    } else {
      await work.tx.delete(airlineNotes).where(eq(airlineNotes.airlineCode, airlineCode));
    }
    await logStaffAction(work, { staffId: viewer.id, action: 'noted_airline' });
    work.emit({ type: 'queue' });
    return DONE;
  });

export async function readSkipNotes(db: Db, { skipNotes }: Submission): Promise<StaffNote[]> {
  if (skipNotes.length === 0) return [];
  const staffIds = skipNotes.map(({ staffId }) => staffId);
  const staff = await db
    .select({ id: users.id, name: users.identifier })
    .from(users)
    .where(inArray(users.id, staffIds));
  return skipNotes.map(({ staffId, ...note }) => ({
    ...note,
    staffName: staff.find(({ id }) => id === staffId)?.name ?? null,
  }));
}

export const skipSubmission: Handler<'skipSubmission'> = (
  context,
  { viewer, params: { id }, body },
) =>
  transact(context, async (work) => {
    const { submission } = await lockSubmission(work, id);
    await assertReviewable(work.tx, submission, viewer.id);
    if (submission.leasedBy === viewer.id) await updateSubmission(work, id, NO_LEASE);
    const own = submission.skipNotes.find(({ staffId }) => staffId === viewer.id);
    if (!body.note || body.note === own?.text) return DONE;

    const note = { staffId: viewer.id, text: body.note, at: work.now.toISOString() };
    const skipNotes = [...submission.skipNotes.filter((other) => other !== own), note];
    await updateSubmission(work, id, { skipNotes });
    const entry = { staffId: viewer.id, memberId: submission.userId, subjectId: id };
    await logStaffAction(work, { ...entry, action: 'skipped' });
    return DONE;
  });
