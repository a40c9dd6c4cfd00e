import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { joinPeers } from '../../src/adapters/peers';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Two processes on a channel whose ends can be cut, and the time at which the first read something. */
async function twoProcesses() {
  const ends = [];
  async function join() {
    const end = { mute: false, deaf: false, received: [] };
    const channel = {
      listen: async (onPayload) => void ends.push(Object.assign(end, { onPayload })),
      async send(payload) {
        if (end.mute) throw new Error('cut');
        for (const other of ends) if (!other.deaf) other.onPayload(payload);
      },
    };
    const peers = await joinPeers(
      channel,
      pino({ level: 'silent' }),
      (m) => end.received.push(m),
      vi.fn(),
    );
    return Object.assign(end, peers);
  }
  const [reader, writer] = [await join(), await join()];
  await vi.advanceTimersByTimeAsync(5_000);
  return { reader, writer, readAt: performance.now() };
}

test('while nothing is lost, messages arrive in order and what was read stays good', async () => {
  const { reader, writer, readAt } = await twoProcesses();
  const messages = Array.from({ length: 500 }, (_, index) => `${index} ${'x'.repeat(100)}`);
  messages.forEach(writer.send);
  await vi.advanceTimersByTimeAsync(30_000);
  expect([reader.received, writer.received]).toEqual([messages, []]);
  expect(reader.mayHaveMissedSince(readAt)).toBe(false);
});

test.each([
  ['the writer dies before it sends', ({ writer }) => (writer.mute = true)],
  ['the reader’s connection goes deaf', ({ reader }) => (reader.deaf = true)],
  [
    'one send fails',
    ({ writer }) => {
      writer.mute = true;
      setTimeout(() => (writer.mute = false), 100);
    },
  ],
])('when %s, what was read is in doubt within two seconds', async (_, fault) => {
  const processes = await twoProcesses();
  const { reader, writer, readAt } = processes;
  fault(processes);
  writer.send('went invisible');
  await vi.advanceTimersByTimeAsync(1_999);
  expect(reader.received).toEqual([]);
  expect(reader.mayHaveMissedSince(readAt)).toBe(true);
});
