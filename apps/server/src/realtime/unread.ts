import pLimit from 'p-limit';
import { unreadCounts, type SeatKey } from '../features/hangs/unread';
import { sendToAll } from './connection';
import type { Hub } from './hub';

/** One count at a time, for all the seats that wait, so that frames keep their order and changes merge. */
export function unreadSender({
  byUser,
  context,
}: Hub): (hangId: string, userIds: string[]) => void {
  const waiting = new Map<string, SeatKey>();
  const inTurn = pLimit(1);

  async function sendCounts(): Promise<void> {
    const seats = [...waiting.values()];
    waiting.clear();
    for (const { hangId, userId, unread } of await unreadCounts(context.db, seats)) {
      sendToAll(byUser.of(userId), { type: 'unread', hangId, unread });
    }
  }

  return (hangId, userIds) => {
    const isCountDue = waiting.size > 0;
    for (const userId of userIds) {
      if (byUser.of(userId).size > 0) waiting.set(hangId + userId, { hangId, userId });
    }
    if (isCountDue || waiting.size === 0) return;
    inTurn(sendCounts).catch((err: unknown) =>
      context.log.warn({ err }, 'Unread counts were not sent'),
    );
  };
}
