import type { FieldErrors } from '../api/field-errors.ts';
import { type Refusal, refuse, refuseField } from '../api/refusal.ts';
import { checkTotal } from '../lots/input.ts';
import { smaller } from '../money/compare.ts';
import { fromCents, fromThousandths, toCents, toThousandths } from '../money/decimal.ts';
import type { Currency } from '../money/money.ts';
import { splitsAPack, unitOf } from '../money/units.ts';
import { DAY_MS, HOUR_MS } from '../time.ts';

export const REQUEST_STATUSES = ['open', 'awarded', 'closed', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

const NEXT_REQUEST_STATUSES: Record<RequestStatus, readonly RequestStatus[]> = {
  open: ['awarded', 'closed', 'cancelled'],
  awarded: ['open'], // The buyer did not pay within 24 hours.
  closed: [],
  cancelled: [],
};

export function requestMayBecome(from: RequestStatus, to: RequestStatus): boolean {
  return NEXT_REQUEST_STATUSES[from].includes(to);
}

/** After offers stop, the buyer has this long to award. */
export const AWARD_WINDOW_MS = 24 * HOUR_MS;
const LONGEST_REQUEST_MS = 30 * DAY_MS;

export function checkRequestTerms(
  request: { quantity: string; unit: string; ceilingPrice: string; endsAt: string },
  nowMs: number,
): FieldErrors {
  const fields: FieldErrors = {};
  const quantity = toThousandths(request.quantity);
  const totalError = checkTotal(quantity, toCents(request.ceilingPrice));
  const leftMs = Date.parse(request.endsAt) - nowMs;
  if (splitsAPack(quantity, request.unit)) fields.quantity = 'whole_packs';
  if (totalError) fields.ceilingPrice = totalError;
  if (leftMs <= 0) fields.endsAt = 'in_the_past';
  if (leftMs > LONGEST_REQUEST_MS) fields.endsAt = 'beyond_a_month';
  return fields;
}

export interface Demand {
  status: RequestStatus;
  endsAtMs: number;
  unit: string;
  currency: Currency;
  remainingThousandths: bigint;
  ceilingCents: bigint;
  allowsSeveralAwards: boolean;
}

export interface ProposedOffer {
  quantityThousandths: bigint;
  priceCents: bigint;
  lot: Balance;
  /** The price of the offer that this one would replace. */
  earlierPriceCents: bigint | null;
}

/** An offer is in the request's unit. If it stands, the answer is how much of the lot, in the lot's unit, it would take. */
export function decideOffer(
  request: Demand,
  offer: ProposedOffer,
  nowMs: number,
): { ok: true; stockThousandths: bigint } | Refusal {
  const { unit, currency, remainingThousandths } = request;
  const { quantityThousandths, priceCents, lot, earlierPriceCents } = offer;
  if (request.status !== 'open' || nowMs >= request.endsAtMs) return refuse('request_closed');
  if (priceCents > request.ceilingCents)
    return refuse('above_ceiling', { ceilingPrice: fromCents(request.ceilingCents), currency });
  if (earlierPriceCents !== null && priceCents > earlierPriceCents)
    return refuse('offer_not_better', { pricePerUnit: fromCents(earlierPriceCents), currency });

  const wanted = { wanted: fromThousandths(remainingThousandths), unit };
  if (splitsAPack(quantityThousandths, unit)) return refuseField('quantity', 'whole_packs');
  if (quantityThousandths > remainingThousandths) return refuse('more_than_requested', wanted);
  if (!request.allowsSeveralAwards && quantityThousandths < remainingThousandths)
    return refuse('whole_request_only', wanted);
  const totalError = checkTotal(quantityThousandths, priceCents);
  if (totalError) return refuseField('quantity', totalError);

  const milligrams = quantityThousandths * BigInt(unitOf(unit).grams);
  const lotUnitGrams = BigInt(unitOf(lot.unit).grams);
  const stockThousandths = milligrams / lotUnitGrams;
  if (milligrams % lotUnitGrams !== 0n || splitsAPack(stockThousandths, lot.unit))
    return refuse('splits_lot_unit', { unit: lot.unit });
  if (stockThousandths > lot.remainingThousandths)
    return refuse('not_enough_left', { remaining: fromThousandths(lot.remainingThousandths), unit: lot.unit });
  return { ok: true, stockThousandths };
}

interface Balance {
  unit: string;
  remainingThousandths: bigint;
}

/** The most of a request that a lot can fill, in the request's unit, splitting no pack on either side. */
export function largestOffer(request: Balance, lot: Balance): bigint {
  const step = leastCommonMultiple(smallestMilligrams(request.unit), smallestMilligrams(lot.unit));
  const wholeSteps = smaller(milligramsOf(request), milligramsOf(lot)) / step;
  return (wholeSteps * step) / BigInt(unitOf(request.unit).grams);
}

export const LOT_SHORTFALLS = ['not_published', 'at_auction', 'grade_too_low', 'too_small', 'uneven_packs'] as const;
export type LotShortfall = (typeof LOT_SHORTFALLS)[number];

/** Why a lot of the right commodity cannot back an offer. `gradeCodes` is the grid's, best first. */
export function lotShortfall(
  request: Pick<Demand, 'unit' | 'remainingThousandths' | 'allowsSeveralAwards'> & { minGrade: string },
  lot: { status: string; mode: string; grade: string | null; unit: string; remainingThousandths: bigint },
  gradeCodes: readonly string[],
): LotShortfall | null {
  const goodEnough = gradeCodes.slice(0, gradeCodes.indexOf(request.minGrade) + 1);
  if (lot.mode !== 'spot') return 'at_auction';
  if (lot.grade === null || !goodEnough.includes(lot.grade)) return 'grade_too_low';
  if (!request.allowsSeveralAwards && milligramsOf(lot) < milligramsOf(request)) return 'too_small';
  const least = request.allowsSeveralAwards ? 1n : request.remainingThousandths;
  if (largestOffer(request, lot) < least) return 'uneven_packs';
  return lot.status === 'open' ? null : 'not_published';
}

function milligramsOf({ unit, remainingThousandths }: Balance): bigint {
  return remainingThousandths * BigInt(unitOf(unit).grams);
}

function smallestMilligrams(unit: string): bigint {
  return milligramsOf({ unit, remainingThousandths: unitOf(unit).isPack ? 1000n : 1n });
}

function leastCommonMultiple(a: bigint, b: bigint): bigint {
  const divisor = (x: bigint, y: bigint): bigint => (y === 0n ? x : divisor(y, x % y));
  return (a * b) / divisor(a, b);
}
