import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { logCodeSender } from '../auth/index.ts';
import { openDatabase } from '../database/index.ts';
import { AssayProcess } from '../grading/index.ts';
import { diskMediaStore } from '../media/index.ts';
import { expoPushSender } from '../notifications/index.ts';
import { LocalProvider } from '../payments/index.ts';
import { createTransactions, type Exchange, JobQueue, loadSecrets, type Settings } from '../platform/index.ts';
import { type StandIns, TrialClock } from '../trial/index.ts';

/** The parts of the outside world that a test may replace. */
export interface Overrides extends Partial<Pick<Exchange, 'assayEngine'>> {
  realNowMs?: () => number;
}

export interface OpenExchange {
  exchange: Exchange;
  jobs: JobQueue;
  standIns: StandIns;
  close(): Promise<void>;
}

/** Opens the data and chooses what stands behind each outside interface. Nothing runs by itself yet. */
export async function openExchange(settings: Settings, log: Logger, overrides: Overrides = {}): Promise<OpenExchange> {
  await mkdir(settings.dataFolder, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, log);
  const { db } = database;
  const clock = await TrialClock.load(db, overrides.realNowMs ?? Date.now);
  const provider = new LocalProvider(db, clock);
  const jobs = new JobQueue(database, log);

  const exchange: Exchange = {
    ...{ settings, log, db, clock },
    ...createTransactions(db, jobs, clock, settings),
    secrets: await loadSecrets(settings.dataFolder),
    mediaStore: diskMediaStore(join(settings.dataFolder, 'media')),
    codeSender: logCodeSender(log),
    assayEngine: overrides.assayEngine ?? new AssayProcess(),
    paymentProvider: provider,
    pushSender: settings.push && (await expoPushSender(settings.push.accessToken, log)),
  };
  return {
    exchange,
    jobs,
    standIns: { clock, provider },
    async close() {
      await jobs.close();
      await exchange.assayEngine.close();
      await db.destroy();
    },
  };
}
