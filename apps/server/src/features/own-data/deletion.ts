import { eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { lockAccount } from '../accounts/rows';
import { DONE, type Handler } from '../handler';
import { erasePlacesOf } from '../hangs/departures';
import { keepFormerAccount } from '../safety/former-accounts';
import { transact } from '../transaction';
import { forgetApplicant } from '../verification/own-data';
import { withdrawMember } from '../withdrawal/withdraw-member';

export const deleteAccount: Handler<'deleteAccount'> = (context, { viewer }) =>
  transact(context, async (work) => {
    const { tx } = work;
    const account = await lockAccount(work, viewer.id);
    await withdrawMember(work, account);
    const personHashes = await forgetApplicant(context.keys, work, account);
    await keepFormerAccount(context.keys, work, account, personHashes);
    await erasePlacesOf(work, account.id);
    // The schema's references delete or anonymise all the rest.
    await tx.delete(users).where(eq(users.id, account.id));
    work.emit({ type: 'account', userId: account.id });
    return DONE;
  });
