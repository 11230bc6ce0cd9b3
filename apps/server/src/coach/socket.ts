import { randomUUID } from 'node:crypto';

import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { connectModel, type LanguageModel } from '@vena/coach/model';
import { askSchema, type ServerFrame } from '@vena/core/coach';
import { dayIn } from '@vena/core/dates';
import { screenEmergency } from '@vena/core/safety';

import { holdSocket, openScope, type Caller } from '../access';
import { verifyAccessToken } from '../auth';
import { forbidden, invalid, toRefusal, validate } from '../http';
import type { Services } from '../services';
import type { OpenedTests } from '../tests';
import { respond, STOPPED } from './respond';

const SIGN_IN_MS = 10_000;
const MESSAGES_PER_MINUTE = 20;
/** Nobody who needs an ambulance is told to wait, but the socket cannot be flooded that way either. */
const EMERGENCY_ALLOWANCE = 20;
const POLICY_VIOLATION = 1008;

interface Coach {
  services: Services;
  model: LanguageModel | null;
  /** Counts a message, and says how many more the member may send this minute. */
  countMessage: (request: FastifyRequest) => Promise<number>;
}

const readBearer = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.replace(/^Bearer /i, '');

async function identify(services: Services, token: string): Promise<Caller> {
  const { role, ...caller } = await verifyAccessToken(services, token);
  if (role !== 'member') throw forbidden();
  return caller;
}

function parseFrame(data: Buffer): Record<string, unknown> {
  try {
    return { ...(JSON.parse(data.toString()) as object) };
  } catch {
    throw invalid('unreadable', 'A frame must be JSON.');
  }
}

function converse(
  { services, model, countMessage }: Coach,
  socket: WebSocket,
  request: FastifyRequest
): void {
  let token = readBearer(request) ?? '';
  let replying: AbortController | null = null;
  const opened: OpenedTests = new Map();
  const send = (frame: ServerFrame): void => socket.send(JSON.stringify(frame));
  const deadline = setTimeout(() => request.caller ?? socket.close(POLICY_VIOLATION), SIGN_IN_MS);

  async function ask(frame: unknown, signal: AbortSignal): Promise<void> {
    // The token is checked for every message, since a socket outlives it.
    const caller = (request.caller = await identify(services, token));
    const { text, id = randomUUID() } = validate(askSchema, frame, {
      today: dayIn(null, services.clock()),
    });
    const left = await countMessage(request);
    if (left < 0 && (left < -EMERGENCY_ALLOWANCE || !screenEmergency(text)))
      throw invalid(
        'too_many_requests',
        'That is a lot of messages. Wait a minute, then send it again.'
      );
    await respond(services, model, caller, { id, text: text.trim() }, { send, signal, opened });
  }

  async function receive(data: Buffer): Promise<void> {
    const frame = parseFrame(data);
    if (frame.type === 'stop') return replying?.abort(STOPPED);
    if (frame.type === 'auth') {
      token = typeof frame.token === 'string' ? frame.token : '';
      const caller = await identify(services, token);
      await openScope(services, caller);
      request.caller = caller;
      holdSocket(services, caller, socket);
      return send({ type: 'ready' });
    }
    if (frame.type !== 'ask')
      throw invalid('unreadable', 'A frame has the type ask, stop or auth.');
    if (replying) throw invalid('busy', 'Wait for the reply, or stop it, before asking again.');
    replying = new AbortController();
    await ask(frame, replying.signal).finally(() => (replying = null));
  }

  function refuse(err: unknown): void {
    const refusal = toRefusal(err);
    if (!refusal) services.log.error({ err }, 'the coach failed');
    const { code = 'server_error', message = 'The coach could not answer. Please try again.' } =
      refusal?.body ?? {};
    send({ type: 'error', code, message });
    if (refusal?.status === 401 || refusal?.status === 403) socket.close(POLICY_VIOLATION);
  }

  // The screen's patterns compile on first use, which is better spent while the member is typing.
  screenEmergency('hello');
  if (request.caller) holdSocket(services, request.caller, socket);
  socket.on('message', (data: Buffer) => void receive(data).catch(refuse));
  socket.on('close', () => {
    clearTimeout(deadline);
    replying?.abort();
  });
}

function limitMessages(app: FastifyInstance, { settings }: Services): Coach['countMessage'] {
  if (!settings.rateLimits) return () => Promise.resolve(Infinity);
  const check = app.createRateLimit({
    max: MESSAGES_PER_MINUTE + EMERGENCY_ALLOWANCE,
    timeWindow: 60_000,
  });
  return async request => {
    const limit = await check(request);
    if (limit.isAllowed) return Infinity;
    return limit.isExceeded ? -Infinity : limit.remaining - EMERGENCY_ALLOWANCE;
  };
}

/** A client signs in by the bearer header or, since browsers cannot set one, by an `auth` frame. */
export function serveCoach(app: FastifyInstance, services: Services): void {
  const { languageModel } = services.settings;
  const coach = {
    services,
    model: languageModel && connectModel(languageModel),
    countMessage: limitMessages(app, services),
  };
  app.get(
    '/coach',
    {
      websocket: true,
      config: { access: 'public' },
      async preValidation(request) {
        const token = readBearer(request);
        if (token !== undefined) request.caller = await identify(services, token);
      },
    },
    (socket, request) => converse(coach, socket, request)
  );
}
