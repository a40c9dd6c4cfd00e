import { and, eq, lt } from 'drizzle-orm';
import { hangMembers } from '../../db/schema';
import { DONE, type Handler } from '../handler';
import { withLockedHang } from '../hangs/changes';
import { unreadCounts } from '../hangs/unread';
import { forgetHangNotices, markHangNoticesRead } from '../notices/marking';
import { threadEndFor } from './thread';

export const setReadMark: Handler<'setReadMark'> = (context, { viewer, params, body }) =>
  // Locked, or a message written meanwhile would rely on a notice that is about to go.
  withLockedHang(context, params.id, async (work) => {
    const { id: hangId } = params;
    const lastSeq = await threadEndFor(work.tx, hangId, viewer.id);
    const seq = Math.min(body.seq, lastSeq);
    await work.tx
      .update(hangMembers)
      .set({ readSeq: seq })
      .where(
        and(
          eq(hangMembers.hangId, hangId),
          eq(hangMembers.userId, viewer.id),
          lt(hangMembers.readSeq, seq),
        ),
      );
    const [own] = await unreadCounts(work.tx, [{ hangId, userId: viewer.id }]);
    if (own?.unread === 0) await forgetHangNotices(work, viewer.id, hangId, 'messages_unread');
    if (seq === lastSeq) await markHangNoticesRead(work, viewer.id, hangId);
    work.emit({ type: 'unread', hangId, userIds: [viewer.id] });
    return DONE;
  });
