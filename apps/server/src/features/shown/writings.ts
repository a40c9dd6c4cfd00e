import { DAY_MS, limits } from '@crew-meetup/shared';
import { lt, lte } from 'drizzle-orm';
import { shownWritings } from '../../db/schema';
import type { Context } from '../context';
import { later } from '../time';

interface Writing {
  id: string;
  author: { id: string } | null;
}

export async function recordShownWritings(
  { db, clock }: Context,
  userId: string,
  writings: Writing[],
): Promise<void> {
  const others = writings.filter(({ author }) => author?.id !== userId);
  if (others.length === 0) return;
  const promised = later(clock(), limits.reportableMs);
  // A day more, so that reading it again that day writes nothing.
  const reportableUntil = later(promised, DAY_MS);
  await db
    .insert(shownWritings)
    .values(others.map(({ id }) => ({ userId, writingId: id, reportableUntil })))
    .onConflictDoUpdate({
      target: [shownWritings.userId, shownWritings.writingId],
      set: { reportableUntil },
      setWhere: lt(shownWritings.reportableUntil, promised),
    });
}

export async function sweepShownWritings({ db, clock }: Context): Promise<void> {
  await db.delete(shownWritings).where(lte(shownWritings.reportableUntil, clock()));
}
