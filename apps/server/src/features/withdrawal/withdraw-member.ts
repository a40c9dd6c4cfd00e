import { leaveAllHangs } from '../hangs/departures';
import { leaveAirport } from '../presence/presence';
import type { Work } from '../transaction';
import type { Account } from '../accounts/rows';
import { recordHangsShowing } from '../shown/record';

/** What suspension, deletion and a return to review share. The account must be locked. */
export async function withdrawMember(work: Work, account: Account): Promise<void> {
  await recordHangsShowing(work, [account.id]);
  await leaveAirport(work, account);
  await leaveAllHangs(work, account.id);
}
