import { clientFrameSchema, serverFrameSchema } from '@crew-meetup/shared';

let listener;
let isDown = false;
let sent = [];

/** Stands in for the WebSocket, under the real `socket` service. */
export function openLink(_token, next) {
  listener = next;
  void Promise.resolve().then(() => listener === next && !isDown && next.onOpen());
  return {
    send(text) {
      const frame = clientFrameSchema.parse(JSON.parse(text));
      sent.push(frame);
      if (frame.type === 'ping' && !isDown) fakeSocket.emit({ type: 'pong' });
      return true;
    },
    close() {
      if (listener === next) listener = undefined;
    },
  };
}

/** The in-process emitter. It relays schema-checked frames, and answers only pings. */
export const fakeSocket = {
  emit: (frame) => listener?.onText(JSON.stringify(serverFrameSchema.parse(frame))),
  sent: (type) => sent.filter((frame) => frame.type === type),
  isLinked: () => listener !== undefined,
  drop() {
    isDown = true;
    listener?.onClose();
  },
  restore() {
    isDown = false;
    listener?.onOpen();
  },
  reset() {
    [listener, isDown, sent] = [undefined, false, []];
  },
};
