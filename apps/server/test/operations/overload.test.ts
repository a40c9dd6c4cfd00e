import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { closeCodes, limits } from '@crew-meetup/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photoForm } from './support/client';
import { createSiteOn, numberedNames } from './support/site';

const MB = 2 ** 20;
const HEAP_CAP_MB = 96;
const MEMORY_CAP_MB = 900;

// Sampled, since the system's own peak for a child process starts at its parent's size.
const reportPeak = `let peak = 0;
  setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5).unref();
  process.on('exit', () => console.error(peak));`;

/** Node ends the server if its heap passes the cap. Buffers lie outside it, so the peak is checked. */
async function cappedServer() {
  const site = await createSiteOn('postgres');
  const server = await site.serve({
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB} --import=data:text/javascript,${encodeURIComponent(reportPeak)}`,
  });
  async function expectUnharmed() {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    const { code, stdout, stderr } = await server.stop();
    expect(stdout).not.toContain('"level":"error"');
    expect(code).toBe(0);
    expect(stderr).toMatch(/^\d+\n$/);
    expect(Number(stderr) / MB).toBeLessThan(MEMORY_CAP_MB);
  }
  return { site, server, expectUnharmed };
}

/** Sends `start`, then `bytes` of filler, and never ends the body: only an early refusal answers. */
async function postUnfinished(url, headers, start, bytes) {
  const sending = request(url, { method: 'POST', headers, agent: false });
  sending.on('error', () => {}); // The server may hang up once it has answered.
  const refusal = once(sending, 'response').then(async ([response]) => ({
    status: response.statusCode,
    code: (await json(response)).error.code,
  }));
  sending.write(Buffer.concat([Buffer.from(start), Buffer.alloc(bytes, 'x')]));
  return refusal.finally(() => sending.destroy());
}

test('an oversized request is refused before it has all arrived', async () => {
  const { site, server, expectUnharmed } = await cappedServer();
  const url = `${server.url}/auth/start`;
  const headers = { 'content-type': 'application/json' };
  const tooLarge = { status: 413, code: 'too_large' };
  const { bodyBytes } = limits.request;
  expect(await postUnfinished(url, headers, '"', bodyBytes)).toEqual(tooLarge);
  const declared = { ...headers, 'content-length': 100_000 * MB };
  expect(await postUnfinished(url, declared, '"', 1)).toEqual(tooLarge);

  const nested = '['.repeat(bodyBytes / 2) + ']'.repeat(bodyBytes / 2);
  expect((await fetch(url, { method: 'POST', headers, body: nested })).status).toBe(400);
  expect((await fetch(url, { headers: { cookie: 'x'.repeat(20_000) } })).status).toBe(431);

  const { token } = await site.signIn(server, 'ada@crew.example');
  const multipart = {
    authorization: `Bearer ${token}`,
    connection: 'keep-alive',
    'content-type': 'multipart/form-data; boundary=B',
  };
  const part = '--B\r\nContent-Disposition: form-data; name="selfie"; filename="a.jpg"\r\n\r\n';
  expect(
    await postUnfinished(`${server.url}/verifications`, multipart, part, limits.photo.bytes + 1024),
  ).toEqual({ status: 413, code: 'photo_too_large' });
  await expectUnharmed();
});

test('photos at and past the limits, many at once, fit in memory', async () => {
  const { site, server, expectUnharmed } = await cappedServer();
  const applicants = await site.admitApplicants(server, numberedNames(40));
  const outcomeFor = async (applicant, form) =>
    (await applicant.ask('submitPhotos', { form })).body.error?.code ?? 'taken';
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'grey' } });

  // A small file that unpacks to 450 MB.
  const tooManyPixels = await blank(15_000, 10_000).png().toBuffer();
  const [first, second] = applicants;
  expect(await outcomeFor(first, photoForm(tooManyPixels, tooManyPixels))).toBe('photo_too_large');
  const largest = await blank(10_000, limits.photo.pixels / 10_000)
    .jpeg()
    .toBuffer();
  expect(await outcomeFor(second, photoForm(largest, largest))).toBe('taken');

  // 1.2 GB in all. A JPEG may have anything after its end.
  const heaviest = Buffer.concat([await blank(64, 64).jpeg().toBuffer()], limits.photo.bytes);
  const form = photoForm(heaviest, heaviest);
  const outcomes = await Promise.all(applicants.map((applicant) => outcomeFor(applicant, form)));
  expect(outcomes.filter((outcome) => outcome !== 'taken' && outcome !== 'busy')).toEqual([]);
  expect(await outcomeFor(first, form)).toBe('taken');
  await expectUnharmed();
});

test('a socket is refused or closed past each of its limits', async () => {
  const { site, server, expectUnharmed } = await cappedServer();
  const [ada, bea] = (await site.enrol(server, ['Ada', 'Bea'])).members;

  const links = [];
  while (links.length < limits.socket.perAccount) links.push(await ada.connect());
  await expect(ada.connect()).rejects.toThrow('429');

  links[0].socket.send('x'.repeat(limits.socket.frameBytes + 1));
  const MESSAGE_TOO_BIG = 1009;
  expect(await links[0].closed).toBe(MESSAGE_TOO_BIG);

  const flood = await bea.connect();
  for (let n = 0; n < 10 * limits.rate.socketFrames.count; n++) flood.send({ type: 'ping' });
  expect(await flood.closed).toBe(closeCodes.too_often);

  links[1].send({ type: 'ping' });
  await expect.poll(() => links[1].received('pong')).toHaveLength(1);
  await expectUnharmed();
});

test('a reader that has stalled is dropped, and the others hear everything', async () => {
  const { site, server, expectUnharmed } = await cappedServer();
  const names = numberedNames(limits.hang.size.max);
  const [host, ...guests] = (await site.enrol(server, names)).members;
  const { id } = await host.host(names.length);
  for (const guest of guests) await guest.must('joinHang', { params: { id } });
  const [stalled, ...talkers] = await Promise.all(
    [host, ...guests].map((member) => member.openThread(id)),
  );
  stalled.socket.pause();

  // About 13 MB, which is more than the system's buffers and the backlog limit together.
  const heaviest = `x${'\u20d0'.repeat(14)}`.repeat(limits.length.message.max);
  const each = limits.rate.messages.count - 5;
  for (let n = 1; n <= each; n++) {
    for (const talker of talkers) talker.say(heaviest);
    await expect
      .poll(() => talkers.map((talker) => talker.heard().length), { interval: 5 })
      .toEqual(talkers.map(() => n * talkers.length));
  }

  stalled.socket.resume();
  await stalled.closed;
  expect(stalled.heard().length).toBeLessThan(each * talkers.length);
  await expectUnharmed();
});
