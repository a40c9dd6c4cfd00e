import { limits, MINUTE_MS, routes, type Route, type RouteName } from '@crew-meetup/shared';
import multipart from '@fastify/multipart';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import type { Context } from '../features/context';
import type { HandlerOf } from '../features/handler';
import { handlers } from '../features/handlers';
import { readJson } from '../json';
import { bindRoute } from './bind-route';
import { sendError } from './errors';
import { gzipIfAccepted } from './gzip';
import { addApiHeaders } from './security-headers';
import { serveWebApp } from './web-app';

export interface HttpOptions {
  /** The proxies whose forwarded address is believed. */
  trustProxy?: string[];
  /** The app's web build. */
  webRoot?: string;
}

function unused(): never {
  throw new Error('Declare the route’s schemas in its contract');
}

function readBodiesAsJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  // Many clients name a type even when they send nothing.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (_: unknown, text: string) => (text === '' ? undefined : readJson(text)),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_: unknown, text: string) => {
    if (text === '') return undefined;
    throw new Failure('invalid_input', {
      message: 'Send the body as Content-Type: application/json.',
    });
  });
}

export async function buildHttp(context: Context, options: HttpOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // A line for each request would be a record of who was active when.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: limits.request.bodyBytes,
    connectionTimeout: MINUTE_MS,
    requestTimeout: 10 * MINUTE_MS,
    // Requests already on a connection are answered while the server drains.
    return503OnClosing: false,
    // It would also cut the drain short, which has a deadline of its own.
    pluginTimeout: 0,
    frameworkErrors: sendError,
    // Schemas are zod's. Fastify would otherwise load its own compilers at every start.
    schemaController: { compilersFactory: { buildValidator: unused, buildSerializer: unused } },
  });
  app.decorateRequest('viewer', null);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Failure('not_found', { message: 'There is no such route. See /openapi.json.' });
  });
  readBodiesAsJson(app);
  app.addHook('onRequest', addApiHeaders);
  await app.register(multipart);
  if (options.webRoot) await serveWebApp(app, options.webRoot);

  await app.register(async (api) => {
    api.addHook('onSend', gzipIfAccepted);
    for (const name of Object.keys(routes) as RouteName[]) {
      bindRoute<Route>(api, context, routes[name], handlers[name] as HandlerOf<Route>);
    }
    let description: Promise<object> | undefined;
    api.get(
      '/openapi.json',
      () => (description ??= import('./openapi').then((m) => m.describeApi())),
    );
  });
  return app;
}
