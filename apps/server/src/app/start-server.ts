import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { restocking, seedDemo } from '../demo/index.ts';
import { type Feature, type Settings, type Sweep, startSweep } from '../platform/index.ts';
import { trial } from '../trial/index.ts';
import { FEATURES } from './features.ts';
import { buildHttp } from './http.ts';
import { type OpenExchange, type Overrides, openExchange } from './open-exchange.ts';

export interface ServerOptions extends Overrides {
  features?: readonly Feature[];
  /** Builds and restocks the sample market. */
  demo?: { onProgress(done: number, total: number): void };
}

export interface RunningServer extends Omit<OpenExchange, 'close'> {
  port: number;
  sweep: Sweep;
  stop(): Promise<void>;
}

/** API, web app, jobs and deadlines in one process. Resolves when the exchange is ready. */
export async function startServer(
  settings: Settings,
  log: Logger,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const opened = await openExchange(settings, log, options);
  const { exchange, jobs, standIns } = opened;
  const features = [...(options.features ?? FEATURES), ...(settings.mode === 'trial' ? [trial(standIns)] : [])];
  let isReady = false;

  await using running = new AsyncDisposableStack();
  running.defer(opened.close);
  const allJobs = features.flatMap((feature) => feature.jobs ?? []);
  await jobs.open(allJobs);

  // Listening comes before the slow steps, so that a port in use is reported at once.
  const http = await buildHttp(exchange, features, () => isReady);
  running.defer(() => http.close());
  await http.listen({
    port: settings.port,
    host: settings.mode === 'trial' && !settings.isOpenToLan ? 'localhost' : '0.0.0.0',
  });

  for (const feature of features) await feature.start?.(exchange);
  for (const job of allJobs) await jobs.work(exchange, job);
  if (options.demo) await seedDemo({ exchange, ...standIns, jobsDone: () => jobs.idle() }, options.demo.onProgress);
  const sweep = startSweep(exchange, [
    ...features.flatMap((feature) => feature.deadlines ?? []),
    ...(options.demo ? [restocking] : []),
  ]);
  running.defer(sweep.stop);
  isReady = true;

  const started = running.move();
  return {
    exchange,
    jobs,
    standIns,
    sweep,
    port: (http.server.address() as AddressInfo).port,
    stop: () => started.disposeAsync(),
  };
}
