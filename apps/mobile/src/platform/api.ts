import { LANGUAGE_TAGS, problemSchema, type RequestOf, type ResponseOf, type Route, SECOND_MS } from '@horti/core';
import { ApiFailure } from './failure.ts';
import { currentLocale } from './i18n.ts';
import { withSavedKey } from './idempotency.ts';
import { SERVER_URL } from './server-url';
import { currentSession, endSession } from './session.ts';

const TIMEOUT_MS = 45 * SECOND_MS;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** Calls one of core's routes. Rejects with an `ApiFailure`. */
export function call<R extends Route>(route: R, request: RequestOf<R>): Promise<ResponseOf<R>> {
  const { body } = request as RequestParts;
  const url = urlOf(route, request);
  if (!route.commits) return send(route, url, body, {});
  return withSavedKey(url, body, (key) => send(route, url, body, { 'Idempotency-Key': key }));
}

export function urlOf<R extends Route>(route: R, request: RequestOf<R>): string {
  const { params = {}, query = {} } = request as RequestParts;
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${SERVER_URL}${path}${search && `?${search}`}`;
}

export function requestHeaders(): Record<string, string> {
  const token = currentSession()?.token;
  return { 'Accept-Language': LANGUAGE_TAGS[currentLocale()], ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Turns a reply into the route's answer, or throws its refusal. */
export function readAnswer<R extends Route>(route: R, status: number, text: string): ResponseOf<R> {
  const json = parseJson(text);
  if (status >= 200 && status < 300) return route.response.parse(json) as ResponseOf<R>;

  const problem = problemSchema.safeParse(json).data ?? null;
  if (problem?.code === 'sign_in_required' && currentSession()) endSession();
  throw new ApiFailure(problem);
}

async function send<R extends Route>(
  route: R,
  url: string,
  body: unknown,
  headers: Record<string, string>,
): Promise<ResponseOf<R>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  let reply: { status: number; text: string };
  try {
    const response = await fetch(url, {
      method: route.method,
      headers: { ...requestHeaders(), ...headers, ...(body !== undefined && { 'Content-Type': 'application/json' }) },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: timeout.signal,
    });
    reply = { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new ApiFailure(null, { cause });
  } finally {
    clearTimeout(timer);
  }
  return readAnswer(route, reply.status, reply.text);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    // A proxy or a captive portal answered in the exchange's place.
    throw new ApiFailure(null, { cause });
  }
}
