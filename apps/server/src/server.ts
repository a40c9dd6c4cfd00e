import type { FastifyInstance } from 'fastify';
import { storeMissingFirstNames } from './features/accounts/first-names';
import type { Context } from './features/context';
import { createContext, type ContextOptions } from './features/create-context';
import { buildHttp, type HttpOptions } from './http';
import { startJobs } from './jobs';
import { serveRealtime } from './realtime';

export type Server = FastifyInstance & { context: Context };

/** Everything but listening. Closing it drains requests, sockets and jobs, not the database. */
export async function buildServer(options: ContextOptions & HttpOptions): Promise<Server> {
  const context = await createContext(options);
  await storeMissingFirstNames(context.db);
  const app = await buildHttp(context, options);
  const stopRealtime = serveRealtime(app.server, context);
  const stopJobs = await startJobs(context);
  app.addHook('preClose', stopRealtime);
  app.addHook('onClose', async () => {
    await stopJobs();
    await context.events.close();
  });
  return Object.assign(app, { context });
}
