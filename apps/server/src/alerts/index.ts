import { alertsApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { deleteSearch, listSearches, saveSearch, searchMatchJob } from './searches.ts';
import { endingReminders, isWatching, listWatched, priceDropJob, setWatch } from './watches.ts';

export const alerts: Feature = {
  routes(router, { db }) {
    router.handle(alertsApi.getWatch, async ({ actor, params }) => ({
      isWatched: await isWatching(db, actor.id, params.id),
    }));
    router.handle(alertsApi.setWatch, ({ actor, params, body }) => setWatch(db, actor, params.id, body.isWatched));
    router.handle(alertsApi.listWatched, ({ actor, query }) => listWatched(db, actor.id, query));
    router.handle(alertsApi.listSearches, async ({ actor }) => ({ items: await listSearches(db, actor.id) }));
    router.handle(alertsApi.saveSearch, ({ actor, body }) => saveSearch(db, actor.id, body));
    router.handle(alertsApi.deleteSearch, ({ actor, params }) => deleteSearch(db, actor.id, params.id));
  },
  jobs: [priceDropJob, searchMatchJob],
  deadlines: [endingReminders],
};
