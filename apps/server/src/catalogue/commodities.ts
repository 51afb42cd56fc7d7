import type { Commodity } from '@horti/core';
import type { Db } from '../database/index.ts';
import type { Tx } from '../platform/index.ts';
import { STARTER_CATALOGUE } from './starter-catalogue.ts';

/** Commodities with their newest grid, all of them unless one is named. */
export function listCommodities(db: Db, onlyId?: string): Promise<Commodity[]> {
  const commodities = db
    .selectFrom('commodities')
    .innerJoin('grids', 'grids.commodityId', 'commodities.id')
    .selectAll('commodities')
    .select(['grids.id as gridId', 'grids.version as gridVersion', 'grids.grades'])
    .distinctOn('commodities.id')
    .orderBy('commodities.id')
    .orderBy('grids.version', 'desc');
  return (onlyId === undefined ? commodities : commodities.where('commodities.id', '=', onlyId)).execute();
}

export async function findCommodity(db: Db, id: string): Promise<Commodity | undefined> {
  return (await listCommodities(db, id))[0];
}

/** The current grid's grades, best first. */
export async function gradeCodesOf(db: Db, commodityId: string): Promise<string[]> {
  return (await findCommodity(db, commodityId))?.grades.map(({ code }) => code) ?? [];
}

/** Adds what is missing, and never touches what is there. */
export async function addStarterCatalogue({ db }: Tx): Promise<void> {
  const starters = Object.entries(STARTER_CATALOGUE);
  await db
    .insertInto('commodities')
    .values(
      starters.map(([id, { grades: _grades, name, ...commodity }]) => ({
        ...commodity,
        id,
        name: JSON.stringify(name),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('grids')
    .values(starters.map(([commodityId, { grades }]) => ({ commodityId, version: 1, grades: JSON.stringify(grades) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
