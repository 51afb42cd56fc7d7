import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { sum } from './statistics.ts';

test('running a model leaves an empty home folder empty, with no setting from outside', async () => {
  const home = await mkdtemp(join(tmpdir(), 'assay-home-'));
  onTestFinished(() => rm(home, { recursive: true }));
  const script = `
    const { shippedNetworks } = await import(${JSON.stringify(new URL('networks.ts', import.meta.url))});
    const answer = await shippedNetworks().recogniser({ summary: { data: new Float32Array(384), dims: [1, 384] } });
    process.stdout.write(String(answer.commodities.data.length));`;

  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], {
    env: { HOME: home },
  });

  expect(stdout).toBe('17');
  expect(await readdir(home)).toEqual([]);
});

test('the shipped models take 30 MB at most', async () => {
  const folder = join(import.meta.dirname, '../models');
  const files = await Promise.all((await readdir(folder)).map((name) => stat(join(folder, name))));

  expect(sum(files.map((file) => file.size))).toBeLessThanOrEqual(30_000_000);
});
