import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { exchangeApi, refuse } from '@horti/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, serializerCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import { createAuthenticator } from '../auth/index.ts';
import { type Exchange, type Feature, handleError, Router, sendProblem } from '../platform/index.ts';
import { serveWebApp } from './web-app.ts';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 32 * 1024;

export async function buildHttp(
  exchange: Exchange,
  features: readonly Feature[],
  isReady: () => boolean,
): Promise<FastifyInstance> {
  const app = Fastify({
    // Requests are logged at debug level: a trial's log is where people look for their sign-in code.
    loggerInstance: exchange.log.child(
      {},
      { level: exchange.log.isLevelEnabled('debug') ? 'debug' : 'warn' },
    ) as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BYTES,
    forceCloseConnections: true,
    frameworkErrors: (_error, _request, reply) => sendProblem(reply, refuse('not_found')),
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  acceptEmptyJson(app);

  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await describeApi(app);

  app.addHook('onRequest', async (request, reply) => {
    if (!/^\/(api|media)\b/.test(request.url)) return undefined;
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    return isReady() ? undefined : sendProblem(reply, refuse('starting'));
  });

  const router = new Router(app, exchange, createAuthenticator(exchange));
  const { mode, feeBasisPoints } = exchange.settings;
  router.handle(exchangeApi.health, async () => ({ status: 'ready' as const }));
  router.handle(exchangeApi.describe, async () => ({ mode, feeBasisPoints, now: exchange.clock.now().toISOString() }));
  for (const feature of features) feature.routes?.(router, exchange);
  await serveWebApp(app, exchange.settings);
  return app;
}

/** Clients often label every request as JSON, even one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Horticulture Trading Exchange', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
