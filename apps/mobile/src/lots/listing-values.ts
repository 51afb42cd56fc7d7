import {
  check,
  checkLotTerms,
  DAY_MS,
  HOUR_MS,
  type Locale,
  type Lot,
  type LotInput,
  type LotMode,
  lotInput,
  type Place,
  type Ripeness,
  type ScaleMark,
  writeTypedNumber,
} from '@horti/core';
import { type Checked, serverNowMs, TypedNumbers } from '../platform/index.ts';

/** The listing form as it is typed. */
export interface ListingValues {
  commodityId: string;
  variety: string;
  ripeness: Ripeness | null;
  photoKeys: string[];
  scaleMarks: ScaleMark[];
  declaredSizeMm: number | null;
  mode: LotMode;
  unit: string;
  quantity: string;
  pricePerUnit: string;
  sellsParts: boolean;
  minPurchase: string;
  reservePrice: string;
  minIncrement: string;
  endsAt: string;
  location: Place | null;
  pickupAddress: string;
  pickupFrom: string;
  pickupTo: string;
}

const USUAL_AUCTION_MS = DAY_MS;
const USUAL_PICKUP_WINDOW_MS = 5 * DAY_MS;

/** The form for a new lot, or for a saved one such that saving it untouched changes nothing. */
export function listingValues(lot: Lot | undefined, locale: Locale): ListingValues {
  const typed = (decimal: string | null | undefined): string => (decimal ? writeTypedNumber(decimal, locale) : '');
  const fromNextHour = (ms: number): string =>
    new Date(Math.ceil(serverNowMs() / HOUR_MS) * HOUR_MS + ms).toISOString();
  return {
    commodityId: lot?.commodityId ?? '',
    variety: lot?.variety ?? '',
    ripeness: lot?.ripeness ?? null,
    photoKeys: lot?.photoKeys ?? [],
    scaleMarks: lot?.own?.scaleMarks ?? [],
    declaredSizeMm: lot?.own?.declaredSizeMm ?? null,
    mode: lot?.mode ?? 'spot',
    unit: lot?.unit ?? '',
    quantity: typed(lot?.listedQuantity),
    pricePerUnit: typed(lot?.pricePerUnit),
    sellsParts: Boolean(lot?.minPurchase),
    minPurchase: typed(lot?.minPurchase),
    reservePrice: typed(lot?.reservePrice),
    minIncrement: typed(lot?.minIncrement),
    endsAt: (lot?.mode === 'auction' && lot.endsAt) || fromNextHour(USUAL_AUCTION_MS),
    location: lot?.location ?? null,
    pickupAddress: lot?.own?.pickupAddress ?? '',
    pickupFrom: lot?.pickupFrom ?? fromNextHour(0),
    pickupTo: lot?.pickupTo ?? fromNextHour(USUAL_PICKUP_WINDOW_MS),
  };
}

export function readListing(values: ListingValues, locale: Locale): Checked<LotInput> {
  const numbers = new TypedNumbers(locale);
  const terms =
    values.mode === 'spot'
      ? {
          pricePerUnit: numbers.money('pricePerUnit', values.pricePerUnit),
          minPurchase: values.sellsParts ? numbers.quantity('minPurchase', values.minPurchase) : null,
        }
      : {
          reservePrice: numbers.money('reservePrice', values.reservePrice),
          minIncrement: numbers.money('minIncrement', values.minIncrement),
        };
  const quantity = numbers.quantity('quantity', values.quantity);
  const lot = numbers.explain(check(lotInput, { ...values, ...terms, quantity, scaleMarks: marksInUse(values) }));
  if (!lot.ok) return lot;

  const fields = checkLotTerms(lot.value, serverNowMs());
  return Object.keys(fields).length > 0 ? { ok: false, fields } : lot;
}

/** A mark goes when its photo does. */
export function marksInUse({ scaleMarks, photoKeys }: ListingValues): ScaleMark[] {
  return scaleMarks.filter(({ photoKey }) => photoKeys.includes(photoKey));
}
