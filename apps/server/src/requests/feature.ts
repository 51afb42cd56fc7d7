import { requestsApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { showTrade } from '../trades/index.ts';
import { awardOffer } from './awards.ts';
import { offerLapses, placeOffer, withdrawOffer } from './offers.ts';
import { cancelRequest, postRequest, requestEnds, tellSellersJob } from './posting.ts';
import { browseRequests, findRequest, showRequest } from './request-view.ts';

export const requests: Feature = {
  routes(router, exchange) {
    const { db } = exchange;
    router.handle(requestsApi.browse, ({ actor, query }) => browseRequests(exchange, actor, query));
    router.handle(requestsApi.get, async ({ actor, params }) =>
      showRequest(db, actor, await findRequest(db, params.id)),
    );
    router.write(requestsApi.post, async (tx, { actor, body }) =>
      showRequest(tx.db, actor, await postRequest(tx, actor.id, body)),
    );
    router.write(requestsApi.cancel, async (tx, { actor, params }) =>
      showRequest(tx.db, actor, await cancelRequest(tx, actor.id, params.id)),
    );
    router.write(requestsApi.offer, async (tx, { actor, params, body }) =>
      showRequest(tx.db, actor, await placeOffer(tx, actor.id, params.id, body)),
    );
    router.write(requestsApi.withdrawOffer, async (tx, { actor, params }) =>
      showRequest(tx.db, actor, await withdrawOffer(tx, actor.id, params.id)),
    );
    router.write(requestsApi.award, async (tx, { actor, params }) =>
      showTrade(tx.db, actor, await awardOffer(tx, actor, params.id)),
    );
  },
  jobs: [tellSellersJob],
  deadlines: [requestEnds, offerLapses],
};
