import { isRefusal, type Lot, lotsApi, type Refusal, refuse } from '@horti/core';
import type { Actor, Feature, Tx } from '../platform/index.ts';
import { assayJob, retryAssay } from './assaying.ts';
import { createLot, declareSize, editLot } from './drafting.ts';
import { type LotRow, lockLot } from './lot-rows.ts';
import { toLot } from './lot-view.ts';
import { browseMarket, findVisibleLot, listOwnLots } from './market.ts';
import { publishLot, repriceLot, withdrawLot } from './selling.ts';
import { expireLot, whenLotsEnd } from './stock.ts';

export const lots: Feature = {
  routes(router, exchange) {
    const { db } = exchange;
    router.handle(lotsApi.browse, ({ actor, query }) => browseMarket(exchange, actor, query));
    router.handle(lotsApi.listMine, ({ actor, query }) => listOwnLots(db, actor.id, query));
    router.handle(lotsApi.get, async ({ actor, params }) => shown(await findVisibleLot(db, actor, params.id), actor));
    router.write(lotsApi.create, async (tx, { actor, body }) => shown(await createLot(tx, actor, body), actor));
    router.write(lotsApi.edit, (tx, call) => onOwnLot(tx, call, (lot) => editLot(tx, lot, call.body)));
    router.write(lotsApi.declareSize, (tx, call) =>
      onOwnLot(tx, call, (lot) => declareSize(tx, lot, call.body.declaredSizeMm)),
    );
    router.write(lotsApi.retryAssay, (tx, call) => onOwnLot(tx, call, (lot) => retryAssay(tx, lot)));
    router.write(lotsApi.publish, (tx, call) => onOwnLot(tx, call, (lot) => publishLot(tx, lot)));
    router.write(lotsApi.reprice, (tx, call) =>
      onOwnLot(tx, call, (lot) => repriceLot(tx, lot, call.body.pricePerUnit)),
    );
    router.write(lotsApi.withdraw, (tx, call) => onOwnLot(tx, call, (lot) => withdrawLot(tx, lot)));
  },
  jobs: [assayJob],
  deadlines: [whenLotsEnd('spot', expireLot)],
};

async function onOwnLot(
  tx: Tx,
  { actor, params }: { actor: Actor; params: { id: string } },
  useCase: (lot: LotRow) => Promise<LotRow | Refusal>,
): Promise<Lot | Refusal> {
  const lot = await lockLot(tx, params.id);
  if (lot?.sellerId !== actor.id) return refuse(lot?.marketSeq ? 'seller_only' : 'not_found');
  return shown(await useCase(lot), actor);
}

function shown(answer: LotRow | Refusal, viewer: Actor): Lot | Refusal {
  return isRefusal(answer) ? answer : toLot(answer, viewer.id);
}
