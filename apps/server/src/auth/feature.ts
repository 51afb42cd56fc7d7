import { authApi } from '@horti/core';
import { type Feature, localeOf } from '../platform/index.ts';
import { requestCode, signIn } from './codes.ts';
import { addOperator, listOperators } from './operators.ts';
import { revokeSessions } from './sessions.ts';
import { toUser } from './users.ts';

export const auth: Feature = {
  routes(router, exchange) {
    const { db, clock } = exchange;
    router.handle(authApi.requestCode, ({ body, http: { request } }) =>
      requestCode(exchange, { contact: body.contact, address: request.ip, locale: localeOf(request) }),
    );
    router.handle(authApi.signIn, ({ body }) => signIn(exchange, body));
    router.write(authApi.signOut, (tx, { actor }) => revokeSessions(tx, actor, 'this'));
    router.write(authApi.signOutEverywhere, (tx, { actor }) => revokeSessions(tx, actor, 'all'));
    router.handle(authApi.me, async ({ actor }) =>
      toUser(
        await db.selectFrom('users').selectAll().where('id', '=', actor.id).executeTakeFirstOrThrow(),
        clock.now(),
      ),
    );
    router.handle(authApi.listOperators, async () => ({ items: await listOperators(db) }));
    router.write(authApi.addOperator, (tx, { actor, body }) => addOperator(tx, actor.id, body.contact));
  },
};
