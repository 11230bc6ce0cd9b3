import type { FastifyReply, FastifyRequest } from 'fastify';
import type { InferType, Schema } from 'yup';

import type { Role } from '@vena/core/account';
import { dayIn, type Day } from '@vena/core/dates';

import { openScope, writeAs, type Caller, type Scope } from '../access';
import type { Services } from '../services';
import { notFound, signedOut } from './errors';
import { answerOnce } from './idempotency';
import { countUse } from './usage';
import { isUuid, validate } from './validate';

export type Access = readonly Role[] | 'public';
export const ANY_ROLE: readonly Role[] = ['member', 'doctor', 'admin'];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The server refuses to start with a route that lacks this. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set before the body is read, on every route that is not public. */
    caller: Caller | null;
  }
}

type ParamNames<Url> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Url extends `${string}:${infer Name}`
    ? Name
    : never;
type Parsed<Shape> = Shape extends Schema ? InferType<Shape> : undefined;
type MaybeSchema = Schema | undefined;

interface Description<Url = string, Body = MaybeSchema, Query = MaybeSchema> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id` or `…Id` that is no UUID gives 404. */
  url: Url;
  summary: string;
  body?: Body;
  query?: Query;
  /** A limit tighter than the general one. */
  perMinute?: number;
}

interface Input<Url, Body, Query> {
  params: Record<ParamNames<Url>, string>;
  body: Parsed<Body>;
  query: Parsed<Query>;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route extends Description {
  access: Access;
  run: (services: Services, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

function readInput<Url, Body extends MaybeSchema, Query extends MaybeSchema>(
  { body, query }: Description<Url, Body, Query>,
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  today: Day
): Input<Url, Body, Query> {
  const params = request.params as Record<string, string>;
  for (const [name, value] of Object.entries(params)) {
    if (!/^id$|Id$/.test(name)) continue;
    if (!isUuid(value)) throw notFound();
    params[name] = value.toLowerCase();
  }
  return {
    params,
    body: (body && validate(body, request.body, { today })) as Parsed<Body>,
    query: (query && validate(query, { ...(request.query as object) }, { today })) as Parsed<Query>,
    services,
    request,
    reply,
  };
}

interface Guarded<Url, Body, Query, Prepared> extends Description<Url, Body, Query> {
  role: Role | readonly Role[];
  /** Slow work that must hold no transaction, such as reading a report. */
  prepare?: (input: Input<Url, Body, Query> & { me: Scope }) => Promise<Prepared>;
  /** Returns the answer; nothing gives 204. Unless the method is GET, it runs in one transaction. */
  handle: (input: Input<Url, Body, Query> & { me: Scope; prepared: Prepared }) => unknown;
  /** For a write that leaves no account to keep an answer for. */
  keepsNoAnswer?: true;
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw signedOut();
  return request.caller;
}

export function route<
  Url extends string,
  Body extends MaybeSchema = undefined,
  Query extends MaybeSchema = undefined,
  Prepared = undefined,
>(definition: Guarded<Url, Body, Query, Prepared>): Route {
  const { method, role, prepare, handle, keepsNoAnswer } = definition;
  return {
    ...definition,
    access: typeof role === 'string' ? [role] : role,
    async run(services, request, reply) {
      const caller = callerOf(request);
      const inputFor = (me: Scope) => ({
        ...readInput(definition, services, request, reply, me.today),
        me,
      });
      const prepared = (prepare &&
        (await prepare(inputFor(await openScope(services, caller))))) as Prepared;
      const answer = (me: Scope) => handle({ ...inputFor(me), prepared });
      if (method === 'GET') return answer(await openScope(services, caller));
      return writeAs(services, caller, async me => {
        countUse(me, request);
        return keepsNoAnswer ? await answer(me) : answerOnce(me, request, () => answer(me));
      });
    },
  };
}

/** A route that needs no sign-in. It opens its own transaction if it needs one. */
export function publicRoute<
  Url extends string,
  Body extends MaybeSchema = undefined,
  Query extends MaybeSchema = undefined,
>(
  definition: Description<Url, Body, Query> & {
    handle: (input: Input<Url, Body, Query>) => unknown;
  }
): Route {
  return {
    ...definition,
    access: 'public',
    run: async (services, request, reply) =>
      await definition.handle(
        readInput(definition, services, request, reply, dayIn(null, services.clock()))
      ),
  };
}
