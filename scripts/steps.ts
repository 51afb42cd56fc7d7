import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { runToEnd } from './child.js';

export const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');

const WEB_SOURCES = [
  'package-lock.json',
  'packages/core/src/**/*.ts',
  'apps/mobile/*.*',
  'apps/mobile/{src,assets,public}/**/*.*',
];

/** Progress goes to stderr, so that a command's own output can be piped. */
export function announce(step: string): void {
  console.error(`▸ ${step}`);
}

export function run(
  command: string,
  args: string[],
  options: { cwd?: string; env?: NodeJS.ProcessEnv; quiet?: boolean } = {},
): Promise<number> {
  return runToEnd(command, args, {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', options.quiet ? process.stderr : 'inherit', 'inherit'],
    // npm's programs are batch files on Windows.
    shell: process.platform === 'win32',
  });
}

export async function runOrStop(...call: Parameters<typeof run>): Promise<void> {
  const code = await run(...call);
  if (code !== 0) process.exit(code);
}

export function install(): Promise<void> {
  return whenChanged(['package-lock.json'], 'node_modules/.horti-installed', async () => {
    announce('Installing packages (about a minute, the first time)');
    const verb = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
    await runOrStop('npm', [...verb, '--include=dev', '--no-audit', '--no-fund'], { quiet: true });
  });
}

export function buildWebApp(): Promise<void> {
  return whenChanged(WEB_SOURCES, 'apps/mobile/dist/.horti-built', async () => {
    announce('Building the web app (about a minute, the first time)');
    await runOrStop('expo', ['export', '--platform', 'web'], { cwd: APP, env: { CI: '1' }, quiet: true });
  });
}

/** Proves that both phone bundles resolve and compile. Hermes's compiler has no Arm build for Linux. */
export async function exportPhoneBundles(): Promise<void> {
  announce('Exporting the iOS and Android bundles');
  const folder = join(APP, '.expo/phones');
  rmSync(folder, { recursive: true, force: true });
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runOrStop(
    'expo',
    ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode],
    { cwd: APP, env: { CI: '1' } },
  );
}

/** Does a step unless its stamp shows that it was last done with these very inputs. */
async function whenChanged(patterns: string[], stampPath: string, step: () => Promise<void>): Promise<void> {
  const digest = createHash('sha256');
  for (const file of globSync(patterns, { cwd: ROOT }).sort())
    digest.update(file).update(readFileSync(join(ROOT, file)));
  const inputs = digest.digest('hex');

  const stamp = join(ROOT, stampPath);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;
  await step();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, inputs);
}
