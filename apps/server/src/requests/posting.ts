import {
  AWARD_WINDOW_MS,
  after,
  checkRequestTerms,
  invariant,
  lotShortfall,
  type Refusal,
  type RequestInput,
  refuse,
  refuseField,
  toCents,
  toThousandths,
} from '@horti/core';
import { findCommodity, gradeCodesOf } from '../catalogue/index.ts';
import { selectLots } from '../lots/index.ts';
import { notify } from '../notifications/index.ts';
import { type Deadline, type Job, recordStatus, type Tx } from '../platform/index.ts';
import { isSameParty } from '../trades/index.ts';
import {
  aboutRequest,
  changeRequest,
  lockRequest,
  moveRequest,
  type RequestRow,
  selectRequests,
} from './request-rows.ts';

/** Each request notifies sellers, so one buyer may have only so many open. */
const MAX_OPEN_REQUESTS = 30;

export async function postRequest(tx: Tx, buyerId: string, input: RequestInput): Promise<RequestRow | Refusal> {
  const { commodityId, minGrade, unit, currency, deliveryLocation, deliveryAddress, allowsSeveralAwards } = input;
  const commodity = await findCommodity(tx.db, commodityId);
  if (!commodity) return refuseField('commodityId', 'unknown_choice');
  const fields = checkRequestTerms(input, tx.now().getTime());
  if (!commodity.units.includes(unit)) fields.unit = 'unknown_choice';
  if (!commodity.grades.some(({ code }) => code === minGrade)) fields.minGrade = 'unknown_choice';
  if (Object.keys(fields).length > 0) return refuse('invalid_input', { fields });
  const open = await tx.db
    .selectFrom('requests')
    .select('id')
    .where('buyerId', '=', buyerId)
    .where('status', '=', 'open')
    .execute();
  if (open.length >= MAX_OPEN_REQUESTS) return refuse('too_many_requests', { limit: MAX_OPEN_REQUESTS });

  const { id } = await tx.db
    .insertInto('requests')
    .values({
      ...{ buyerId, commodityId, minGrade, unit, currency, deliveryAddress, allowsSeveralAwards },
      status: 'open',
      askedThousandths: toThousandths(input.quantity),
      remainingThousandths: toThousandths(input.quantity),
      ceilingCents: toCents(input.ceilingPrice),
      lat: deliveryLocation.lat,
      lng: deliveryLocation.lng,
      placeLabel: deliveryLocation.label,
      endsAt: new Date(input.endsAt),
      createdAt: tx.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordStatus(tx, id, 'open', { cause: 'posted', actorId: buyerId });
  await tx.enqueue(tellSellersJob, { requestId: id });
  return selectRequests(tx.db).where('requests.id', '=', id).executeTakeFirstOrThrow();
}

export async function cancelRequest(tx: Tx, buyerId: string, id: string): Promise<RequestRow | Refusal> {
  const request = await lockRequest(tx, id);
  if (!request) return refuse('not_found');
  if (request.buyerId !== buyerId) return refuse('buyer_only');
  return request.status === 'open'
    ? moveRequest(tx, request, 'cancelled', { cause: 'cancelled', actorId: buyerId })
    : refuse('request_closed');
}

/** Tells each seller who has a lot on sale that could back an offer. */
export const tellSellersJob: Job<{ requestId: string }> = {
  name: 'request-posted',
  concurrency: 1,
  run: (exchange, { requestId }) =>
    exchange.transact(async (tx) => {
      const request = await selectRequests(tx.db).where('requests.id', '=', requestId).executeTakeFirstOrThrow();
      const gradeCodes = await gradeCodesOf(tx.db, request.commodityId);
      const lots = await selectLots(tx.db)
        .where('commodityId', '=', request.commodityId)
        .where('status', '=', 'open')
        .execute();
      const able = lots.filter(
        (lot) =>
          !lotShortfall(request, lot, gradeCodes) &&
          !isSameParty({ id: request.buyerId, taxId: request.buyerTaxId }, lot),
      );
      const sellerIds = new Set(able.map(({ sellerId }) => sellerId));
      await notify(
        tx,
        [...sellerIds].map((userId) => ({
          userId,
          kind: 'request_posted',
          onceKey: requestId,
          ...aboutRequest(request),
        })),
      );
    }),
};

/** Fires twice for a request: when offers stop, to call the buyer, and when the time to award runs out. */
export const requestEnds: Deadline = {
  name: 'request-end',
  findDue: ({ db, clock }, limit) =>
    db
      .selectFrom('requests')
      .select('id')
      .where('status', '=', 'open')
      .where('endsAt', '<=', clock.now())
      .where((eb) => eb('hasEnded', '=', false).or('endsAt', '<=', after(clock.now(), -AWARD_WINDOW_MS)))
      .limit(limit)
      .execute(),
  fire: (exchange, id) =>
    exchange.transact(async (tx) => {
      const request = await lockRequest(tx, id);
      invariant(request, 'a request is never deleted');
      if (request.status !== 'open') return;
      const toBuyer = { userId: request.buyerId, ...aboutRequest(request) };

      if (after(request.endsAt, AWARD_WINDOW_MS) <= tx.now()) {
        const hasAward = request.remainingThousandths < request.askedThousandths;
        await moveRequest(tx, request, hasAward ? 'awarded' : 'closed', { cause: 'ended' });
        if (!hasAward) await notify(tx, [{ kind: 'request_closed', ...toBuyer }]);
      } else if (!request.hasEnded) {
        await changeRequest(tx, request, { hasEnded: true });
        if (request.offerCount > 0) await notify(tx, [{ kind: 'award_due', ...toBuyer }]);
      }
    }),
};
