import { closeCodes, SOCKET_PATH } from '@crew-meetup/shared';
import ReconnectingWebSocket from 'partysocket/ws';
import { TIMEOUT_MS } from './http';
import { serverAddress } from './server-address';
import { handshakeFor } from './socket-handshake';

export interface LinkListener {
  onOpen(): void;
  onText(text: string): void;
  onClose(): void;
}

export interface Link {
  send(text: string): boolean;
  /** The listener hears nothing more. */
  close(): void;
}

const FINAL_CLOSE_CODES: number[] = [closeCodes.no_session, closeCodes.suspended];

/** A WebSocket that reconnects with backoff until it is closed or its session is dead. */
export function openLink(token: string, listener: LinkListener): Link {
  const { protocols, WebSocket } = handshakeFor(token);
  const url = serverAddress().replace(/^http/, 'ws') + SOCKET_PATH;
  const link = new ReconnectingWebSocket(url, protocols, {
    WebSocket,
    connectionTimeout: TIMEOUT_MS,
    // Random, so that a restarted server isn't hit by everyone at once.
    minReconnectionDelay: 1000 + Math.random() * 1000,
    reconnectionDelayGrowFactor: 1.7,
    maxReconnectionDelay: 30_000,
    maxEnqueuedMessages: 0,
    shouldReconnectOnClose: ({ code }) => !FINAL_CLOSE_CODES.includes(code),
  });
  link.onopen = listener.onOpen;
  link.onclose = listener.onClose;
  link.onmessage = ({ data }) => listener.onText(String(data));
  return {
    send: (text) => link.send(text),
    close() {
      link.onopen = link.onclose = link.onmessage = null;
      link.close();
    },
  };
}
