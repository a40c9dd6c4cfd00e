import { hash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { gzip } from '../src/http/gzip';
import { useWorld } from './support/world';

const world = useWorld();

test('texts of any size that share streams each come back whole, with nothing of another', async () => {
  const texts = Array.from({ length: 200 }, (_, index) =>
    Array.from({ length: (index * 37) % 1500 }, (_, part) => hash('md5', `${index} ${part}`)).join(
      'さ',
    ),
  );
  const unzipped = await Promise.all(
    texts.map(async (text) => String(gunzipSync(await gzip(text)))),
  );
  expect(unzipped.filter((text, index) => text !== texts[index])).toHaveLength(0);
});

test('an answer is gzipped only for a client that accepts it, and has few headers', async () => {
  const ask = (accepted) =>
    world.server().inject({ url: '/openapi.json', headers: { 'accept-encoding': accepted } });
  const { headers, rawPayload } = await ask('gzip, deflate, br');
  expect(Object.keys(headers).sort()).toEqual([
    'connection',
    'content-encoding',
    'content-length',
    'content-security-policy',
    'content-type',
    'date',
    'strict-transport-security',
    'vary',
    'x-content-type-options',
  ]);
  for (const accepted of ['', 'br', 'gzip;q=0']) {
    expect((await ask(accepted)).body).toBe(String(gunzipSync(rawPayload)));
  }
});
