import {
  type Demand,
  invariant,
  type Localized,
  type Notice,
  type OfferStatus,
  type RequestStatus,
  requestMayBecome,
} from '@horti/core';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Db, Row, Tables } from '../database/index.ts';
import { notify } from '../notifications/index.ts';
import { type Reason, recordStatus, type Tx } from '../platform/index.ts';

export interface RequestRow extends Row<'requests'> {
  buyerName: string;
  buyerTaxId: string | null;
  commodityName: Localized;
}

type RequestChanges = Pick<Updateable<Tables['requests']>, 'remainingThousandths' | 'awardedOfferId' | 'hasEnded'>;

export function selectRequests(db: Db): SelectQueryBuilder<Tables, 'requests' | 'users' | 'commodities', RequestRow> {
  return db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.buyerId')
    .innerJoin('commodities', 'commodities.id', 'requests.commodityId')
    .selectAll('requests')
    .select(['users.tradingName as buyerName', 'users.taxId as buyerTaxId', 'commodities.name as commodityName'])
    .$narrowType<{ buyerName: string }>();
}

/** A request's offers change only under this lock. */
export function lockRequest(tx: Tx, id: string): Promise<RequestRow | undefined> {
  return selectRequests(tx.db).where('requests.id', '=', id).forNoKeyUpdate('requests').executeTakeFirst();
}

/** The lowest first, and the earliest on a tie: the first of them leads. */
export function findActiveOffers(db: Db, requestId: string): Promise<Row<'offers'>[]> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('status', '=', 'active')
    .orderBy('priceCents')
    .orderBy('seq')
    .execute();
}

export async function setOfferStatus(tx: Tx, offers: readonly { id: string }[], status: OfferStatus): Promise<void> {
  if (offers.length > 0)
    await tx.db
      .updateTable('offers')
      .set({ status })
      .where(
        'id',
        'in',
        offers.map(({ id }) => id),
      )
      .execute();
}

/** The one way in which a request's status changes. When it stops being open, its waiting offers have lost. */
export async function moveRequest(
  tx: Tx,
  request: RequestRow,
  status: RequestStatus,
  reason: Reason,
  changes: RequestChanges = {},
): Promise<RequestRow> {
  invariant(requestMayBecome(request.status, status), `a ${request.status} request may become ${status}`);
  await recordStatus(tx, request.id, status, reason);
  const waiting = await findActiveOffers(tx.db, request.id);
  await setOfferStatus(tx, waiting, 'lost');
  const sellerIds = new Set(waiting.map(({ sellerId }) => sellerId));
  await notify(
    tx,
    [...sellerIds].map((userId) => ({ userId, kind: 'offer_lost', ...aboutRequest(request) })),
  );
  return changeRequest(tx, { ...request, status }, changes);
}

/** Every change to a request or its offers ends here, which works out the lead and tells the watchers. */
export async function changeRequest(tx: Tx, request: RequestRow, changes: RequestChanges = {}): Promise<RequestRow> {
  const offers = await findActiveOffers(tx.db, request.id);
  const row = await tx.db
    .updateTable('requests')
    .set({
      ...changes,
      status: request.status,
      version: request.version + 1,
      lowestCents: offers[0]?.priceCents ?? null,
      offerCount: offers.length,
    })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.announce(`request:${row.id}`, { type: 'RequestChanged', id: row.id, version: row.version });
  return { ...request, ...row };
}

export function demandOf(request: RequestRow): Demand {
  return { ...request, endsAtMs: request.endsAt.getTime() };
}

/** The subject and goods of any notice about this request. */
export function aboutRequest({ id, commodityName }: RequestRow): Pick<Notice, 'subject' | 'goods'> {
  return { subject: { type: 'request', id }, goods: { commodityName, variety: '' } };
}
