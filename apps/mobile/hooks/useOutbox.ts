import { useEffect, useRef, useState } from 'react';
import { describeFailure, Failure } from '@/lib/failure';
import { newRequestKey } from '@/lib/request-key';
import type { Unsent } from '@/lib/thread';
import { accountStorage } from '@/services/account-storage';
import { socket } from '@/services/socket';
import { currentMe } from '@/stores/session-state';
import { showToast } from '@/stores/toasts';
import { savedDraft, useDraft } from './useDraft';
import { useSocketFrames } from './useSocket';

const entryFor = (hangId: string): string => `outbox/${hangId}`;
const stored = (hangId: string): Unsent[] => accountStorage.read<Unsent[]>(entryFor(hangId)) ?? [];

interface Outbox {
  /** What is being typed. A message that the server turns down comes back here. */
  text: string;
  setText(text: string): void;
  unsent: Unsent[];
  send(body: string): void;
}

/**
 * Keeps each message on the device until the server has stored it, and sends it again over a new
 * link. Its `clientId` makes that safe.
 */
export function useOutbox(hangId: string): Outbox {
  const draft = `message/${hangId}`;
  const [{ text }, setDraft] = useDraft(draft, { text: '' });
  const [unsent, setUnsent] = useState(() => stored(hangId));
  const settledIds = useRef(new Set<string>());

  function keep(next: Unsent[]): void {
    accountStorage.write(entryFor(hangId), next.length > 0 ? next : undefined);
    setUnsent(next);
  }

  function take(matches: (message: Unsent) => boolean): Unsent | undefined {
    const all = stored(hangId);
    const found = all.find(matches);
    if (found) keep(all.filter((message) => message !== found));
    return found;
  }

  useEffect(() => {
    const resend = (): void =>
      stored(hangId).forEach((message) => socket.send({ type: 'message', hangId, ...message }));
    resend();
    return socket.onOpenChange((isOpen) => isOpen && resend());
  }, [hangId]);

  useSocketFrames((frame) => {
    if (frame.type === 'sent') {
      settledIds.current.add(frame.message.id);
      take(({ clientId }) => clientId === frame.clientId);
    } else if (frame.type === 'message' && frame.hangId === hangId) {
      // The thread's copy can outrun the receipt, and must not show beside the unsent one.
      const isOwn = frame.kind === 'text' && frame.userId === currentMe()?.id;
      if (isOwn && !settledIds.current.has(frame.id)) take(({ body }) => body === frame.body);
    } else if (frame.type === 'error') {
      const refused = take(({ clientId }) => clientId === frame.clientId);
      if (!refused) return;
      showToast(describeFailure(new Failure('refused', frame.error)), { tone: 'danger' });
      // Read afresh, since several refusals can arrive before the next render.
      const typed = savedDraft<{ text: string }>(draft)?.text ?? '';
      setDraft({ text: `${typed}\n${refused.body}`.trim() });
    }
  });

  return {
    text,
    setText: (next) => setDraft({ text: next }),
    unsent,
    send(body) {
      setDraft(undefined);
      const message = { clientId: newRequestKey(), body };
      keep([...stored(hangId), message]);
      socket.send({ type: 'message', hangId, ...message });
    },
  };
}
