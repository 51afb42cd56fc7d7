import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { findPostgres, startPostgres } from './postgres.ts';
import { announce, buildWebApp, run } from './steps.ts';

type Result = 'passed' | 'failed' | `skipped: ${string}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Runs every suite that this machine can, and names those that it cannot. Resolves with the exit code. */
export async function testEverything(args: string[]): Promise<number> {
  announce('Testing the rules, the assay, and the server on the embedded database');
  const results: Record<string, Result> = {
    'Rules, assay and server': resultOf(await run('vitest', ['run', '--project=!postgres'])),
    PostgreSQL: await testOnPostgres(),
    Chromium: await testInBrowser([]),
  };

  console.log();
  for (const [suite, result] of Object.entries(results)) console.log(`${suite}: ${result}`);
  const isGood = (result: Result): boolean => (args.includes('--no-skips') ? result === 'passed' : result !== 'failed');
  return Object.values(results).every(isGood) ? 0 : 1;
}

export async function testInBrowser(args: string[]): Promise<Result> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)));
  const chromium = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (chromium === undefined) return 'skipped: install Chromium, or set CHROMIUM_PATH';

  await buildWebApp();
  announce('Testing the app in Chromium');
  return resultOf(await run('playwright', ['test', '--config=e2e', ...args], { env: { CHROMIUM_PATH: chromium } }));
}

async function testOnPostgres(): Promise<Result> {
  const programs = findPostgres();
  if (programs === undefined) return 'skipped: install PostgreSQL 15 or later, with initdb on the PATH';

  announce('Testing the server on PostgreSQL, races included');
  using postgres = await startPostgres(programs);
  return resultOf(await run('vitest', ['run', '--project=postgres'], { env: { TEST_POSTGRES_URL: postgres.url } }));
}

function resultOf(exitCode: number): Result {
  return exitCode === 0 ? 'passed' : 'failed';
}
