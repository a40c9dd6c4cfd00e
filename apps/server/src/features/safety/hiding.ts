import { hangStateAt, isOver, type ContentType } from '@crew-meetup/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import { comments, hangMessages, hangs, posts } from '../../db/schema';
import { found } from '../../failure';
import { DONE, type Handler } from '../handler';
import { announce, cancel, lockHang } from '../hangs/changes';
import { notify } from '../notices/notices';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { formerAuthorOf, selectContent } from './content';
import { assertNotOwn, idsSharingMailbox } from './mailboxes';
import { recordWhatWasShown } from '../shown/record';

/** Returns whether that changed anything. */
type SetHidden = (work: Work, id: string, hidden: boolean) => Promise<boolean>;

const setWritingHidden =
  (table: typeof posts | typeof comments): SetHidden =>
  async ({ tx }, id, hidden) => {
    const changed = await tx
      .update(table)
      .set({ hidden })
      .where(and(eq(table.id, id), ne(table.hidden, hidden)))
      .returning({ id: table.id });
    return changed.length > 0;
  };

export const setHidden: Record<ContentType, SetHidden> = {
  post: setWritingHidden(posts),
  comment: setWritingHidden(comments),
  /** Its hang is announced, so that a thread that is open follows. */
  async message(work, id, hidden) {
    const [message] = await work.tx
      .update(hangMessages)
      .set({ hidden })
      .where(and(eq(hangMessages.id, id), ne(hangMessages.hidden, hidden)))
      .returning({ hangId: hangMessages.hangId });
    if (message) await announce(work, await lockHang(work, message.hangId));
    return message !== undefined;
  },
  /** It is cancelled too, so that nobody turns up to it. */
  async hang(work, id, hidden) {
    const hang = await lockHang(work, id);
    if (hang.hidden === hidden) return false;
    await recordWhatWasShown(work, [id]);
    await work.tx.update(hangs).set({ hidden }).where(eq(hangs.id, id));
    if (hidden && hang.hostId)
      await notify(work, [hang.hostId], { kind: 'hang_hidden', hangId: id });
    await (isOver(hangStateAt(hang, work.now)) ? announce(work, hang) : cancel(work, hang));
    return true;
  },
};

export async function hideWritingsOf({ tx }: Work, userId: string): Promise<void> {
  await tx.update(posts).set({ hidden: true }).where(eq(posts.authorId, userId));
  await tx.update(comments).set({ hidden: true }).where(eq(comments.authorId, userId));
  await tx.update(hangMessages).set({ hidden: true }).where(eq(hangMessages.userId, userId));
}

const changeHidden =
  (hidden: boolean): Handler<'hideContent' | 'unhideContent'> =>
  (context, { viewer, params: { targetType, id } }) =>
    transact(context, async (work) => {
      const matches = await selectContent(work.tx, sql`id = ${id}`);
      const content = found(matches.find((match) => match.targetType === targetType));
      const authorId = content.authorId ?? (await formerAuthorOf(work.tx, id));
      if (authorId) assertNotOwn(await idsSharingMailbox(work.tx, authorId), viewer.id);
      if (await setHidden[targetType](work, id, hidden)) {
        const entry = { staffId: viewer.id, memberId: authorId, subjectId: id };
        await logStaffAction(work, { ...entry, action: hidden ? 'hid' : 'unhid' });
        work.emit({ type: 'queue' });
      }
      return DONE;
    });

export const hideContent = changeHidden(true);
export const unhideContent = changeHidden(false);
