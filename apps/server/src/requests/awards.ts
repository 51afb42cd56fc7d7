import { AWARD_WINDOW_MS, after, invariant, type Refusal, refuse } from '@horti/core';
import { lockUser } from '../auth/index.ts';
import { lockLot } from '../lots/index.ts';
import type { Actor, Tx } from '../platform/index.ts';
import { findBuyerRecords, refuseBuyer, strikeTrade, type TradeRow } from '../trades/index.ts';
import { lapseOffers } from './offers.ts';
import { changeRequest, findActiveOffers, lockRequest, moveRequest, setOfferStatus } from './request-rows.ts';

/** An offer never changes, since improving it makes a new one. So its id names the very terms that the buyer saw. */
export async function awardOffer(tx: Tx, buyer: Actor, offerId: string): Promise<TradeRow | Refusal> {
  const offer = await tx.db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'offers.requestId')
    .selectAll('offers')
    .where('offers.id', '=', offerId)
    .where('buyerId', '=', buyer.id)
    .executeTakeFirst();
  if (!offer) return refuse('not_found');

  await lockUser(tx, buyer.id);
  const lot = await lockLot(tx, offer.lotId);
  const locked = await lockRequest(tx, offer.requestId);
  invariant(lot && locked, 'an offer has a lot and a request');
  if (locked.status !== 'open' || after(locked.endsAt, AWARD_WINDOW_MS) <= tx.now()) return refuse('request_closed');
  const request = await lapseOffers(tx, locked);
  if (!(await findActiveOffers(tx.db, request.id)).some(({ id }) => id === offerId)) return refuse('offer_not_active');
  const refusal = refuseBuyer(buyer, (await findBuyerRecords(tx.db, [buyer.id]))(buyer.id), lot, tx.now());
  if (refusal) return refusal;

  const trade = await strikeTrade(tx, lot, {
    cause: 'award',
    buyerId: buyer.id,
    quantityThousandths: offer.quantityThousandths,
    priceCents: offer.priceCents,
    award: { ...offer, unit: request.unit, place: request.placeLabel },
  });
  await tx.db.updateTable('offers').set({ status: 'awarded', tradeId: trade.id }).where('id', '=', offerId).execute();

  const changes = {
    remainingThousandths: request.remainingThousandths - offer.quantityThousandths,
    awardedOfferId: offerId,
  };
  if (changes.remainingThousandths === 0n)
    await moveRequest(tx, request, 'awarded', { cause: 'filled', actorId: buyer.id }, changes);
  else await lapseOffers(tx, await changeRequest(tx, request, changes));
  return trade;
}

/** An unpaid award gives its quantity back to the request. One whose time has run out then closes as usual. */
export async function restoreRequest(tx: Tx, cancelled: TradeRow): Promise<void> {
  if (cancelled.requestId === null) return;
  const request = await lockRequest(tx, cancelled.requestId);
  invariant(request, 'a request is never deleted');
  const offer = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('tradeId', '=', cancelled.id)
    .executeTakeFirstOrThrow();
  await setOfferStatus(tx, [offer], 'unpaid');

  const standing = tx.db
    .selectFrom('offers')
    .select('id')
    .where('requestId', '=', request.id)
    .where('status', '=', 'awarded');
  const changes = {
    remainingThousandths: request.remainingThousandths + offer.quantityThousandths,
    awardedOfferId: (await standing.orderBy('seq', 'desc').executeTakeFirst())?.id ?? null,
  };
  await (request.status === 'awarded'
    ? moveRequest(tx, request, 'open', { cause: 'unpaid' }, changes)
    : changeRequest(tx, request, changes));
}
