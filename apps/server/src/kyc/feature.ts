import { kycApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { listBanks } from './banks.ts';
import { decideKyc, listPendingKyc } from './review.ts';
import { submitKyc } from './submit.ts';

export const kyc: Feature = {
  routes(router, { db }) {
    router.write(kycApi.submit, (tx, { actor, body }) => submitKyc(tx, actor.id, body));
    router.handle(kycApi.listBanks, async () => ({ items: listBanks() }));
    router.handle(kycApi.queue, ({ query }) => listPendingKyc(db, query));
    router.write(kycApi.approve, (tx, { actor, params }) => decideKyc(tx, actor.id, params.id, { status: 'approved' }));
    router.write(kycApi.reject, (tx, { actor, params, body }) =>
      decideKyc(tx, actor.id, params.id, { status: 'rejected', note: body.note }),
    );
  },
};
