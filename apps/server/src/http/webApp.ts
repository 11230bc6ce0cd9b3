import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PAGES = ['/', '/app', '/app/*', '/console', '/console/*'];
/** The export puts a hash of the content into every name under these. */
const HASHED = /^(_expo\/static|assets)\//;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    serve: false,
    cacheControl: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { config: { access: 'public', rateLimit: false } } as const;
  for (const page of PAGES) {
    app.get(page, options, (_request, reply) =>
      reply.header('cache-control', 'no-cache').sendFile('index.html')
    );
  }
  app.get<{ Params: { '*': string } }>('/*', options, ({ params: { '*': path } }, reply) =>
    reply
      .header(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
      )
      .sendFile(path)
  );
}
