import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { accounts } from './migrations/001-accounts.ts';
import { market } from './migrations/002-market.ts';
import { settlement } from './migrations/003-settlement.ts';
import { trial } from './migrations/004-trial.ts';
import { requests } from './migrations/005-requests.ts';
import { alerts } from './migrations/006-alerts.ts';
import type { Db } from './tables.ts';

/** A released migration is never edited: a change is a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': fromSql(accounts),
  '002-market': fromSql(market),
  '003-settlement': fromSql(settlement),
  '004-trial': fromSql(trial),
  '005-requests': fromSql(requests),
  '006-alerts': fromSql(alerts),
};

/** Runs what is missing in one transaction, under a lock. A database from a later release is refused untouched. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

function fromSql(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}
