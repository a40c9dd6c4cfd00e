import { hangStateAt, startProblem, type HangStart, type Routes } from '@crew-meetup/shared';
import { tzOffset } from '@date-fns/tz';
import { eq } from 'drizzle-orm';
import { hangs } from '../../db/schema';
import { Failure, invalidField } from '../../failure';
import type { Call } from '../handler';
import { notify } from '../notices/notices';
import { knownAirport } from '../presence/whereabouts';
import type { Work } from '../transaction';
import { announce, assertNotOver } from './changes';
import { guestIds, type HangRecord } from './records';
import { addThreadLines, type ThreadLine } from './thread-lines';

type StartColumns = Pick<HangRecord, 'startAt' | 'utcOffsetMinutes'>;

/** Refuses a start that is out of range. One that has only just passed becomes now. */
export function checkedStart(
  asked: Date,
  { airportIata, createdAt }: Pick<HangRecord, 'airportIata' | 'createdAt'>,
  now: Date,
): StartColumns {
  const problem = startProblem(asked, now, createdAt);
  if (problem) throw invalidField('startAt', problem);
  const startAt = asked < now ? now : asked;
  return { startAt, utcOffsetMinutes: tzOffset(knownAirport(airportIata).timeZone, startAt) };
}

const toHangStart = ({ startAt, utcOffsetMinutes }: StartColumns): HangStart => ({
  startAt: startAt.toISOString(),
  utcOffsetMinutes,
});

/** Only a value that differs is a change, so a repeated request tells nobody twice. */
export async function editHang(
  work: Work,
  hang: HangRecord,
  edit: Call<Routes['changeHang']>['body'],
): Promise<HangRecord> {
  assertNotOver(hang, work.now);
  const { id: hangId } = hang;
  const { title, areaText, note, maxSize } = { ...hang, ...edit };
  const askedStart = new Date(edit.startAt ?? hang.startAt);
  const moved = askedStart.getTime() !== hang.startAt.getTime();
  const resized = maxSize !== hang.maxSize;
  const areaChanged = areaText !== hang.areaText;
  if ((moved || resized) && hangStateAt(hang, work.now) === 'started') throw new Failure('started');
  if (maxSize < hang.headcount) throw new Failure('below_headcount');
  const { startAt, utcOffsetMinutes } = moved ? checkedStart(askedStart, hang, work.now) : hang;
  await work.tx
    .update(hangs)
    .set({ title, areaText, note, maxSize, startAt, utcOffsetMinutes })
    .where(eq(hangs.id, hangId));

  const move = { from: toHangStart(hang), to: toHangStart({ startAt, utcOffsetMinutes }) };
  const lines: ThreadLine[] = [];
  if (title !== hang.title) lines.push({ hangId, kind: 'title_changed', body: title });
  if (moved) lines.push({ hangId, kind: 'moved', move });
  if (resized) lines.push({ hangId, kind: 'resized', body: String(maxSize) });
  if (areaChanged) lines.push({ hangId, kind: 'area_changed', body: areaText });
  if (note !== hang.note) lines.push({ hangId, kind: 'note_changed' });
  await addThreadLines(work, lines);

  const guests = guestIds(hang);
  if (areaChanged || note !== hang.note) {
    await notify(work, guests, { kind: 'hang_changed', hangId, areaChanged });
  }
  if (moved) await notify(work, guests, { kind: 'hang_moved', hangId, movedFrom: move.from });
  return announce(work, hang);
}
