import { sql } from 'kysely';
import type { Tx } from './exchange.ts';

/** Holds a lock until the transaction ends, for something that has no row to lock. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx.db);
}
