import { auctionsApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { BidLanes } from './bid-lanes.ts';
import { auctionClose, OUTAGE_AT_START_MS, recoverFromOutage } from './closing.ts';
import { viewBidding } from './history.ts';

export const auctions: Feature = {
  start: (exchange) => recoverFromOutage(exchange, OUTAGE_AT_START_MS),
  routes(router, exchange) {
    const lanes = new BidLanes(exchange);
    router.handle(auctionsApi.bid, ({ actor, params, body, intent }) =>
      lanes.submit({ ...body, buyer: actor, lotId: params.id }, intent),
    );
    router.handle(auctionsApi.getBidding, ({ actor, params }) => viewBidding(exchange.db, actor, params.id));
  },
  deadlines: [auctionClose],
};
