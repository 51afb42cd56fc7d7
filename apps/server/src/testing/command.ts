import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

const HORTI = join(import.meta.dirname, '../horti.ts');

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'horti-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Starts the real command in a process of its own, which ends with the test at the latest. */
export function horti(args, environment = {}) {
  const child = spawn(process.execPath, [HORTI, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].on('data', (chunk) => {
      output[stream] += chunk;
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL'));

  /** Resolves with the pattern's first group, once the command has printed it. */
  async function printed(pattern) {
    while (!pattern.test(output.stdout)) {
      const result = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('code' in result) throw new Error(`horti ended early: ${result.stdout}${result.stderr}`);
    }
    return pattern.exec(output.stdout)[1];
  }
  return { ended, stop, printed, ready: () => printed(/ready at (\S+)\n/) };
}
