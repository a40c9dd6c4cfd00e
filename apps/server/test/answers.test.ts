import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { bindRoute } from '../src/http/bind-route';

test('an answer has what its schema names and nothing else, whatever its shape', async () => {
  const output = z.object({
    note: z.string().optional(),
    seats: z.array(z.number()),
    people: z.array(z.object({ name: z.string() })),
  });
  const app = fastify();
  bindRoute(app, {}, { method: 'GET', path: '/', access: 'public', output }, async () => ({
    seats: [1, 2],
    people: [{ name: 'さくら', birthDate: '1992-03-14' }],
    secret: true,
  }));
  const { body, headers } = await app.inject('/');
  expect(body).toBe('{"seats":[1,2],"people":[{"name":"さくら"}]}');
  expect(headers['content-type']).toBe('application/json; charset=utf-8');
});
