import { isDeepStrictEqual } from 'node:util';
import {
  checkLotTerms,
  invariant,
  isUnpublished,
  type LotInput,
  type Refusal,
  refuse,
  refuseField,
  toCents,
  toThousandths,
} from '@horti/core';
import type { Insertable } from 'kysely';
import { findCommodity } from '../catalogue/index.ts';
import type { Tables } from '../database/index.ts';
import { recordPhotoUse, refuseLotPhotos } from '../media/index.ts';
import { nearestTown } from '../places/index.ts';
import { type Actor, isOperator, recordStatus, type Tx } from '../platform/index.ts';
import { gradeAgain, startAssay } from './assaying.ts';
import { changeLot } from './lot-changes.ts';
import { type LotRow, lockLot } from './lot-rows.ts';

/** Anyone signed in may draft, so this bounds what one account can put in the assay's queue. */
const MAX_ASSAYING_LOTS = 30;

export async function createLot(tx: Tx, seller: Actor, input: LotInput): Promise<LotRow | Refusal> {
  if (isOperator(seller)) return refuse('operators_do_not_trade');
  const refusal = await refuseInput(tx, seller.id, input);
  if (refusal) return refusal;

  const { id } = await tx.db
    .insertInto('lots')
    .values({ ...(await columnsOf(input)), sellerId: seller.id, status: 'draft', createdAt: tx.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordStatus(tx, id, 'draft', { cause: 'created', actorId: seller.id });
  await recordPhotoUse(tx, id, input.photoKeys);
  return startAssay(tx, await reload(tx, id));
}

/** A report stands for as long as what was assayed stays the same. */
export async function editLot(tx: Tx, lot: LotRow, input: LotInput): Promise<LotRow | Refusal> {
  if (!isUnpublished(lot.status)) return refuse('lot_not_editable');
  const refusal = await refuseInput(tx, lot.sellerId, input);
  if (refusal) return refusal;

  await changeLot(tx, lot, await columnsOf(input));
  await recordPhotoUse(tx, lot.id, input.photoKeys);
  const edited = await reload(tx, lot.id);
  if (lot.status === 'draft' || !isDeepStrictEqual(assayedPart(lot), assayedPart(edited)))
    return startAssay(tx, edited);
  return edited.declaredSizeMm === lot.declaredSizeMm ? edited : gradeAgain(tx, edited);
}

export async function declareSize(tx: Tx, lot: LotRow, declaredSizeMm: number): Promise<LotRow | Refusal> {
  if (!isUnpublished(lot.status)) return refuse('lot_not_editable');
  return gradeAgain(tx, await changeLot(tx, lot, { declaredSizeMm }));
}

async function refuseInput(tx: Tx, sellerId: string, input: LotInput): Promise<Refusal | null> {
  const commodity = await findCommodity(tx.db, input.commodityId);
  if (!commodity) return refuseField('commodityId', 'unknown_choice');
  const fields = checkLotTerms(input, tx.now().getTime());
  if (!commodity.units.includes(input.unit)) fields.unit = 'unknown_choice';
  if (Object.keys(fields).length > 0) return refuse('invalid_input', { fields });

  const assaying = await tx.db
    .selectFrom('lots')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('status', '=', 'assaying')
    .execute();
  if (assaying.length >= MAX_ASSAYING_LOTS) return refuse('too_many_assays', { limit: MAX_ASSAYING_LOTS });
  return refuseLotPhotos(tx.db, sellerId, input.photoKeys);
}

async function columnsOf(
  input: LotInput,
): Promise<Omit<Insertable<Tables['lots']>, 'sellerId' | 'status' | 'createdAt'>> {
  const { commodityId, variety, ripeness, declaredSizeMm, unit, currency, mode, location, pickupAddress, photoKeys } =
    input;
  const pricing =
    input.mode === 'spot'
      ? {
          priceCents: toCents(input.pricePerUnit),
          minPurchaseThousandths: input.minPurchase === null ? null : toThousandths(input.minPurchase),
          incrementCents: null,
          endsAt: new Date(input.pickupTo),
        }
      : {
          priceCents: toCents(input.reservePrice),
          minPurchaseThousandths: null,
          incrementCents: toCents(input.minIncrement),
          endsAt: new Date(input.endsAt),
        };
  return {
    ...{ commodityId, variety, ripeness, declaredSizeMm, unit, currency, mode, pickupAddress, photoKeys },
    ...pricing,
    listedThousandths: toThousandths(input.quantity),
    remainingThousandths: toThousandths(input.quantity),
    lat: location.lat,
    lng: location.lng,
    placeLabel: location.label,
    region: (await nearestTown(location))?.region ?? null,
    pickupFrom: new Date(input.pickupFrom),
    pickupTo: new Date(input.pickupTo),
    scaleMarks: JSON.stringify(input.scaleMarks.filter(({ photoKey }) => photoKeys.includes(photoKey))),
  };
}

function assayedPart({ commodityId, ripeness, photoKeys, scaleMarks }: LotRow): object {
  return { commodityId, ripeness, photoKeys, scaleMarks };
}

async function reload(tx: Tx, id: string): Promise<LotRow> {
  const lot = await lockLot(tx, id);
  invariant(lot, 'a lot that was just saved exists');
  return lot;
}
