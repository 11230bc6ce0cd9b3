import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';

import type { Route } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Not given as the route's `schema`, or Fastify would validate with it beside yup. */
    describe?: () => FastifySchema;
  }
}

export function describeRoute({ summary, access, body, query }: Route): FastifySchema {
  return {
    summary,
    ...(access !== 'public' && {
      description: `Roles: ${access.join(', ')}.`,
      security: [{ bearer: [] }],
    }),
    ...(body && { body: convertSchema(body) }),
    ...(query && { querystring: convertSchema(query) }),
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vena', version: '0.1.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({ url, schema: route.config?.describe?.() ?? { hide: true } }),
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
