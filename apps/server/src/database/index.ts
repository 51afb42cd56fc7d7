export { type Database, openDatabase } from './database.ts';
export { FolderInUse } from './folder-lock.ts';
export type { Db, LedgerAccount, Row, Tables } from './tables.ts';
