import pLimit from 'p-limit';
import { unreadCounts } from '../features/hangs/unread';
import { sendToAll } from './connection';
import type { Hub } from './hub';

/** Counts one hang at a time, so that frames keep their order and a busy thread's changes merge. */
export function unreadSender({
  byUser,
  context,
}: Hub): (hangId: string, userIds: string[]) => void {
  const waiting = new Map<string, Set<string>>();
  const inTurn = pLimit(1);

  async function sendCounts(hangId: string): Promise<void> {
    const userIds = [...(waiting.get(hangId) ?? [])];
    waiting.delete(hangId);
    for (const { userId, unread } of await unreadCounts(context.db, hangId, userIds)) {
      sendToAll(byUser.of(userId), { type: 'unread', hangId, unread });
    }
  }

  return (hangId, userIds) => {
    const connected = userIds.filter((userId) => byUser.of(userId).size > 0);
    if (connected.length === 0) return;
    const earlier = waiting.get(hangId);
    waiting.set(hangId, new Set([...(earlier ?? []), ...connected]));
    if (earlier) return;
    inTurn(sendCounts, hangId).catch((err: unknown) =>
      context.log.warn({ err }, 'Unread counts were not sent'),
    );
  };
}
