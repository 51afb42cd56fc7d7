import { catalogueApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { addStarterCatalogue, listCommodities } from './commodities.ts';

export const catalogue: Feature = {
  start: (exchange) => exchange.transact(addStarterCatalogue),
  routes(router, { db }) {
    router.handle(catalogueApi.list, async () => ({ items: await listCommodities(db) }));
  },
};
