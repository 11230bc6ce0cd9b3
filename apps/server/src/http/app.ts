import { readFileSync } from 'node:fs';

import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import { verifyAccessToken } from '../auth';
import type { Services } from '../services';
import { forbidden, notFound, Refusal, toRefusal } from './errors';
import { describeRoute, serveOpenApi } from './openApi';
import type { Access, Route } from './route';
import { serveWebApp } from './webApp';

const BODY_LIMIT = 1024 * 1024;
const REQUESTS_PER_MINUTE = 1200;

export interface RegisteredRoute {
  method: string;
  url: string;
  access: Access;
}

function answerError(err: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(err);
  if (!refusal) request.log.error({ err, route: request.routeOptions.url }, 'request failed');
  void reply
    .code(refusal?.status ?? 500)
    .type('application/json')
    .send(
      refusal?.body ?? {
        code: 'server_error',
        message: 'Something went wrong on our side. Please try again.',
      }
    );
}

/** Denies by default: a route must say who may call it, and the token is checked before the body is read. */
function guardRoutes(app: FastifyInstance, services: Services): RegisteredRoute[] {
  const registered: RegisteredRoute[] = [];
  app.decorateRequest('caller', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
    registered.push({ method: String(method), url, access: config.access });
  });
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const { role, ...caller } = await verifyAccessToken(services, token ?? '');
    if (!access?.includes(role)) throw forbidden();
    request.caller = caller;
  });
  return registered;
}

function addRoute(app: FastifyInstance, services: Services, route: Route): void {
  const { method, url, access, perMinute } = route;
  app.route({
    method,
    url,
    config: {
      access,
      describe: () => describeRoute(route),
      ...(perMinute && { rateLimit: { max: perMinute } }),
    },
    handler: async (request, reply) => {
      const answer = await route.run(services, request, reply);
      return answer === undefined ? reply.code(204).send() : reply.send(answer);
    },
  });
}

/** Clients send a JSON content type on requests that have no body, too. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text: string, done) => {
      if (text) void parse(request, text, done);
      else done(null, undefined);
    }
  );
}

/** In production, what did not reach the proxy over HTTPS is refused, save for the health check. */
function refusePlainHttp(app: FastifyInstance, { settings }: Services): void {
  app.addHook('onRequest', ({ protocol, routeOptions }, _reply, done) => {
    const plain =
      settings.mode === 'production' && protocol !== 'https' && routeOptions.url !== '/health';
    done(
      plain
        ? new Refusal(403, { code: 'https_needed', message: 'Vena answers only over HTTPS.' })
        : undefined
    );
  });
}

export async function buildApp(
  services: Services
): Promise<{ app: FastifyInstance; routes: RegisteredRoute[] }> {
  const { settings, subjects } = services;
  const app: FastifyInstance = fastify({
    loggerInstance: services.log,
    https: settings.tls && {
      cert: readFileSync(settings.tls.cert),
      key: readFileSync(settings.tls.key),
    },
    trustProxy: settings.trustProxy ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 300_000,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  acceptEmptyJson(app);
  if (settings.trustProxy) refusePlainHttp(app, services);
  // The pattern, never the address, which can name a marker or a day.
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request'
    );
    done();
  });

  const production = settings.mode === 'production';
  await app.register(helmet, {
    strictTransportSecurity: production,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: production ? [] : null,
      },
    },
  });
  await app.register(cookie);
  await app.register(websocket, { options: { maxPayload: 64 * 1024 } });
  const routes = guardRoutes(app, services);
  if (settings.rateLimits) {
    await app.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: 60_000,
      keyGenerator: request => request.caller?.userId ?? request.ip,
    });
  }
  await serveOpenApi(app);
  await serveWebApp(app, settings.webDir);
  for (const subject of subjects) {
    await subject.setUp?.(app, services);
    for (const route of subject.routes ?? []) addRoute(app, services, route);
  }
  return { app, routes };
}
