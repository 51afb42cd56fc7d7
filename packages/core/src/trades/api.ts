import { z } from 'zod';
import {
  currency,
  decimal,
  id,
  idParams,
  pageOf,
  pageQuery,
  priceInput,
  quantityInput,
  timestamp,
} from '../api/fields.ts';
import { route } from '../api/route.ts';
import { sizeSource } from '../grading/api.ts';
import { localizedSchema } from '../locale.ts';
import { paymentSchema } from '../payments/api.ts';
import { TRADE_CAUSES, TRADE_STATUSES } from './status.ts';

/** The terms that a trade was struck on. Their canonical JSON (RFC 8785) is what `contractHash` digests. */
export const contractSchema = z
  .object({
    format: z.literal(1),
    tradeId: id,
    buyerId: id,
    sellerId: id,
    goods: z.object({
      lotId: id,
      commodityId: z.string(),
      commodityName: localizedSchema,
      variety: z.string(),
      grade: z.string(),
      gridVersion: z.number(),
      sizeSource,
    }),
    reportId: id,
    reportDigest: z.string(),
    unit: z.string(),
    unitKg: decimal,
    quantity: decimal,
    pricePerUnit: decimal,
    total: decimal,
    currency,
    fee: decimal,
    feeBasisPoints: z.number(),
    delivery: z.object({
      kind: z.enum(['pickup', 'delivered']),
      place: z.string(),
      from: timestamp,
      to: timestamp,
      transitHours: z.number(),
    }),
    release: z.object({ onBuyerConfirmation: z.literal(true), hoursAfterTransit: z.number() }),
    payBy: timestamp,
    struckAt: timestamp,
  })
  .meta({ id: 'Contract' });
export type Contract = z.output<typeof contractSchema>;

const tradeSummarySchema = z.object({
  id,
  number: z.number().meta({ description: 'A short reference to quote.' }),
  lotId: id,
  requestId: id.nullable(),
  buyerId: id,
  sellerId: id,
  quantity: decimal,
  pricePerUnit: decimal,
  total: decimal,
  currency,
  contractHash: z.string(),
  terms: contractSchema,
  status: z.enum(TRADE_STATUSES),
  paymentRef: z.string().nullable(),
  photoKey: id,
  releaseAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type TradeSummary = z.output<typeof tradeSummarySchema>;

/** `paidIn` is always the sum of the others. */
const escrowSchema = z.object({
  paidIn: decimal,
  held: decimal,
  payoutPending: decimal,
  paidOut: decimal,
  refundPending: decimal,
  refunded: decimal,
  fees: decimal,
});
export type Escrow = z.output<typeof escrowSchema>;

const partySchema = z.object({
  tradingName: z.string(),
  name: z.string(),
  contact: z.string().nullable().meta({ description: 'Null until the trade is paid.' }),
});

export const tradeSchema = tradeSummarySchema
  .extend({
    buyer: partySchema,
    seller: partySchema,
    address: z
      .string()
      .nullable()
      .meta({ description: 'Of the pickup or the delivery. Null until the trade is paid.' }),
    timeline: z.array(z.object({ status: z.enum(TRADE_STATUSES), cause: z.enum(TRADE_CAUSES), at: timestamp })),
    escrow: escrowSchema,
    payments: z
      .array(paymentSchema)
      .meta({ description: "The buyer's attempts, newest first. Empty for anyone else." }),
  })
  .meta({ id: 'Trade' });
export type Trade = z.output<typeof tradeSchema>;

const onTrade = { access: 'user', params: idParams, response: tradeSchema } as const;

export const tradesApi = {
  buy: route({
    method: 'POST',
    path: '/api/lots/:id/buy',
    summary: 'Buy a spot lot, whole or in part, at the price that the buyer saw',
    access: 'buyer',
    commits: true,
    params: idParams,
    body: z.object({ quantity: quantityInput, pricePerUnit: priceInput }),
    response: tradeSchema,
  }),
  listMine: route({
    method: 'GET',
    path: '/api/trades',
    summary: "The user's trades, newest first",
    access: 'user',
    query: pageQuery.extend({ side: z.enum(['buyer', 'seller']).optional() }),
    response: pageOf(tradeSummarySchema),
  }),
  get: route({
    ...onTrade,
    method: 'GET',
    path: '/api/trades/:id',
    summary: 'One trade, for its parties and operators',
  }),
  getContract: route({
    ...onTrade,
    method: 'GET',
    path: '/api/trades/:id/contract',
    summary: 'The exact bytes whose SHA-256 is `contractHash`',
    response: contractSchema,
  }),
  dispatch: route({
    ...onTrade,
    method: 'POST',
    path: '/api/trades/:id/dispatch',
    summary: 'The seller hands over the goods, which starts the release clock',
    commits: true,
  }),
  confirmDelivery: route({
    ...onTrade,
    method: 'POST',
    path: '/api/trades/:id/delivery',
    summary: 'The buyer confirms delivery, which releases the money',
    commits: true,
  }),
};
