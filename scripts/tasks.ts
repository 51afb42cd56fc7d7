import { join } from 'node:path';
import { announce, buildWebApp, exportPhoneBundles, install, ROOT, run, runOrStop } from './steps.ts';
import { testEverything, testInBrowser } from './suites.ts';

const TYPED_PROJECTS = ['packages/core', 'packages/assay', 'apps/server', 'apps/mobile', 'scripts', 'bench'];

/** Each npm script, after the packages are installed. A task that resolves with a number exits with it. */
const TASKS: Record<string, (args: string[]) => Promise<unknown>> = {
  start: (args) => horti(['demo', ...args]),
  horti,
  build: buildWebApp,
  'build:phones': exportPhoneBundles,
  format: () => run('biome', ['check', '--write']),
  check,
  bench: (args) => run('node', ['bench/main.ts', ...args]),
  evaluate: (args) => run('node', ['packages/assay/eval/main.ts', ...args]),
  test: testEverything,
  'test:e2e': async (args) => {
    const result = await testInBrowser(args);
    console.log(`Chromium: ${result}`);
    return result === 'passed' ? 0 : 1;
  },
};

async function horti(args: string[]): Promise<void> {
  if ((args[0] === 'serve' || args[0] === 'demo') && !args.includes('--help') && !args.includes('--production'))
    await buildWebApp();
  const entry = join(ROOT, 'apps/server/src/horti.ts');
  process.argv = [process.execPath, entry, ...args];
  await import(new URL('../apps/server/src/horti.ts', import.meta.url).href);
}

async function check(): Promise<void> {
  announce('Checking format and lint');
  await runOrStop('biome', ['ci', '--error-on-warnings']);
  for (const project of TYPED_PROJECTS) {
    announce(`Checking the types of ${project}`);
    await runOrStop('tsc', ['--project', project]);
  }
}

Object.assign(process.env, { ORT_DISABLE_TELEMETRY: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' });
const [name = '', ...args] = process.argv.slice(2);
const task = TASKS[name];
if (!task) throw new Error(`Unknown task "${name}". The tasks are: ${Object.keys(TASKS).join(', ')}.`);

await install();
const result = await task(args);
if (typeof result === 'number') process.exitCode = result;
