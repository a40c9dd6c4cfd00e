import { eq } from 'drizzle-orm';
import { barredIdentifiers, hangs, reports, users, verifications } from '../../db/schema';
import { DONE, type Handler } from '../handler';
import { transact } from '../transaction';
import { NO_LEASE } from '../verification/records';
import { lockAccount } from '../accounts/rows';
import { withdrawMember } from '../withdrawal/withdraw-member';

export const deleteAccount: Handler<'deleteAccount'> = (context, { viewer }) =>
  transact(context, async (work) => {
    const { tx } = work;
    const account = await lockAccount(work, viewer.id);
    await withdrawMember(work, account);
    if (account.suspendedAt) {
      const identifierHash = context.keys.hash('identifier', account.identifier);
      await tx
        .insert(barredIdentifiers)
        .values({ identifierHash, suspendedAt: account.suspendedAt });
    }
    // These rows stay for others, and their free text tends to name or describe the person.
    await tx
      .update(reports)
      .set({ snapshot: null, note: null })
      .where(eq(reports.authorId, account.id));
    await tx.update(hangs).set({ note: '', areaText: '' }).where(eq(hangs.hostId, account.id));
    await tx.update(verifications).set(NO_LEASE).where(eq(verifications.leasedBy, account.id));
    // The schema's references delete or anonymise all the rest.
    await tx.delete(users).where(eq(users.id, account.id));
    work.emit({ type: 'account', userId: account.id });
    if (account.status === 'pending') work.emit({ type: 'queue' });
    return DONE;
  });
