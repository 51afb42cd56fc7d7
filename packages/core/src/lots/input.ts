import { z } from 'zod';
import type { FieldErrors } from '../api/field-errors.ts';
import {
  currency,
  failsWith,
  id,
  line,
  priceInput,
  quantityInput,
  slug,
  timestampInput,
  unitId,
} from '../api/fields.ts';
import { RIPENESS_STAGES } from '../grading/api.ts';
import { toCents, toThousandths } from '../money/decimal.ts';
import { MAX_TOTAL_CENTS, totalCents } from '../money/money.ts';
import { splitsAPack } from '../money/units.ts';
import { placeSchema } from '../places/api.ts';

export const MIN_LOT_PHOTOS = 4;
export const MAX_LOT_PHOTOS = 12;

export const declaredSizeInput = z.number().int().min(1).max(1000);

const share = z.number().min(0).max(1);

/** The ends of an object of known size in one photo, as shares of the photo's width and height. */
export const scaleMarkSchema = z.object({
  photoKey: id,
  x1: share,
  y1: share,
  x2: share,
  y2: share,
  mm: z.number().min(5).max(1000),
});
export type ScaleMark = z.output<typeof scaleMarkSchema>;

const goods = z.object({
  commodityId: slug,
  variety: line(60).min(1),
  ripeness: z.enum(RIPENESS_STAGES).nullable().default(null),
  declaredSizeMm: declaredSizeInput.nullable().default(null),
  quantity: quantityInput,
  unit: unitId,
  currency: currency.default('BRL'),
  location: placeSchema,
  pickupAddress: line(200).default(''),
  pickupFrom: timestampInput,
  pickupTo: timestampInput,
  photoKeys: z
    .array(id)
    .min(MIN_LOT_PHOTOS, failsWith('too_few_photos'))
    .max(MAX_LOT_PHOTOS, failsWith('too_many_photos'))
    .refine((keys) => new Set(keys).size === keys.length, failsWith('repeated_photo')),
  scaleMarks: z.array(scaleMarkSchema).max(MAX_LOT_PHOTOS).default([]),
});

export const lotInput = z.discriminatedUnion('mode', [
  goods.extend({
    mode: z.literal('spot'),
    pricePerUnit: priceInput,
    minPurchase: quantityInput.nullable().default(null).meta({ description: 'Null sells the lot only whole.' }),
  }),
  goods.extend({
    mode: z.literal('auction'),
    reservePrice: priceInput,
    minIncrement: priceInput,
    endsAt: timestampInput,
  }),
]);
export type LotInput = z.output<typeof lotInput>;

/** The rules that tie a listing's fields to each other and to the clock. */
export function checkLotTerms(lot: LotInput, nowMs: number): FieldErrors {
  const fields: FieldErrors = {};
  const quantity = toThousandths(lot.quantity);
  const pickupToMs = Date.parse(lot.pickupTo);

  if (splitsAPack(quantity, lot.unit)) fields.quantity = 'whole_packs';
  if (pickupToMs <= Date.parse(lot.pickupFrom)) fields.pickupTo = 'ends_before_start';
  if (pickupToMs <= nowMs) fields.pickupTo = 'in_the_past';

  if (lot.mode === 'auction') {
    if (Date.parse(lot.endsAt) >= pickupToMs) fields.endsAt = 'ends_after_pickup';
    if (Date.parse(lot.endsAt) <= nowMs) fields.endsAt = 'in_the_past';
  } else if (lot.minPurchase !== null) {
    if (splitsAPack(toThousandths(lot.minPurchase), lot.unit)) fields.minPurchase = 'whole_packs';
    if (toThousandths(lot.minPurchase) > quantity) fields.minPurchase = 'above_quantity';
  }

  const [priceField, price] =
    lot.mode === 'spot' ? ['pricePerUnit', lot.pricePerUnit] : ['reservePrice', lot.reservePrice];
  const totalError = checkTotal(quantity, toCents(price));
  if (totalError) fields[priceField] = totalError;
  return fields;
}

export function checkTotal(
  quantityThousandths: bigint,
  priceCents: bigint,
): 'total_too_small' | 'total_too_large' | null {
  const total = totalCents(quantityThousandths, priceCents);
  if (total === 0n) return 'total_too_small';
  return total > MAX_TOTAL_CENTS ? 'total_too_large' : null;
}
