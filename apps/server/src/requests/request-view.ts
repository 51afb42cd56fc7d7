import {
  fromCents,
  fromThousandths,
  isRefusal,
  lotShortfall,
  type Offer,
  type Page,
  type PageQuery,
  type Refusal,
  type RequestDetail,
  refuse,
  type SizeSource,
  type SupplyRequest,
} from '@horti/core';
import { sql } from 'kysely';
import { gradeCodesOf } from '../catalogue/index.ts';
import type { Db } from '../database/index.ts';
import { selectLots, toLot } from '../lots/index.ts';
import { approximatePlace } from '../places/index.ts';
import { type Actor, type Exchange, fetchPage } from '../platform/index.ts';
import { findActiveOffers, type RequestRow, selectRequests } from './request-rows.ts';

const MAX_SHOWN_OFFERS = 100;
const MAX_SHOWN_LOTS = 50;

interface RequestQuery extends PageQuery {
  commodityId?: string;
  show: 'open' | 'posted' | 'offered';
}

export function browseRequests(
  { db, clock }: Exchange,
  viewer: Actor,
  query: RequestQuery,
): Promise<Page<SupplyRequest>> {
  const all = selectRequests(db).where((eb) => eb.and({ commodityId: query.commodityId }));
  const shown = {
    open: all.where('status', '=', 'open').where('endsAt', '>', clock.now()),
    posted: all.where('buyerId', '=', viewer.id),
    offered: all.where(
      'requests.id',
      'in',
      db.selectFrom('offers').select('requestId').where('sellerId', '=', viewer.id),
    ),
  };
  return fetchPage(shown[query.show], { by: 'requests.seq', direction: 'desc' }, query, toRequest);
}

export async function findRequest(db: Db, id: string): Promise<RequestRow | Refusal> {
  return (await selectRequests(db).where('requests.id', '=', id).executeTakeFirst()) ?? refuse('not_found');
}

export function findRequestVersions(db: Db, ids: readonly string[]): Promise<{ id: string; version: number }[]> {
  return ids.length === 0
    ? Promise.resolve([])
    : db.selectFrom('requests').select(['id', 'version']).where('id', 'in', ids).execute();
}

/** The whole request as one viewer may see it. A refusal passes through. */
export async function showRequest(
  db: Db,
  viewer: Actor,
  request: RequestRow | Refusal,
): Promise<RequestDetail | Refusal> {
  if (isRefusal(request)) return request;
  const gradeCodes = await gradeCodesOf(db, request.commodityId);
  const ownLots = await selectLots(db)
    .where((eb) => eb.and({ sellerId: viewer.id, commodityId: request.commodityId }))
    .where('status', 'in', ['ready', 'open'])
    .orderBy('lots.seq', 'desc')
    .limit(MAX_SHOWN_LOTS)
    .execute();
  return {
    ...toRequest(request),
    offers: await findVisibleOffers(db, viewer, request),
    myLots: ownLots.map((lot) => ({ lot: toLot(lot, viewer.id), shortfall: lotShortfall(request, lot, gradeCodes) })),
  };
}

/** Sellers see the lowest price, but never who offered it. */
async function findVisibleOffers(db: Db, viewer: Actor, request: RequestRow): Promise<Offer[]> {
  const [leader] = await findActiveOffers(db, request.id);
  const offers = db
    .selectFrom('offers')
    .innerJoin('lots', 'lots.id', 'offers.lotId')
    .innerJoin('users', 'users.id', 'offers.sellerId')
    .selectAll('offers')
    .select([
      'users.tradingName as sellerName',
      'variety',
      'grade',
      'sizeSource',
      sql<string>`photo_keys[1]`.as('photoKey'),
    ])
    .$narrowType<{ sellerName: string; grade: string; sizeSource: SizeSource }>()
    .where('requestId', '=', request.id)
    .where('offers.status', 'not in', ['replaced', 'withdrawn'])
    .orderBy((eb) => eb('offers.status', 'in', ['active', 'awarded']), 'desc')
    .orderBy('offers.priceCents')
    .orderBy('offers.seq')
    .limit(MAX_SHOWN_OFFERS);

  const rows = await (viewer.id === request.buyerId
    ? offers
    : offers.where('offers.sellerId', '=', viewer.id)
  ).execute();
  return rows.map((offer) => ({
    id: offer.id,
    requestId: offer.requestId,
    sellerId: offer.sellerId,
    sellerName: offer.sellerName,
    lotId: offer.lotId,
    variety: offer.variety,
    grade: offer.grade,
    sizeSource: offer.sizeSource,
    photoKey: offer.photoKey,
    quantity: fromThousandths(offer.quantityThousandths),
    pricePerUnit: fromCents(offer.priceCents),
    transitHours: offer.transitHours,
    status: offer.status,
    leads: offer.id === leader?.id,
    tradeId: offer.tradeId,
    placedAt: offer.placedAt.toISOString(),
  }));
}

function toRequest(request: RequestRow): SupplyRequest {
  const { id, version, status, buyerId, buyerName, commodityId, commodityName, minGrade, unit, currency } = request;
  return {
    ...{ id, version, status, buyerId, buyerName, commodityId, commodityName, minGrade, unit, currency },
    quantity: fromThousandths(request.remainingThousandths),
    askedQuantity: fromThousandths(request.askedThousandths),
    ceilingPrice: fromCents(request.ceilingCents),
    deliveryLocation: approximatePlace({ lat: request.lat, lng: request.lng, label: request.placeLabel }),
    endsAt: request.endsAt.toISOString(),
    allowsSeveralAwards: request.allowsSeveralAwards,
    lowestOffer: request.lowestCents === null ? null : fromCents(request.lowestCents),
    offerCount: request.offerCount,
    awardedOfferId: request.awardedOfferId,
  };
}
