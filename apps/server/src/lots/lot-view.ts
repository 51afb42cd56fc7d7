import {
  fromCents,
  fromThousandths,
  type Lot,
  type LotState,
  minimumBidCents,
  type Notice,
  pricePerKgCents,
  unitKgOf,
  unitOf,
} from '@horti/core';
import type { Row } from '../database/index.ts';
import { approximatePlace } from '../places/index.ts';
import type { LotRow } from './lot-rows.ts';

export function toLot(lot: LotRow, viewerId: string): Lot {
  const isSeller = lot.sellerId === viewerId;
  const place = { lat: lot.lat, lng: lot.lng, label: lot.placeLabel };
  return {
    ...toLotState(lot),
    sellerId: lot.sellerId,
    sellerName: lot.sellerName,
    commodityId: lot.commodityId,
    commodityName: lot.commodityName,
    variety: lot.variety,
    ripeness: lot.ripeness,
    listedQuantity: fromThousandths(lot.listedThousandths),
    unit: lot.unit,
    unitKg: unitKgOf(lot.unit),
    location: isSeller ? place : approximatePlace(place),
    pickupFrom: lot.pickupFrom.toISOString(),
    pickupTo: lot.pickupTo.toISOString(),
    photoKeys: lot.photoKeys,
    reportId: lot.reportId,
    grade: lot.grade,
    sizeSource: lot.sizeSource,
    mode: lot.mode,
    minPurchase: lot.minPurchaseThousandths === null ? null : fromThousandths(lot.minPurchaseThousandths),
    minIncrement: lot.incrementCents === null ? null : fromCents(lot.incrementCents),
    currency: lot.currency,
    createdAt: lot.createdAt.toISOString(),
    own: isSeller
      ? {
          pickupAddress: lot.pickupAddress,
          declaredSizeMm: lot.declaredSizeMm,
          scaleMarks: lot.scaleMarks,
          assayStartedAt: lot.assayStartedAt?.toISOString() ?? null,
          photoProblems: lot.photoProblems,
        }
      : null,
  };
}

export function toLotState(lot: Row<'lots'>): LotState {
  const { priceCents, incrementCents, topBidCents } = lot;
  const isAuction = incrementCents !== null;
  return {
    id: lot.id,
    version: lot.version,
    status: lot.status,
    quantity: fromThousandths(lot.remainingThousandths),
    pricePerUnit: isAuction ? null : fromCents(priceCents),
    pricePerKg: fromCents(pricePerKgCents(topBidCents ?? priceCents, unitOf(lot.unit).grams)),
    reservePrice: isAuction ? fromCents(priceCents) : null,
    topBid: topBidCents === null ? null : fromCents(topBidCents),
    minimumBid: isAuction ? fromCents(minimumBidCents(priceCents, incrementCents, topBidCents)) : null,
    bidCount: lot.bidCount,
    endsAt: lot.endsAt.toISOString(),
  };
}

/** The subject and goods of any notice about this lot. */
export function aboutLot({ id, commodityName, variety }: LotRow): Pick<Notice, 'subject' | 'goods'> {
  return { subject: { type: 'lot', id }, goods: { commodityName, variety } };
}
