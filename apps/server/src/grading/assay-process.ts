import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import type { AssayOutcome, AssayRequest } from '@horti/assay';
import { MINUTE_MS } from '@horti/core';
import { Mutex } from 'async-mutex';
import type { AssayEngine } from '../platform/index.ts';
import type { WorkerMessage } from './assay-worker.ts';

const ASSAY_TIMEOUT_MS = 5 * MINUTE_MS;

/** The real engine, in a process of its own: it blocks its thread, and a crash in it must not stop the trading. */
export class AssayProcess implements AssayEngine {
  readonly #oneAtATime = new Mutex();
  #child: ChildProcess | null = null;

  assay(request: AssayRequest): Promise<AssayOutcome> {
    return this.#oneAtATime.runExclusive(() => ask(this.#child ?? this.#start(), request));
  }

  async close(): Promise<void> {
    this.#oneAtATime.cancel();
    this.#child?.kill();
  }

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  #start(): ChildProcess {
    const child = fork(new URL('./assay-worker.ts', import.meta.url), { serialization: 'advanced', execArgv: [] });
    if (child.pid !== undefined)
      setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    // A child that cannot be reached is killed, and its exit fails the assay that it was given.
    child.on('error', () => child.kill('SIGKILL'));
    child.on('close', () => {
      this.#child = null;
    });
    this.#child = child;
    return child;
  }
}

async function ask(child: ChildProcess, { onProgress, ...request }: AssayRequest): Promise<AssayOutcome> {
  const { promise, resolve, reject } = Promise.withResolvers<AssayOutcome>();
  const onMessage = (message: WorkerMessage): void =>
    'outcome' in message ? resolve(message.outcome) : onProgress?.(message.photosDone);
  const onClose = (code: number | null, signal: string | null): void =>
    reject(new Error(`The assay process ended (${signal ?? code}).`));
  const timeout = setTimeout(() => child.kill('SIGKILL'), ASSAY_TIMEOUT_MS);

  child.on('message', onMessage).on('close', onClose).send(request);
  try {
    return await promise;
  } finally {
    clearTimeout(timeout);
    child.off('message', onMessage).off('close', onClose);
  }
}
