import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { refuse } from '@horti/core';
import type { FastifyInstance } from 'fastify';
import { type Settings, sendProblem } from '../platform/index.ts';

const WEB_APP_FOLDER = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Paths that are never a screen: the API, photos, and anything that looks like a file. */
const NOT_A_SCREEN = /^\/(api|media)\b|^[^?]*\./;

/** Files under these carry a hash of their content in their name. */
const NEVER_CHANGES = /^\/(_expo|assets)\//;

/** The exported web app. Every screen has a URL, and each of them loads the same page. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(async (pages) => {
    await protectPages(pages, settings);
    await pages.register(compress);
    await pages.register(staticFiles, { root: WEB_APP_FOLDER, cacheControl: false, suppressWarning: true });
    pages.addHook('onSend', async (request, reply) => {
      const isKept = reply.statusCode === 200 && NEVER_CHANGES.test(request.url);
      reply.header('cache-control', isKept ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    pages.setNotFoundHandler((request, reply) =>
      request.method === 'GET' && !NOT_A_SCREEN.test(request.url)
        ? reply.sendFile('index.html')
        : sendProblem(reply, refuse('not_found')),
    );
  });
}

async function protectPages(app: FastifyInstance, settings: Settings): Promise<void> {
  const isHttps = settings.mode === 'production';
  const ownOrMade = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ownOrMade,
        mediaSrc: ownOrMade,
        connectSrc: ownOrMade,
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
