import { describeRefusal, isRefusal } from '@horti/core';
import { openExchange } from '../app/index.ts';
import { addOperator } from '../auth/index.ts';
import { FolderInUse } from '../database/index.ts';
import { CommandError, DEFAULT_DATA_FOLDERS, readSettings } from '../platform/index.ts';
import { createLog } from './log.ts';

export async function makeOperator(contact: string): Promise<void> {
  const settings = readSettings(process.env, { defaultDataFolder: DEFAULT_DATA_FOLDERS.serve });
  const { exchange, close } = await openExchange(settings, createLog(settings)).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
    throw new CommandError(
      `${error.message} Stop it first, or have an operator add this one in the console, at /console/operators.`,
    );
  });

  const operator = await exchange.transact((tx) => addOperator(tx, null, contact)).finally(close);
  if (isRefusal(operator)) throw new CommandError(describeRefusal(operator, 'en'));
  console.log(`${operator.authId} is an operator. Sign in with that contact to open the console.`);
}
