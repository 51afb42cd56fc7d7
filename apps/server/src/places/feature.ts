import { placesApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { listRegions, nearestTown, searchTowns } from './towns.ts';

export const places: Feature = {
  routes(router) {
    router.handle(placesApi.search, async ({ query }) => ({ items: await searchTowns(query.q) }));
    router.handle(placesApi.nearest, async ({ body }) => ({ place: await nearestTown(body) }));
    router.handle(placesApi.listRegions, async () => ({ items: listRegions() }));
  },
};
