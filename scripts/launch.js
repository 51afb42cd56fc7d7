// The entry of every npm script. It must itself run on Node 20, so it is plain JavaScript with no dependencies.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const NODE_MAJOR = 24;
const PARENT_CHECK_MS = 200;
const root = fileURLToPath(new URL('..', import.meta.url));
const prefix = join(root, '.tools', 'node');
const fetchedNode = process.platform === 'win32' ? join(prefix, 'node.exe') : join(prefix, 'bin', 'node');

if (process.env.npm_lifecycle_event) stopWithParent();

if (Number.parseInt(process.versions.node, 10) >= NODE_MAJOR) {
  process.env.PATH = [join(root, 'node_modules', '.bin'), dirname(process.execPath), process.env.PATH].join(delimiter);
  await import('./tasks.ts');
} else {
  if (!existsSync(fetchedNode)) fetchNode();
  const { runToEnd } = await import('./child.js');
  process.exit(await runToEnd(fetchedNode, process.argv.slice(1)));
}

/** npm passes a signal only to the shell that it started us in, which ends without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

function fetchNode() {
  const installer = ['micromamba', 'mamba', 'conda'].find((name) => spawnSync(name, ['--version']).status === 0);
  if (!installer) {
    console.error(
      `Horti needs Node ${NODE_MAJOR}, and this is ${process.version}: install it from https://nodejs.org and run this again.`,
    );
    process.exit(1);
  }

  console.error(`▸ Fetching Node ${NODE_MAJOR} from conda-forge into .tools/node, with ${installer}`);
  const args = [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    prefix,
    '--override-channels',
    '--channel',
    'conda-forge',
    `nodejs=${NODE_MAJOR}`,
  ];
  if (spawnSync(installer, args, { stdio: ['ignore', process.stderr, process.stderr] }).status !== 0) {
    console.error(`Node ${NODE_MAJOR} could not be fetched: install it from https://nodejs.org and run this again.`);
    process.exit(1);
  }
}
