import { and, eq, ne } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { Failure } from '../../failure';
import { lockAccount } from '../accounts/rows';
import { DONE, type Handler } from '../handler';
import { transact } from '../transaction';

export const endOtherSessions: Handler<'endOtherSessions'> = (context, { viewer }) =>
  transact(context, async (work) => {
    const { tx } = work;
    await lockAccount(work, viewer.id);
    // Of two devices that ask at once, the second has been signed out by now.
    if ((await tx.$count(sessions, eq(sessions.tokenHash, viewer.tokenHash))) === 0) {
      throw new Failure('no_session');
    }
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, viewer.id), ne(sessions.tokenHash, viewer.tokenHash)));
    work.emit({ type: 'account', userId: viewer.id });
    return DONE;
  });
