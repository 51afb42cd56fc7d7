import { notify } from '../notifications/index.ts';
import type { Deadline } from '../platform/index.ts';
import { aboutTrade, lockTrade } from './trade-rows.ts';

/** Tells the buyer that the payment or the release is near, unless it has already come. */
export const buyerReminders: Deadline = {
  name: 'buyer-reminder',
  findDue: ({ db, clock }, limit) =>
    db.selectFrom('trades').select('id').where('remindAt', '<=', clock.now()).limit(limit).execute(),
  fire: (exchange, id) =>
    exchange.transact(async (tx) => {
      const trade = await lockTrade(tx, id);
      if (trade.remindAt === null || trade.remindAt > tx.now()) return;
      await tx.db.updateTable('trades').set({ remindAt: null }).where('id', '=', id).execute();

      const [kind, dueAt] =
        trade.releaseAt === null
          ? (['payment_due', trade.payBy] as const)
          : (['release_due', trade.releaseAt] as const);
      if (dueAt > tx.now()) await notify(tx, [{ userId: trade.buyerId, kind, ...aboutTrade(trade) }]);
    }),
};
