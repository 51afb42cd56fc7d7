import { tradesApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { showTrade } from '../trades/index.ts';
import { automaticRelease, confirmDelivery, dispatch } from './fulfilment.ts';
import { transferJob, transferRetries } from './transfers.ts';

export const escrow: Feature = {
  routes(router) {
    router.write(tradesApi.dispatch, async (tx, { actor, params }) =>
      showTrade(tx.db, actor, await dispatch(tx, actor.id, params.id)),
    );
    router.write(tradesApi.confirmDelivery, async (tx, { actor, params }) =>
      showTrade(tx.db, actor, await confirmDelivery(tx, actor.id, params.id)),
    );
  },
  jobs: [transferJob],
  deadlines: [automaticRelease, transferRetries],
};
