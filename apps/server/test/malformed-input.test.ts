import { errorBodySchema, limits, requestFor, routes } from '@crew-meetup/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { on } from './support/caller';
import { twoPhotos } from './support/pictures';
import { hangWith, profileWith, useWorld } from './support/world';

const world = useWorld();
const SEED = 20270106;

const nastyText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b@crew.test',
      'abc\0',
      '\ud800',
      'abc\udc00',
      '\u202e',
      '%',
      '%00',
      '../..',
      '__proto__',
      `'; --`,
    ],
    ...[
      '-1',
      '0',
      '1e400',
      '2147483648',
      '999999999999999',
      '9'.repeat(40),
      'NaN',
      '1.5',
      'x'.repeat(9000),
    ],
    ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-13-01T25:61:00Z', '0000-01-01T00:00:00Z'],
    ...['9999-12-31T23:59:59-23:59', '2027-01-06T12:30:00.1234567890123Z', '+44\0', '+'.repeat(30)],
    ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'QQQ'],
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const nasty = fc.oneof(
  { weight: 4, arbitrary: nastyText },
  fc.constantFrom(null, undefined, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null], [['a']]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Good values by field name, so that one bad field at a time reaches as deep as it can. */
async function setScene() {
  const raj = await world.member('Raj', { identifier: { email: 'raj@staff.test' } });
  const bea = await world.member('Bea');
  const { submission } = await world.applicant();
  const hang = await world.hang(raj, {}, bea);
  const post = await bea.createPost({ body: { type: 'tip', title: 'Tip', body: 'Text' } });
  const complaint = { targetType: 'post', targetId: post.id, reason: 'spam' };
  const report = await raj.createReport({ body: complaint });
  const good = {
    ...profileWith(),
    ...hangWith(),
    ...complaint,
    ...{
      email: 'a@crew.test',
      code: '123456',
      type: 'tip',
      body: 'Text',
      airportIata: 'LHR',
      ids: [],
    },
    ...{ via: 'hang', viaId: hang.id, userId: bea.id, kind: 'badge', action: 'dismiss', cap: 5 },
    ...{
      plan: 'annual',
      store: 'local',
      transactionId: 'receipt',
      state: 'rejected',
      hangId: hang.id,
    },
  };
  const subjects = {
    hangs: hang,
    posts: post,
    verifications: submission,
    reports: report,
    people: bea,
  };
  const idIn = (path) => subjects[/(\w+)\/:id/.exec(path)?.[1]]?.id;
  return { raj, hang, good, idIn };
}

const fieldsOf = (schema) =>
  schema?.options ? schema.options.flatMap(fieldsOf) : Object.keys(schema?.shape ?? {});
const inUrl = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

test('no route answers malformed input with a 500', async () => {
  const { raj, good, idIn } = await setScene();
  const files = await twoPhotos();
  // A change that got through would send Raj back to review.
  const applicant = await world.applicant();
  const statuses = new Set();

  for (const [name, route] of Object.entries(routes)) {
    const slots = [
      ...['params', 'query', 'body'].flatMap((part) =>
        fieldsOf(route[part]).map((field) => [part, field]),
      ),
      ...(route.files ? Object.keys(profileWith()).map((field) => ['profile', field]) : []),
      ...(route.body && !route.files ? [['whole', 'body']] : []),
      ...(route.airport ? [['header', 'airport']] : []),
      ...(route.creates ? [['header', 'idempotencyKey']] : []),
    ];
    const goodPart = (part) =>
      Object.fromEntries(
        fieldsOf(route[part]).map((field) => [
          field,
          field === 'id' ? idIn(route.path) : good[field],
        ]),
      );

    for (const [slot, [part, field]] of slots.entries()) {
      await world.sql('delete from rate_limits');
      for (const value of fc.sample(nasty, {
        seed: SEED + name.length * 100 + slot,
        numRuns: 20,
      })) {
        const input = {
          params: goodPart('params'),
          query: goodPart('query'),
          body: goodPart('body'),
          files,
        };
        if (part === 'whole') input.body = value;
        else if (part === 'header') input[field] = encodeURI(inUrl(value) ?? '');
        else if (part === 'profile') input.body.profile = profileWith({ [field]: value });
        else input[part][field] = part === 'body' ? value : inUrl(value);
        const response = await (route.files ? applicant : raj).send(name, input);
        expect(response.statusCode, `${name} ${field} ${JSON.stringify(value)}`).toBeLessThan(500);
        if (response.statusCode >= 400) errorBodySchema.parse(response.json());
        statuses.add(response.statusCode);
      }
    }
  }
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 404, 409]));
  expect((await raj.getMe()).status).toBe('verified');
});

test('no socket frame, however malformed, is a fault or closes the socket', async () => {
  const { raj, hang } = await setScene();
  const socket = await world.socketOf(raj);
  const frame = fc
    .tuple(
      fc.constantFrom('join_hang', 'leave_hang', 'message', 'watch_airport', 'ping'),
      fc.constantFrom('type', 'hangId', 'body', 'clientId', 'airportIata'),
      nasty,
    )
    .map(([type, field, value]) => ({
      type,
      hangId: hang.id,
      body: 'Hi',
      airportIata: 'LHR',
      [field]: value,
    }));
  const texts = fc
    .oneof({ weight: 5, arbitrary: frame }, nasty)
    .map((value) => JSON.stringify(value) ?? '');
  for (const text of [...fc.sample(texts, { seed: SEED, numRuns: 400 }), '{', '['.repeat(30_000)])
    socket.send(text);
  await socket.follow(await world.hang(raj));
  socket.send({ type: 'message', hangId: hang.id, body: '', clientId: 'last' });
  await expect.poll(() => socket.of('error').at(-1).clientId).toBe('last');
  const codes = new Set(socket.of('error').map(({ error }) => error.code));
  expect(codes).toContain('invalid_input');
  expect(codes).not.toContain('internal');
});

test.each([
  ['broken JSON', 'application/json', '{"title":', 400, /valid JSON/],
  [
    'deep JSON',
    'application/json',
    '['.repeat(100_000) + ']'.repeat(100_000),
    400,
    /nest 8 levels/,
  ],
  ['bytes that aren’t UTF-8', 'application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22]), 400, /./],
  ['a form', 'application/x-www-form-urlencoded', 'title=x', 400, /application\/json/],
  [
    'too large a body',
    'application/json',
    `"${'x'.repeat(limits.request.bodyBytes)}"`,
    413,
    /256 KB/,
  ],
])('%s is refused with its cause', async (_, type, body, status, cause) => {
  const { token } = await world.member();
  const request = requestFor(routes.createPost, {}, token);
  const response = await world
    .server()
    .inject({ ...request, body, headers: { ...request.headers, 'content-type': type } });
  expect([response.statusCode, response.json().error.message]).toEqual([
    status,
    expect.stringMatching(cause),
  ]);
});

test('a body-less POST may still say that it is JSON', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const request = requestFor(routes.joinHang, on(await world.hang(ann)), bea.token);
  const headers = { ...request.headers, 'content-type': 'application/json' };
  expect((await world.server().inject({ ...request, headers })).statusCode).toBe(200);
});

test('the OpenAPI description has every route', async () => {
  const { paths } = (await world.server().inject('/openapi.json')).json();
  const described = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(paths['/hangs/{id}/join'].post.responses[409].description).toContain('full');
});
