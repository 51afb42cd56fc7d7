import { z } from 'zod';
import { currency, decimal, id, idParams, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { cardInput } from './card.ts';

const paymentFailure = z.enum([
  'declined',
  'insufficient_funds',
  'card_expired',
  'not_a_test_card',
  'not_received',
  'cancelled',
]);
export type PaymentFailure = z.output<typeof paymentFailure>;

export const paymentSchema = z
  .object({
    id,
    tradeId: id,
    method: z.enum(['pix', 'card']),
    status: z.enum(['pending', 'paid', 'failed', 'returned']).meta({
      description: '`pending` also covers a provider that did not answer. `returned` is late, double or wrong money.',
    }),
    amount: decimal,
    currency,
    pixCode: z.string().nullable(),
    failure: paymentFailure.nullable(),
    createdAt: timestamp,
  })
  .meta({ id: 'Payment' });
export type Payment = z.output<typeof paymentSchema>;

const paymentInput = z.discriminatedUnion('method', [
  z.object({ method: z.literal('pix') }),
  z.object({ method: z.literal('card'), card: cardInput }),
]);
export type PaymentInput = z.output<typeof paymentInput>;

export const paymentsApi = {
  pay: route({
    method: 'POST',
    path: '/api/trades/:id/payments',
    summary: 'Pay a trade into escrow. A declined card is an answer with `status: failed`, not a refusal',
    access: 'user',
    commits: true,
    params: idParams,
    body: paymentInput,
    response: paymentSchema,
  }),
};
