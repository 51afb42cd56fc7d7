import { notificationsApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { countUnread, listNotifications, markRead } from './inbox.ts';
import { pushJob, receiptChecks, registerDevice } from './push.ts';

export const notifications: Feature = {
  routes(router, { db }) {
    router.handle(notificationsApi.list, ({ actor, query }) => listNotifications(db, actor.id, query));
    router.handle(notificationsApi.countUnread, async ({ actor }) => ({ count: await countUnread(db, actor.id) }));
    router.write(notificationsApi.registerDevice, (tx, { actor, body }) => registerDevice(tx, actor, body));
    router.handle(notificationsApi.markRead, async ({ actor, body }) => {
      await markRead(db, actor.id, body.id);
      return {};
    });
  },
  jobs: [pushJob],
  deadlines: [receiptChecks],
};
