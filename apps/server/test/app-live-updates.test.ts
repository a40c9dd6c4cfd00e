import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createEmitter, stopAll } from '@/lib/emitter';
import { keys } from '@/lib/query-keys';
import { createAnswerCache } from '@/services/query-cache';
import { createSocket } from '@/services/socket';
import { homeQuery } from '@/sync/home';
import { createLiveUpdates } from '@/sync/live-updates';
import { Failure } from '../src/failure';
import { on } from './support/caller';
import { inMinutes, useWorld } from './support/world';

const world = useWorld();

const hide = (person) => person.setVisibility({ body: { visible: false } });

/** The app's own sync code, showing Home. `rewrite` changes what its socket receives. */
async function openHome(person, rewrite = (text) => text) {
  const phone = { sent: [], received: [], isInForeground: true, url: await world.url() };
  const socket = createSocket((listener) => {
    const headers = { authorization: `Bearer ${person.token}` };
    const link = new WebSocket(`${phone.url}/socket`, { headers })
      .on('open', listener.onOpen)
      .on('close', listener.onClose)
      .on('message', (data) => listener.onText(rewrite(String(data))));
    return {
      send(text) {
        phone.sent.push(JSON.parse(text).type);
        link.send(text);
        return true;
      },
      close: () => link.removeAllListeners().close(),
    };
  });
  const services = {
    ...createAnswerCache(),
    socket,
    api: { getHome: vi.fn(person.getHome) },
    device: {
      isInForeground: () => phone.isInForeground,
      isOnline: () => true,
      onResume: createEmitter().on,
      onOnlineChange: createEmitter().on,
    },
  };
  const query = homeQuery(services, 'LHR');
  const screen = new QueryObserver(services.queryClient, query);
  onTestFinished(
    stopAll(
      screen.subscribe(() => undefined),
      socket.onFrame((frame) => phone.received.push(frame)),
      createLiveUpdates(services).start(),
    ),
  );
  await expect.poll(() => phone.received).toHaveLength(1);
  const home = () => screen.getCurrentResult().data;
  return Object.assign(phone, services, {
    home,
    crew: () => home().crew.map(({ firstName }) => firstName),
    cover: (isCovered) => screen.setOptions({ ...query, enabled: !isCovered }),
  });
}

test('Home is fetched once: being covered, the background and a restart each end in a difference', async () => {
  const [ann, bea, cat, dee] = await world.members('Ann', 'Bea', 'Cat', 'Dee', 'Eve');
  const phone = await openHome(ann);

  phone.cover(true);
  await expect.poll(() => phone.sent.at(-1)).toBe('unfollow_home');
  await hide(bea);
  phone.cover(false);
  await expect.poll(phone.crew).toEqual(['Cat', 'Dee', 'Eve']);

  phone.isInForeground = false;
  await hide(cat);
  await expect.poll(() => phone.sent.at(-1)).toBe('unfollow_home');

  await world.restart();
  await hide(dee);
  Object.assign(phone, { isInForeground: true, url: await world.url() });
  phone.socket.connect();
  await expect.poll(phone.crew).toEqual(['Eve']);

  expect(phone.api.getHome).toHaveBeenCalledOnce();
  expect(JSON.stringify(phone.received)).not.toContain('Eve');
});

test('a slow answer that brings back someone who has hidden since is corrected', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const phone = await openHome(ann);
  phone.api.getHome.mockResolvedValueOnce(await ann.getHome());
  await hide(bea);
  await expect.poll(phone.crew).toEqual([]);
  await phone.refresh(keys.airport);
  expect(phone.crew()).toEqual(['Bea']);
  await expect.poll(phone.crew).toEqual([]);
});

test('a hang of a kind that a newer server added is skipped, and the others stay current', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const phone = await openHome(ann, (text) => text.replace('"nightlife"', '"karaoke"'));
  const spots = () => phone.home().hangs.map(({ category, spotsLeft }) => [category, spotsLeft]);
  await world.hang(bea, { category: 'nightlife' });
  const later = await world.hang(bea, { startAt: inMinutes(60) });
  await expect.poll(spots).toEqual([['coffee', 3]]);
  await cat.joinHang(on(later));
  await expect.poll(spots).toEqual([['coffee', 2]]);
});

test('without a socket, Home is fetched often enough to lose someone within 10 s', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'], now: Date.now() });
  const phone = await openHome(ann);
  phone.socket.disconnect();
  await hide(bea);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(phone.api.getHome).toHaveBeenCalledTimes(2);
  await expect.poll(phone.crew).toEqual([]);
});

test('a follow that a busy server refused is asked for again', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'], now: Date.now() });
  const phone = await openHome(ann);
  const load = vi
    .spyOn(world.server().context.viewers, 'load')
    .mockRejectedValue(new Failure('busy'));
  await phone.cover(true);
  phone.cover(false);
  await expect.poll(() => phone.received.at(-1).error?.code).toBe('busy');
  load.mockRestore();
  await vi.advanceTimersByTimeAsync(10_000);
  await expect.poll(() => phone.received.at(-1)).toMatchObject({ type: 'changes', followId: 3 });
  await hide(bea);
  await expect.poll(phone.crew).toEqual([]);
});
