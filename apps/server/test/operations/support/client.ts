import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { requestFor, routes, SOCKET_PATH } from '@crew-meetup/shared';
import { demoRoutes } from '@crew-meetup/shared/demo';
import sharp from 'sharp';
import { expect } from 'vitest';
import { WebSocket } from 'ws';

export const AIRPORT = 'LHR';

const photo = () =>
  sharp({
    create: {
      width: 16,
      height: 16,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();

export function photoForm(selfie, badge) {
  const form = new FormData();
  for (const [kind, bytes] of Object.entries({ selfie, badge })) {
    form.append(kind, new Blob([bytes], { type: 'image/jpeg' }), `${kind}.jpg`);
  }
  return form;
}

/** One person, talking over the network to whichever server `server.url` names at the time. */
export class Client {
  id: string;
  token: string;
  submissionId: string;

  constructor(public server: { url: string }) {}

  /** The same session on another server. */
  on(server) {
    return Object.assign(new Client(server), this, { server });
  }

  /** Rejects only when no answer comes. */
  async ask(name, { form, ...input } = {}) {
    const { url, body, ...request } = requestFor(
      routes[name] ?? demoRoutes[name],
      { airport: AIRPORT, ...input },
      this.token,
    );
    const response = await fetch(this.server.url + url, { ...request, body: form ?? body });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.blob()) };
  }

  /** Tries again while the server says that it is busy, as it may on a loaded machine. */
  async insist(name, input?) {
    const answer = await this.ask(name, input);
    return answer.body.error?.code === 'busy' ? this.insist(name, input) : answer;
  }

  async must(name, input?) {
    const { status, body } = await this.insist(name, input);
    expect(status, `${name}: ${JSON.stringify(body)}`).toBeLessThan(300);
    return body;
  }

  async allPages(name, input = {}) {
    const items = [];
    let cursor;
    do {
      const page = await this.must(name, { ...input, query: { cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async signIn(identifier, postOffice) {
    const body = identifier.includes('@') ? { email: identifier } : { phone: identifier };
    await this.must('startSignIn', { body });
    const code = postOffice.codeFor(identifier);
    const { token, user } = await this.must('finishSignIn', { body: { ...body, code } });
    return Object.assign(this, { token, id: user.id });
  }

  async apply(displayName) {
    const facts = { birthDate: '1990-02-28', gender: 'woman', airlineCode: 'BAW', role: 'cabin' };
    await this.must('putProfile', { body: { displayName, homeBaseIata: AIRPORT, ...facts } });
    const form = photoForm(await photo(), await photo());
    this.submissionId = (await this.must('submitPhotos', { form })).id;
  }

  decide({ submissionId: id }, decision) {
    return this.must('decide', { params: { id }, body: decision });
  }

  async suspend({ id: targetId }, { reportedBy }) {
    const body = { targetType: 'user', targetId, reason: 'unsafe' };
    const { id } = await reportedBy.must('createReport', { body });
    await this.must('resolveReport', { params: { id }, body: { action: 'suspend' } });
  }

  async arriveAsPayingMember() {
    await this.must('recordPurchase', {
      body: { plan: 'founding', store: 'local', transactionId: randomUUID() },
    });
    await this.must('setVisibility', { body: { visible: true, airportIata: AIRPORT } });
  }

  host(maxSize) {
    const startAt = new Date(Date.now() + 6 * 3_600_000).toISOString();
    return this.must('createHang', {
      body: {
        category: 'coffee',
        title: 'Flat whites',
        areaText: 'Arrivals café',
        startAt,
        maxSize,
      },
    });
  }

  async connect() {
    const socket = new WebSocket(this.server.url.replace('http', 'ws') + SOCKET_PATH, {
      headers: { authorization: `Bearer ${this.token}` },
    });
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    socket.on('error', () => {}); // `closed` tells.
    const closed = new Promise((resolve) => socket.once('close', resolve));
    await once(socket, 'open');
    return {
      socket,
      closed,
      received: (type) => frames.filter((frame) => frame.type === type),
      send: (frame) => socket.send(JSON.stringify(frame)),
    };
  }

  /** A socket that is subscribed to the hang's thread. */
  async openThread(hangId) {
    const link = await this.connect();
    link.send({ type: 'join_hang', hangId });
    await expect.poll(() => link.received('subscribed')).toHaveLength(1);
    return {
      ...link,
      heard: () => link.received('message').map(({ body }) => body),
      say: (body, clientId = randomUUID()) =>
        link.send({ type: 'message', hangId, body, clientId }),
    };
  }
}
