import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import { addPageHeaders } from './security-headers';

const PREFIX = '/app';
/** These files have their content's hash in their names. */
const NEVER_CHANGES = /[\\/]_expo[\\/]static[\\/]|\.[0-9a-f]{32}[.@]/;
const NAMES_A_FILE = /\.\w+(\?|$)/;

/** The app's web build. Any screen's address gets its one page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', (_, reply) => reply.redirect(`${PREFIX}/`));
  await app.register(
    async (web) => {
      web.addHook('onRequest', addPageHeaders);
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          const kept = NEVER_CHANGES.test(path);
          response.setHeader('cache-control', kept ? 'max-age=31536000, immutable' : 'no-cache');
          response.setHeader('vary', 'accept-encoding');
        },
      });
      web.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !NAMES_A_FILE.test(request.url);
        if (!isScreen) throw new Failure('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: PREFIX },
  );
}
