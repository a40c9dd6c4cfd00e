import { serverFrameSchema, type ClientFrame, type ServerFrame } from '@crew-meetup/shared';
import { createEmitter, type Emitter } from '@/lib/emitter';
import { parseJson } from '@/lib/json';
import type { Link, LinkListener } from './socket-link';

const LONGEST_SILENCE_MS = 20_000;

export interface Socket {
  /** Starts afresh, dropping any link and its backoff. */
  connect(): void;
  disconnect(): void;
  /** False when the socket is down: nothing is queued. */
  send(frame: ClientFrame): boolean;
  isOpen(): boolean;
  onFrame: Emitter<ServerFrame>['on'];
  /** The server forgets subscriptions with the link, so send them again on each `true`. */
  onOpenChange: Emitter<boolean>['on'];
  /** The link dropped or its handshake failed, for a reason that the platform doesn't give. */
  onLoss: Emitter<void>['on'];
}

export function createSocket(openLink: (listener: LinkListener) => Link): Socket {
  const frames = createEmitter<ServerFrame>();
  const openChanges = createEmitter<boolean>();
  const losses = createEmitter();

  let link: Link | undefined;
  let isOpen = false;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function setOpen(next: boolean): void {
    if (next === isOpen) return;
    isOpen = next;
    afterSilence(ping);
    openChanges.emit(next);
  }

  /** A link that died in a tunnel or a lift never closes by itself. */
  function afterSilence(act: () => void): void {
    clearTimeout(silence);
    if (isOpen) silence = setTimeout(act, LONGEST_SILENCE_MS);
  }

  function ping(): void {
    afterSilence(() => {
      socket.connect();
      losses.emit();
    });
    socket.send({ type: 'ping' });
  }

  const socket: Socket = {
    connect(): void {
      socket.disconnect();
      link = openLink({
        onOpen: () => setOpen(true),
        onClose() {
          setOpen(false);
          losses.emit();
        },
        onText(text) {
          afterSilence(ping);
          // Frames that a newer server adds are skipped.
          const frame = serverFrameSchema.safeParse(parseJson(text)).data;
          if (frame) frames.emit(frame);
        },
      });
    },

    disconnect(): void {
      link?.close();
      link = undefined;
      setOpen(false);
    },

    send: (frame: ClientFrame): boolean => isOpen && link?.send(JSON.stringify(frame)) === true,
    isOpen: (): boolean => isOpen,
    onFrame: frames.on,
    onOpenChange: openChanges.on,
    onLoss: losses.on,
  };
  return socket;
}
