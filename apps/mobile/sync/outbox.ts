import type { ServerFrame } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { Failure } from '@/lib/failure';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { newRequestKey } from '@/lib/request-key';
import type { Unsent } from '@/lib/thread';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from './account-services';

const ENTRY = 'outbox';

interface OutboxState {
  /** By hang. A message that the server turns down comes back here. */
  typed: Record<string, string | undefined>;
  unsent: Unsent[];
}

export interface Outbox {
  state: StoreApi<OutboxState>;
  setTyped(hangId: string, text: string): void;
  send(hangId: string, body: string): void;
  start(): Unsubscribe;
}

export function createOutbox({ socket, storage, currentMe }: AccountServices): Outbox {
  const state = createStore<OutboxState>(() => ({ typed: {}, unsent: [] }));

  function keep(change: (outbox: OutboxState) => Partial<OutboxState>): void {
    state.setState(change);
    storage.write(ENTRY, state.getState());
  }

  const setTyped = (hangId: string, text: string): void =>
    keep(({ typed }) => ({ typed: { ...typed, [hangId]: text || undefined } }));

  const transmit = (message: Unsent): void => void socket.send({ type: 'message', ...message });

  function send(hangId: string, body: string): void {
    const message = { hangId, body, clientId: newRequestKey() };
    keep(({ unsent }) => ({ unsent: [...unsent, message] }));
    transmit(message);
  }

  function take(matches: (message: Unsent) => boolean): Unsent | undefined {
    const found = state.getState().unsent.find(matches);
    if (found) keep(({ unsent }) => ({ unsent: unsent.filter((message) => message !== found) }));
    return found;
  }

  function settle(frame: ServerFrame, receipts: Set<string>): void {
    if (frame.type === 'sent') {
      receipts.add(frame.message.id);
      take(({ clientId }) => clientId === frame.clientId);
    } else if (frame.type === 'message') {
      // The thread's copy can outrun the receipt, and must not show beside the unsent one.
      if (frame.userId !== currentMe()?.id || receipts.has(frame.id)) return;
      take(({ hangId, body }) => hangId === frame.hangId && body === frame.body);
    } else if (frame.type === 'error') {
      const refused = take(({ clientId }) => clientId === frame.clientId);
      if (!refused) return;
      const cause = describeFailure(new Failure('refused', frame.error));
      showToast(t('thread.refused', { cause }), { tone: 'danger' });
      const { hangId, body } = refused;
      setTyped(hangId, `${state.getState().typed[hangId] ?? ''}\n${body}`.trim());
    }
  }

  /**
   * Keeps each message on the device until the server has stored it, and sends it again over every
   * new link, whichever screen is open. Its `clientId` makes that safe.
   */
  function start(): Unsubscribe {
    const receipts = new Set<string>();
    state.setState(storage.read<OutboxState>(ENTRY) ?? {});
    return stopAll(
      socket.onOpenChange((isOpen) => isOpen && state.getState().unsent.forEach(transmit)),
      socket.onFrame((frame) => settle(frame, receipts)),
      () => state.setState(state.getInitialState()),
    );
  }

  return { state, setTyped, send, start };
}
