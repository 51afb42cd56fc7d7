#!/usr/bin/env node
import type { ScaleReference } from '@horti/assay';
import { Command, InvalidArgumentError, Option } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import type { AssayFlags } from './commands/assay.ts';

// Before anything can load ONNX Runtime, here or in a child process.
process.env.ORT_DISABLE_TELEMETRY = '1';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT                    the port to listen on (4000)
  HORTI_DATA              the data folder (data/exchange, or data/demo for the demo)
  DATABASE_URL            a PostgreSQL database, in place of the embedded one
  HORTI_FEE_BASIS_POINTS  the exchange's fee on the seller's share (0)
  HORTI_PUSH              off, or expo to send push notifications (with EXPO_ACCESS_TOKEN, if your project needs one)
  HORTI_LOG               info, or debug to log every request`;

const LAN_HELP = 'let phones on this network in, with the one-tap accounts off';

// Each command is imported when it runs, so that --help and the assay do not wait for the server to load.
const horti = new Command('horti').description('The Horticulture Trading Exchange').version(manifest.version);

horti
  .command('serve')
  .description('run the exchange: API, web app and console on one port')
  .option('--production', 'refuse every stand-in')
  .addOption(new Option('--lan', LAN_HELP).conflicts('production'))
  .addHelpText('after', SETTINGS_HELP)
  .action(async (flags) => (await import('./commands/serve.ts')).serve('serve', flags));

horti
  .command('demo')
  .description('run a trial with a sample market')
  .option('--lan', LAN_HELP)
  .addHelpText('after', SETTINGS_HELP)
  .action(async (flags) => (await import('./commands/serve.ts')).serve('demo', flags));

horti
  .command('operator')
  .description("manage the exchange's operators")
  .command('add')
  .description('make an e-mail address or mobile number an operator')
  .argument('<contact>')
  .addHelpText('after', SETTINGS_HELP)
  .action(async (contact: string) => (await import('./commands/operator.ts')).makeOperator(contact));

horti
  .command('assay')
  .description('grade photos, with no server')
  .argument('<photo...>', 'JPEG, PNG, WebP or HEIC files')
  .requiredOption('--commodity <id>', 'such as apple, lemon or bell_pepper')
  .option('--each', 'judge each photo alone')
  .option('--json', 'print one line of JSON for each result')
  .option('--out <dir>', 'save the marked photos there')
  .option('--reference <x1,y1,x2,y2,mm>', 'two points, in pixels, and the distance between them', readReference)
  .option('--declared-size <mm>', 'the size to grade on when the photos have no scale', readMillimetres)
  .addOption(
    new Option('--ripeness <stage>', 'the stage to judge colour against').choices(['green', 'turning', 'ripe']),
  )
  .action(async (paths: string[], flags: AssayFlags) => (await import('./commands/assay.ts')).assay(paths, flags));

try {
  await horti.parseAsync();
} catch (error) {
  const { CommandError } = await import('./platform/index.ts');
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}

function readReference(text: string): ScaleReference {
  const [x1, y1, x2, y2, mm, extra] = text
    .split(',')
    .map((part) => (/^\s*\d+(\.\d+)?\s*$/.test(part) ? Number(part) : Number.NaN));
  const reference = { x1, y1, x2, y2, mm };
  if (extra !== undefined || !Object.values(reference).every(Number.isFinite))
    throw new InvalidArgumentError('Give five numbers.');
  if (mm === 0 || (x1 === x2 && y1 === y2))
    throw new InvalidArgumentError('The two points must be some distance apart.');
  return reference as ScaleReference;
}

function readMillimetres(text: string): number {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('Give a number of millimetres.');
  return Number(text);
}
