import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

const PREFIX = '/console';
// These files have a hash of their content in their names.
const HASHED_FILE = /^\/console\/(_expo|assets)\//;

/** Serves the exported web app. Any address that is not a file is a screen. */
export async function serveWebApp(app: FastifyInstance, dir: string): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect(PREFIX));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root: dir,
        preCompressed: true,
        wildcard: false,
        cacheControl: false,
        globIgnore: ['**/*.br', '**/*.gz'],
      });
      web.addHook('onSend', async (request, reply) => {
        const isLasting = HASHED_FILE.test(request.url) && reply.statusCode < 400;
        reply.header('cache-control', isLasting ? 'max-age=31536000, immutable' : 'no-cache');
        reply.header('vary', 'accept-encoding');
      });
      web.get('/*', (request, reply) => {
        if (HASHED_FILE.test(request.url)) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix: PREFIX },
  );
}
