import { isRefusal, tradesApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { buyLot } from './buy.ts';
import { buyerReminders } from './reminders.ts';
import { findVisibleTrade, listTrades, showTrade } from './trade-view.ts';

export const trades: Feature = {
  routes(router, { db }) {
    router.write(tradesApi.buy, async (tx, { actor, params, body }) =>
      showTrade(tx.db, actor, await buyLot(tx, actor, params.id, body)),
    );
    router.handle(tradesApi.listMine, ({ actor, query }) => listTrades(db, actor.id, query));
    router.handle(tradesApi.get, ({ actor, params }) =>
      // One snapshot, so that the status, the timeline and the escrow agree.
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (snapshot) => showTrade(snapshot, actor, await findVisibleTrade(snapshot, actor, params.id))),
    );
    router.handle(tradesApi.getContract, async ({ actor, params, http: { reply } }) => {
      const trade = await findVisibleTrade(db, actor, params.id);
      if (isRefusal(trade)) return trade;
      reply.type('application/json');
      return Buffer.from(trade.contract);
    });
  },
  deadlines: [buyerReminders],
};
