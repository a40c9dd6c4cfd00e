export interface Handshake {
  protocols?: string[];
  WebSocket?: unknown;
}

type PhoneWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

// partysocket copies each message into a global MessageEvent, which React Native doesn't expose.
(globalThis as { MessageEvent?: unknown }).MessageEvent ??= class extends Event {
  data: unknown;
  constructor(type: string, init: { data: unknown }) {
    super(type);
    this.data = init.data;
  }
};

/** React Native's WebSocket takes headers as a third argument. */
export const handshakeFor = (token: string): Handshake => ({
  WebSocket: class extends (WebSocket as unknown as PhoneWebSocket) {
    constructor(url: string) {
      super(url, undefined, { headers: { authorization: `Bearer ${token}` } });
    }
  },
});
