import { invariant, type LotStatus, lotMayBecome } from '@horti/core';
import type { UpdateObject } from 'kysely';
import type { Tables } from '../database/index.ts';
import { type Reason, recordStatus, type Tx } from '../platform/index.ts';
import type { LotRow } from './lot-rows.ts';
import { toLotState } from './lot-view.ts';

export type LotChanges = Omit<UpdateObject<Tables, 'lots'>, 'status' | 'version'>;

/** The one way in which a lot's status changes. The lot must be locked. */
export async function moveLot(
  tx: Tx,
  lot: LotRow,
  status: LotStatus,
  reason: Reason,
  changes: LotChanges = {},
): Promise<LotRow> {
  invariant(lotMayBecome(lot.status, status), `a ${lot.status} lot may become ${status}`);
  await recordStatus(tx, lot.id, status, reason);
  return save(tx, lot, { ...changes, status });
}

/** Changes anything but the status. The lot must be locked. */
export function changeLot(tx: Tx, lot: LotRow, changes: LotChanges): Promise<LotRow> {
  return save(tx, lot, changes);
}

export function announceLot(tx: Tx, lot: LotRow): void {
  tx.announce(lot.marketSeq === null ? `user:${lot.sellerId}` : `lot:${lot.id}`, {
    type: 'LotChanged',
    lot: toLotState(lot),
  });
}

async function save(tx: Tx, lot: LotRow, changes: UpdateObject<Tables, 'lots'>): Promise<LotRow> {
  const row = await tx.db
    .updateTable('lots')
    .set({ ...changes, version: lot.version + 1 })
    .where('id', '=', lot.id)
    .where('version', '=', lot.version)
    .returningAll()
    .executeTakeFirstOrThrow();
  const saved = { ...lot, ...row };
  announceLot(tx, saved);
  tx.announce(`user:${lot.sellerId}`, { type: 'Changed', subject: 'ownLots' });
  return saved;
}
