import { staffLog } from '../../db/schema';
import type { Work } from '../transaction';

/** In the action's own transaction, so that neither exists without the other. */
export async function logStaffAction(
  { tx, now }: Work,
  entry: Omit<typeof staffLog.$inferInsert, 'seq' | 'at'>,
): Promise<void> {
  await tx.insert(staffLog).values({ ...entry, at: now });
}
