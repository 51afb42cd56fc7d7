import { z } from 'zod';
import {
  currency,
  decimal,
  failsWith,
  id,
  idParams,
  line,
  pageOf,
  pageQuery,
  priceInput,
  slug,
  timestamp,
} from '../api/fields.ts';
import { route } from '../api/route.ts';
import { photoProblemSchema, RIPENESS_STAGES, sizeSource } from '../grading/api.ts';
import { localizedSchema } from '../locale.ts';
import { placeSchema } from '../places/api.ts';
import { declaredSizeInput, lotInput, scaleMarkSchema } from './input.ts';
import { LOT_STATUSES } from './status.ts';

const lotMode = z.enum(['spot', 'auction']);
export type LotMode = z.output<typeof lotMode>;

/** The part of a lot that moves while it is on sale. The live connection sends it whole; the higher version wins. */
export const lotStateSchema = z.object({
  id,
  version: z.number(),
  status: z.enum(LOT_STATUSES),
  quantity: decimal.meta({ description: 'What remains unsold.' }),
  pricePerUnit: decimal.nullable(),
  pricePerKg: decimal.meta({ description: 'The price, top bid or reserve per kg, rounded. For comparing only.' }),
  reservePrice: decimal.nullable(),
  topBid: decimal.nullable(),
  minimumBid: decimal.nullable(),
  bidCount: z.number(),
  endsAt: timestamp.nullable().meta({ description: 'When the auction closes, or the spot lot leaves the market.' }),
});
export type LotState = z.output<typeof lotStateSchema>;

export const lotSchema = lotStateSchema
  .extend({
    sellerId: id,
    sellerName: z.string().nullable().meta({ description: 'The trading name.' }),
    commodityId: z.string(),
    commodityName: localizedSchema,
    variety: z.string(),
    ripeness: z.enum(RIPENESS_STAGES).nullable(),
    listedQuantity: decimal,
    unit: z.string(),
    unitKg: decimal,
    location: placeSchema.meta({ description: 'Rounded to about 10 km for everyone but the seller.' }),
    pickupFrom: timestamp,
    pickupTo: timestamp,
    photoKeys: z.array(id),
    reportId: id.nullable(),
    grade: z.string().nullable(),
    sizeSource: sizeSource.nullable(),
    mode: lotMode,
    minPurchase: decimal.nullable(),
    minIncrement: decimal.nullable(),
    currency,
    createdAt: timestamp,
    own: z
      .object({
        pickupAddress: z.string(),
        declaredSizeMm: z.number().nullable(),
        scaleMarks: z.array(scaleMarkSchema),
        assayStartedAt: timestamp.nullable(),
        photoProblems: z.array(photoProblemSchema),
      })
      .nullable()
      .meta({ description: 'What only the seller sees.' }),
  })
  .meta({ id: 'Lot' });
export type Lot = z.output<typeof lotSchema>;

export const marketFilter = z.object({
  q: line(100)
    .optional()
    .meta({ description: 'Words to find in the commodity (in any language), variety, town or seller.' }),
  commodityId: slug.optional(),
  grade: z
    .string()
    .regex(/^[A-Z0-9,]{1,60}$/, failsWith('unknown_choice'))
    .optional()
    .meta({ description: 'Grade codes, separated by commas.' }),
  region: z
    .string()
    .regex(/^[A-Z]{2}$/, failsWith('unknown_choice'))
    .optional()
    .meta({ description: 'A state, such as SP.' }),
  mode: lotMode.optional(),
  sizeSource: z.literal('measured').optional(),
});
export type MarketFilter = z.output<typeof marketFilter>;

const onOwnLot = { method: 'POST', commits: true, params: idParams, response: lotSchema } as const;

export const lotsApi = {
  browse: route({
    method: 'GET',
    path: '/api/lots',
    summary: 'Open lots, newest first',
    access: 'user',
    query: marketFilter.extend(pageQuery.shape),
    response: pageOf(lotSchema),
  }),
  listMine: route({
    method: 'GET',
    path: '/api/me/lots',
    summary: "The user's own lots in every state, newest first",
    access: 'user',
    query: pageQuery,
    response: pageOf(lotSchema),
  }),
  get: route({
    method: 'GET',
    path: '/api/lots/:id',
    summary: 'One lot',
    access: 'user',
    params: idParams,
    response: lotSchema,
  }),
  create: route({
    method: 'POST',
    path: '/api/lots',
    summary: 'Draft a lot from uploaded photos, and send it for assay',
    access: 'user',
    commits: true,
    body: lotInput,
    response: lotSchema,
  }),
  edit: route({
    ...onOwnLot,
    method: 'PUT',
    path: '/api/lots/:id',
    summary: 'Change an unpublished lot. Different photos start a new assay',
    access: 'user',
    body: lotInput,
  }),
  declareSize: route({
    ...onOwnLot,
    path: '/api/lots/:id/size',
    summary: 'Declare the size class of a lot whose photos have no scale, and grade it again',
    access: 'user',
    body: z.object({ declaredSizeMm: declaredSizeInput }),
  }),
  retryAssay: route({
    ...onOwnLot,
    path: '/api/lots/:id/assay',
    summary: 'Start a delayed assay again',
    access: 'user',
  }),
  publish: route({
    ...onOwnLot,
    path: '/api/lots/:id/publish',
    summary: 'Put a graded lot on the market',
    access: 'seller',
  }),
  reprice: route({
    ...onOwnLot,
    path: '/api/lots/:id/price',
    summary: "Change an open lot's price, or an auction's reserve before its first bid",
    access: 'user',
    body: z.object({ pricePerUnit: priceInput }),
  }),
  withdraw: route({ ...onOwnLot, path: '/api/lots/:id/withdraw', summary: 'Withdraw what is unsold', access: 'user' }),
};
