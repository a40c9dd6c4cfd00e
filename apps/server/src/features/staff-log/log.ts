import { staffLog } from '../../db/schema';
import { found } from '../../failure';
import type { Work } from '../transaction';

/** In the action's own transaction, so that neither exists without the other. Returns its `seq`. */
export async function logStaffAction(
  { tx, now }: Work,
  entry: Omit<typeof staffLog.$inferInsert, 'seq' | 'at'>,
): Promise<number> {
  const [logged] = await tx
    .insert(staffLog)
    .values({ ...entry, at: now })
    .returning({ seq: staffLog.seq });
  return found(logged).seq;
}
