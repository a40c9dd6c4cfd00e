import {
  AIRPORT_HEADER,
  airportCode,
  IDEMPOTENCY_HEADER,
  requestKey,
  type Route,
} from '@crew-meetup/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { parseInput } from '../failure';
import { answerInTime } from '../faults';
import { admit, bearerTokenHash, type Viewer } from '../features/viewer';
import type { Context } from '../features/context';
import type { Call, HandlerOf } from '../features/handler';
import { newIdFor } from '../features/new-id';
import { serialiserFor } from './serialise';
import { requireRoomForUpload, withUpload } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    viewer: Viewer | null;
  }
}

function header(request: FastifyRequest, name: string, schema: z.ZodString): string | undefined {
  const value = request.headers[name];
  return value ? parseInput(schema, value, name) : undefined;
}

/** Serves one route: access first, then its schemas, its rate, the handler and the output schema. */
export function bindRoute<R extends Route>(
  app: FastifyInstance,
  context: Context,
  route: R,
  handler: HandlerOf<R>,
): void {
  const { access, output } = route;
  const serialise = output === 'jpeg' ? null : serialiserFor(output);
  const parseBody = (body: unknown): unknown => route.body && parseInput(route.body, body, 'body');

  async function answer(request: FastifyRequest): Promise<unknown> {
    const { viewer } = request;
    const key = route.creates && header(request, IDEMPOTENCY_HEADER, requestKey);
    const call = {
      viewer,
      params: route.params && parseInput(route.params, request.params, 'path'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.files ? undefined : parseBody(request.body ?? {}),
      claimedAirport: (route.airport && header(request, AIRPORT_HEADER, airportCode)) ?? null,
      newId: route.creates && viewer && newIdFor(context.keys, viewer.id, request.url, key),
      address: request.ip,
    };
    if (route.files) requireRoomForUpload(context);
    if (route.rate && viewer) await context.rates.spend(route.rate, viewer.id);
    // The route's schemas have just made this the call that its handler is typed for.
    const run = (whole: object): Promise<unknown> =>
      answerInTime(handler(context, whole as Call<R>));
    if (!route.files) return run(call);
    return withUpload(request, route.files, ({ files, fields }) =>
      run({ ...call, files, body: parseBody(fields) }),
    );
  }

  app.route({
    method: route.method,
    url: route.path,
    // A HEAD of a photo would be logged as a look at it.
    exposeHeadRoute: access === 'public',
    // Before the body, so that a stranger's is never read.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (access === 'public') return;
      const tokenHash = bearerTokenHash(request.headers.authorization);
      request.viewer = admit(
        tokenHash ? await answerInTime(context.viewers.load(tokenHash)) : null,
        access,
      );
    },
    async handler(request, reply) {
      const result = await answer(request);
      reply.type(serialise ? 'application/json; charset=utf-8' : 'image/jpeg');
      return serialise ? serialise(result) : result;
    },
  });
}
