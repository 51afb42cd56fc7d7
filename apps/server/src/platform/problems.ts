import { LOCALES, type Locale, type Refusal, refuse, toProblem } from '@horti/core';
import accepts from 'accepts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Carries a refusal out of Fastify's validation step, which reports only errors. */
export class RefusedInput extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

export function localeOf(request: FastifyRequest): Locale {
  return (accepts(request.raw).languages([...LOCALES]) || LOCALES[0]) as Locale;
}

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const problem = toProblem(refusal, localeOf(reply.request));
  if ('retryAfterSeconds' in refusal) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof RefusedInput) return sendProblem(reply, error.refusal);
  if (error.statusCode === 413) return sendProblem(reply, refuse('request_too_large'));
  if (error.statusCode !== undefined && error.statusCode < 500) return sendProblem(reply, refuse('malformed_request'));

  request.log.error({ err: error }, 'a request failed');
  return sendProblem(reply, refuse('server_fault'));
}
