import { LIVE_PATH } from '@horti/core';
import '@fastify/websocket';
import { createAuthenticator } from '../auth/index.ts';
import type { Feature } from '../platform/index.ts';
import { serveConnection } from './connection.ts';
import { Hub } from './hub.ts';

export const live: Feature = {
  routes({ app }, exchange) {
    const hub = new Hub();
    const context = { exchange, hub, authenticate: createAuthenticator(exchange) };
    app.addHook('onReady', () =>
      exchange.listen(
        (announcement) => hub.deliver(announcement),
        () => hub.dropEveryone(),
      ),
    );
    app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => serveConnection(context, socket));
  },
};
