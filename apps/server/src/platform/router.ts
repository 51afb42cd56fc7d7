import {
  type CheckedRequestOf,
  check,
  isRefusal,
  problemSchema,
  type Refusal,
  type ResponseOf,
  type Route,
  refuse,
  refuseAccess,
} from '@horti/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { SignedInActor } from './actor.ts';
import { canonicalJson } from './digest.ts';
import type { Exchange, Tx } from './exchange.ts';
import { type Intent, once, wasUsed } from './idempotency.ts';
import { RefusedInput, sendProblem } from './problems.ts';

const KEY_HEADER = 'idempotency-key';
const keyHeader = z.looseObject({ [KEY_HEADER]: z.string().regex(/^[\x20-\x7e]{1,200}$/) });

export type Call<R extends Route> = CheckedRequestOf<R> & {
  actor: R['access'] extends 'public' ? null : SignedInActor;
  intent: R['commits'] extends true ? Intent : null;
  http: { request: FastifyRequest; reply: FastifyReply };
};

type Answer<R extends Route> = Promise<ResponseOf<R> | Refusal>;

/** Binds the routes that core declares to use cases, with access, validation, idempotency and refusals handled. */
export class Router {
  /** For the few things that are not a JSON route: the socket, and files. */
  readonly app: FastifyInstance;
  readonly #exchange: Exchange;
  readonly #authenticate: (token: string) => Promise<SignedInActor | null>;
  readonly #actors = new WeakMap<FastifyRequest, SignedInActor>();

  constructor(
    app: FastifyInstance,
    exchange: Exchange,
    authenticate: (token: string) => Promise<SignedInActor | null>,
  ) {
    this.app = app;
    this.#exchange = exchange;
    this.#authenticate = authenticate;
  }

  /** The use case runs in one transaction, and only once per key if the route commits someone. */
  write<R extends Route>(route: R, useCase: (tx: Tx, call: Call<R>) => Answer<R>): void {
    this.handle(route, (call) =>
      this.#exchange.transact((tx) =>
        call.intent ? once(tx, call.intent, () => useCase(tx, call)) : useCase(tx, call),
      ),
    );
  }

  /** A handler that answers with a file returns its bytes, and sets their type on the reply. */
  handle<R extends Route>(route: R, handler: (call: Call<R>) => Promise<ResponseOf<R> | Buffer | Refusal>): void {
    this.app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      validatorCompiler:
        ({ schema, httpPart }) =>
        (input) =>
          validate(schema as z.ZodType, httpPart, input),
      // Before the body is read, so that a stranger cannot make us parse an upload.
      onRequest: async (request, reply) => {
        const refusal = await this.#admit(route, request);
        return refusal ? sendProblem(reply, refusal) : undefined;
      },
      handler: async (request, reply) => {
        const answer = await handler(this.#callOf(route, request, reply));
        return isRefusal(answer) ? sendProblem(reply, answer) : answer;
      },
    });
  }

  async #admit(route: Route, request: FastifyRequest): Promise<Refusal | null> {
    if (route.access === 'public') return null;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token === undefined ? null : await this.#authenticate(token);
    if (!actor) return refuse('sign_in_required');
    this.#actors.set(request, actor);

    // A repeat gets its first answer and does nothing new, whatever has become of the user since.
    const refusal = refuseAccess(actor, route.access);
    const isRepeat =
      refusal && route.commits && (await wasUsed(this.#exchange.db, actor.id, String(request.headers[KEY_HEADER])));
    return isRepeat ? null : refusal;
  }

  #callOf<R extends Route>(route: R, request: FastifyRequest, reply: FastifyReply): Call<R> {
    const { params, query } = request;
    const body = route.body && request.body;
    const actor = this.#actors.get(request) ?? null;
    const intent =
      actor && route.commits
        ? {
            userId: actor.id,
            key: request.headers[KEY_HEADER],
            // Keyed, because a body may hold a card number.
            fingerprint: this.#exchange.secrets.digest(canonicalJson([route.method, route.path, params, body])),
          }
        : null;
    return { params, query, body, actor, intent, http: { request, reply } } as Call<R>;
  }
}

function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.commits && { headers: keyHeader }),
    response: {
      200: route.response,
      default: { description: 'A refusal', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

function validate(schema: z.ZodType, part: string | undefined, input: unknown): { value: unknown } | { error: Error } {
  const checked = check(schema, part === 'querystring' ? withoutEmpty(input as object) : input);
  if (checked.ok) return { value: checked.value };
  if (part === 'params') return { error: new RefusedInput(refuse('not_found')) };
  if (part === 'headers') return { error: new RefusedInput(refuse('idempotency_key_required')) };
  return { error: new RefusedInput(refuse('invalid_input', { fields: checked.fields })) };
}

/** `?mode=&q=` filters on nothing. */
function withoutEmpty(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
