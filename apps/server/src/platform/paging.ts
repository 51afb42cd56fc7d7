import type { Page, PageQuery } from '@horti/core';
import { type SelectQueryBuilder, sql } from 'kysely';

/** One page by a sequence column, so that a deep page costs no more than the first and new rows shift nothing. */
export async function fetchPage<Tables, Table extends keyof Tables, Found, Item>(
  query: SelectQueryBuilder<Tables, Table, Found>,
  order: { by: string; direction: 'asc' | 'desc' },
  { cursor, limit }: PageQuery,
  toItem: (row: Found) => Item,
): Promise<Page<Item>> {
  const position = sql.ref<bigint>(order.by);
  const rest =
    cursor === undefined
      ? query
      : query.where(position, order.direction === 'asc' ? '>' : '<', sql.val(BigInt(cursor)));
  const rows = (await rest
    .select(position.as('pagePosition'))
    .orderBy(position, order.direction)
    .limit(limit + 1)
    .execute()) as (Found & { pagePosition: bigint })[];

  const page = rows.slice(0, limit);
  return { items: page.map(toItem), nextCursor: rows.length > limit ? String(page.at(-1)?.pagePosition) : null };
}
