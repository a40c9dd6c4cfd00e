import { applyChanges, serverFrameSchema } from '@crew-meetup/shared';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export async function openSocket(url, protocols, options) {
  const socket = new WebSocket(url, protocols, options);
  const frames = [];
  const texts = [];
  socket.on('message', (data) => {
    texts.push(String(data));
    frames.push(serverFrameSchema.parse(JSON.parse(String(data))));
  });
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const of = (type) => frames.filter((frame) => frame.type === type);
  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
  async function nth(type, count = 1) {
    while (of(type).length < count) await once(socket, 'message');
    return of(type)[count - 1];
  }
  /** Sends a frame and gives the next one of that type. */
  function ask(frame, type) {
    const count = of(type).length;
    send(frame);
    return nth(type, count + 1);
  }
  let lastFollowId = 0;
  /** Follows Home or a hang. `now()` is what a client then has, or null while it is unavailable. */
  async function subscribe(frame) {
    const followId = ++lastFollowId;
    const received = () => frames.filter((one) => one.followId === followId);
    send({ ...frame, followId });
    while (received().length === 0) await once(socket, 'message');
    return {
      received,
      now: () =>
        received().at(-1).type === 'changes' ? received().reduce(applyChanges, {}) : null,
    };
  }
  return {
    followHome: (more) => subscribe({ type: 'follow_home', airportIata: 'LHR', ...more }),
    followHang: ({ id }) => subscribe({ type: 'follow_hang', hangId: id }),
    socket,
    texts,
    closed,
    of,
    send,
    nth,
    ask,
    /** Everything that the server had begun for this socket has arrived. */
    settle: () => ask({ type: 'ping' }, 'pong'),
    follow: (hang) => ask({ type: 'join_hang', hangId: hang.id }, 'subscribed'),
    say: (hang, body, clientId = crypto.randomUUID()) =>
      ask({ type: 'message', hangId: hang.id, body, clientId }, 'sent').then(
        (sent) => sent.message,
      ),
    heard: () => of('message').map(({ kind, body }) => (kind === 'text' ? body : kind)),
  };
}
