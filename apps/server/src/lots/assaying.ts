import { ASSAY_DELAYED_AFTER_MS, type Refusal, type Report, refuse } from '@horti/core';
import { issueReport, measure, reissueReport } from '../grading/index.ts';
import { notify } from '../notifications/index.ts';
import type { Exchange, Job, Tx } from '../platform/index.ts';
import { changeLot, type LotChanges, moveLot } from './lot-changes.ts';
import { findLot, type LotRow, lockLot } from './lot-rows.ts';
import { aboutLot } from './lot-view.ts';

interface AssayOrder {
  lotId: string;
  /** Each start of an assay is a new round. The result of any earlier one is dropped. */
  round: number;
}

export const assayJob: Job<AssayOrder> = { name: 'assay', concurrency: 2, run: assayLot };

export async function startAssay(tx: Tx, lot: LotRow): Promise<LotRow> {
  const round = lot.assayRound + 1;
  const changes = { assayRound: round, assayStartedAt: tx.now(), photoProblems: '[]', ...reportColumns(null) };
  await tx.enqueue(assayJob, { lotId: lot.id, round });
  return lot.status === 'assaying'
    ? changeLot(tx, lot, changes)
    : moveLot(tx, lot, 'assaying', { cause: 'photos_received', actorId: lot.sellerId }, changes);
}

export async function retryAssay(tx: Tx, lot: LotRow): Promise<LotRow | Refusal> {
  if (lot.status !== 'assaying' || lot.assayStartedAt === null) return refuse('lot_not_editable');
  const isDelayed = tx.now().getTime() - lot.assayStartedAt.getTime() >= ASSAY_DELAYED_AFTER_MS;
  return isDelayed ? startAssay(tx, lot) : refuse('assay_in_progress');
}

/** Applies a new declared size to the lot's report, if it has one yet. */
export async function gradeAgain(tx: Tx, lot: LotRow): Promise<LotRow> {
  return lot.reportId === null ? lot : changeLot(tx, lot, reportColumns(await reissueReport(tx, lot, lot.reportId)));
}

async function assayLot(exchange: Exchange, order: AssayOrder): Promise<void> {
  const asked = await findLot(exchange.db, order.lotId);
  if (!awaits(asked, order)) return;
  const result = await measure(exchange, { ...asked, lotId: asked.id }, (photosDone) =>
    tellProgress(exchange, asked, photosDone),
  );

  await exchange.transact(async (tx) => {
    const lot = await lockLot(tx, order.lotId);
    if (!awaits(lot, order)) return;
    if ('problems' in result) {
      await moveLot(tx, lot, 'draft', { cause: 'photos_unusable' }, { photoProblems: JSON.stringify(result.problems) });
    } else {
      await moveLot(tx, lot, 'ready', { cause: 'graded' }, reportColumns(await issueReport(tx, lot, result.findings)));
    }
    await notify(tx, [
      { userId: lot.sellerId, kind: 'problems' in result ? 'photos_unusable' : 'report_ready', ...aboutLot(lot) },
    ]);
  });
}

function awaits(lot: LotRow | undefined, order: AssayOrder): lot is LotRow {
  return lot?.status === 'assaying' && lot.assayRound === order.round;
}

function tellProgress(exchange: Exchange, lot: LotRow, photosDone: number): void {
  exchange
    .transact(async (tx) => tx.announce(`user:${lot.sellerId}`, { type: 'AssayProgressed', lotId: lot.id, photosDone }))
    .catch((error: unknown) => exchange.log.warn({ err: error }, "an assay's progress was not announced"));
}

function reportColumns(report: Report | null): LotChanges {
  return {
    reportId: report?.id ?? null,
    grade: report?.grade ?? null,
    sizeSource: report?.sizeSource ?? null,
    reportExpiresAt: report && new Date(report.expiresAt),
  };
}
