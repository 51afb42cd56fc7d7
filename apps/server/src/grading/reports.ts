import { randomUUID } from 'node:crypto';
import { after, DAY_MS, decideGrade, invariant, type Refusal, type Report, refuse, reportSchema } from '@horti/core';
import { findCommodity } from '../catalogue/index.ts';
import type { Db } from '../database/index.ts';
import { type Actor, isOperator, type Tx } from '../platform/index.ts';
import type { Findings } from './measure.ts';

interface GradedLot {
  id: string;
  commodityId: string;
  declaredSizeMm: number | null;
}

/** Judges findings by the commodity's current grid. A report is never changed: grading again makes a new one. */
export async function issueReport(tx: Tx, lot: GradedLot, findings: Findings, expiresAt?: string): Promise<Report> {
  const commodity = await findCommodity(tx.db, lot.commodityId);
  invariant(commodity, 'a lot has a commodity');
  const { gridId, gridVersion, grades } = commodity;
  const sizeMm = findings.sizeP10Mm ?? lot.declaredSizeMm;

  // Parsed, so that what is stored, served and digested is exactly the published shape.
  const report = reportSchema.parse({
    ...findings,
    ...decideGrade(grades, { ...findings, sizeMm }),
    id: randomUUID(),
    lotId: lot.id,
    commodityId: lot.commodityId,
    gridId,
    gridVersion,
    grades,
    sizeMm,
    sizeSource: sizeSourceOf(findings, lot),
    createdAt: tx.now().toISOString(),
    expiresAt: expiresAt ?? after(tx.now(), commodity.reportValidDays * DAY_MS).toISOString(),
  } satisfies Report);
  await tx.db
    .insertInto('reports')
    .values({ id: report.id, lotId: lot.id, content: JSON.stringify(report) })
    .execute();
  return report;
}

/** The same findings under the lot's new declared size. The photos are no younger, so the expiry stays. */
export async function reissueReport(tx: Tx, lot: GradedLot, reportId: string): Promise<Report> {
  const earlier = await loadReport(tx.db, reportId);
  const sizeP10Mm = earlier.sizeSource === 'measured' ? earlier.sizeMm : null;
  return issueReport(tx, lot, { ...earlier, sizeP10Mm }, earlier.expiresAt);
}

export async function loadReport(db: Db, id: string): Promise<Report> {
  return (await db.selectFrom('reports').select('content').where('id', '=', id).executeTakeFirstOrThrow()).content;
}

/** Other traders see only the report that a lot was published with. */
export async function viewReport(db: Db, viewer: Actor, id: string): Promise<Report | Refusal> {
  const found = await db
    .selectFrom('reports')
    .innerJoin('lots', 'lots.id', 'reports.lotId')
    .select(['content', 'sellerId', 'marketSeq', 'reportId'])
    .where('reports.id', '=', id)
    .executeTakeFirst();
  if (!found) return refuse('not_found');
  const isPublished = found.marketSeq !== null && found.reportId === id;
  return isPublished || found.sellerId === viewer.id || isOperator(viewer) ? found.content : refuse('not_found');
}

function sizeSourceOf(findings: Findings, lot: GradedLot): Report['sizeSource'] {
  if (findings.sizeP10Mm !== null) return 'measured';
  return lot.declaredSizeMm === null ? 'none' : 'declared';
}
