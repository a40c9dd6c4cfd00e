import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { decisions, users, verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Handler } from '../handler';
import { findHeldOutcome } from './guards';
import { readHistory } from './history';
import { readSkipNotes } from './notes';
import { hasPhotosAt, toAttempt } from './records';
import { readRisks } from './warnings';

const SUBMISSIONS_SHOWN = 50;
const DECISIONS_SHOWN = 200;

export const getMemberRecord: Handler<'getMemberRecord'> = async (context, call) => {
  const { db, keys, clock } = context;
  const {
    viewer,
    params: { id },
  } = call;
  if (id === viewer.id) throw new Failure('own_account');
  const account = found((await db.select().from(users).where(eq(users.id, id)))[0]);
  const rows = await db
    .select({ submission: verifications, hasPhotos: hasPhotosAt(clock()) })
    .from(verifications)
    .where(and(eq(verifications.userId, id), ne(verifications.state, 'replaced')))
    .orderBy(desc(verifications.seq))
    .limit(SUBMISSIONS_SHOWN);
  const shown = inArray(
    decisions.verificationId,
    rows.map(({ submission }) => submission.id),
  );
  const decided = await readHistory(context, viewer.id, shown, DECISIONS_SHOWN);
  const submissions = [];
  for (const { submission, hasPhotos } of rows) {
    submissions.push({
      ...toAttempt({ ...submission, ...(await findHeldOutcome(db, submission)) }),
      hasPhotos,
      skipNotes: await readSkipNotes(db, submission),
      decisions: decided.filter(({ verificationId }) => verificationId === submission.id),
    });
  }
  const createdAt = account.createdAt.toISOString();
  return { ...account, createdAt, submissions, ...(await readRisks(db, keys, id)) };
};
