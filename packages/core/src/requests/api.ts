import { z } from 'zod';
import {
  currency,
  decimal,
  id,
  idParams,
  line,
  pageOf,
  pageQuery,
  priceInput,
  quantityInput,
  slug,
  timestamp,
  timestampInput,
  unitId,
} from '../api/fields.ts';
import { route } from '../api/route.ts';
import { sizeSource } from '../grading/api.ts';
import { localizedSchema } from '../locale.ts';
import { lotSchema } from '../lots/api.ts';
import { placeSchema } from '../places/api.ts';
import { tradeSchema } from '../trades/api.ts';
import { LOT_SHORTFALLS, REQUEST_STATUSES } from './rules.ts';

export const requestInput = z.object({
  commodityId: slug,
  minGrade: line(20).min(1),
  quantity: quantityInput,
  unit: unitId,
  ceilingPrice: priceInput,
  currency: currency.default('BRL'),
  deliveryLocation: placeSchema,
  deliveryAddress: line(200).default(''),
  endsAt: timestampInput,
  allowsSeveralAwards: z.boolean().default(false),
});
export type RequestInput = z.output<typeof requestInput>;

export const offerInput = z.object({
  lotId: id,
  quantity: quantityInput.meta({ description: "In the request's unit, as is the price." }),
  pricePerUnit: priceInput.meta({ description: 'Delivered.' }),
  transitHours: z
    .number()
    .int()
    .min(1)
    .max(30 * 24),
});
export type OfferInput = z.output<typeof offerInput>;

const requestSchema = z
  .object({
    id,
    version: z.number(),
    status: z.enum(REQUEST_STATUSES),
    buyerId: id,
    buyerName: z.string(),
    commodityId: z.string(),
    commodityName: localizedSchema,
    minGrade: z.string(),
    quantity: decimal.meta({ description: 'What is still wanted.' }),
    askedQuantity: decimal,
    unit: z.string(),
    ceilingPrice: decimal,
    currency,
    deliveryLocation: placeSchema.meta({ description: 'Rounded to about 10 km.' }),
    endsAt: timestamp.meta({ description: 'Offers stop then. The buyer may award for 24 hours more.' }),
    allowsSeveralAwards: z.boolean(),
    lowestOffer: decimal.nullable(),
    offerCount: z.number(),
    awardedOfferId: id.nullable().meta({ description: 'The latest award.' }),
  })
  .meta({ id: 'Request' });
export type SupplyRequest = z.output<typeof requestSchema>;

export const OFFER_STATUSES = ['active', 'replaced', 'withdrawn', 'awarded', 'unpaid', 'lapsed', 'lost'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

const offerSchema = z
  .object({
    id,
    requestId: id,
    sellerId: id,
    sellerName: z.string(),
    lotId: id,
    variety: z.string(),
    grade: z.string(),
    sizeSource,
    photoKey: id,
    quantity: decimal,
    pricePerUnit: decimal,
    transitHours: z.number(),
    status: z.enum(OFFER_STATUSES),
    leads: z.boolean(),
    tradeId: id.nullable(),
    placedAt: timestamp,
  })
  .meta({ id: 'Offer' });
export type Offer = z.output<typeof offerSchema>;

const requestDetailSchema = requestSchema.extend({
  offers: z
    .array(offerSchema)
    .meta({ description: 'Lowest first: all of them for the buyer, and their own for a seller.' }),
  myLots: z
    .array(z.object({ lot: lotSchema, shortfall: z.enum(LOT_SHORTFALLS).nullable() }))
    .meta({ description: "The caller's graded lots of this commodity. Those with no shortfall can back an offer." }),
});
export type RequestDetail = z.output<typeof requestDetailSchema>;

const onRequest = { method: 'POST', commits: true, params: idParams, response: requestDetailSchema } as const;

export const requestsApi = {
  browse: route({
    method: 'GET',
    path: '/api/requests',
    summary: 'Requests that take offers, or those that the user posted or offered on, newest first',
    access: 'user',
    query: pageQuery.extend({
      commodityId: slug.optional(),
      show: z.enum(['open', 'posted', 'offered']).default('open'),
    }),
    response: pageOf(requestSchema),
  }),
  get: route({
    method: 'GET',
    path: '/api/requests/:id',
    summary: 'One request',
    access: 'user',
    params: idParams,
    response: requestDetailSchema,
  }),
  post: route({
    method: 'POST',
    path: '/api/requests',
    summary: 'Ask sellers for offers',
    access: 'buyer',
    commits: true,
    body: requestInput,
    response: requestDetailSchema,
  }),
  cancel: route({
    ...onRequest,
    path: '/api/requests/:id/cancel',
    summary: 'Stop a request. Awards already made stand',
    access: 'user',
  }),
  offer: route({
    ...onRequest,
    path: '/api/requests/:id/offers',
    summary: "Offer a lot, replacing that lot's earlier offer. Nothing is reserved",
    access: 'seller',
    body: offerInput,
  }),
  withdrawOffer: route({
    ...onRequest,
    path: '/api/offers/:id/withdraw',
    summary: 'Withdraw an offer',
    access: 'user',
  }),
  award: route({
    ...onRequest,
    path: '/api/offers/:id/award',
    summary: 'Accept an offer, which makes a trade',
    access: 'buyer',
    response: tradeSchema,
  }),
};
