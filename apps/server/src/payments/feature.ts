import { paymentsApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { payTrade } from './pay.ts';
import { paymentPolls, refreshPayment, unpaidCancellation } from './polling.ts';

export const payments: Feature = {
  async start(exchange) {
    exchange.paymentProvider.onChargeChanged((paymentId) => refreshPayment(exchange, paymentId));
  },
  routes(router, exchange) {
    router.handle(paymentsApi.pay, ({ intent, params, body }) => payTrade(exchange, intent, params.id, body));
  },
  deadlines: [paymentPolls, unpaidCancellation],
};
