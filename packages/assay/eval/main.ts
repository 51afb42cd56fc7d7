import { parseArgs } from 'node:util';
import { evaluateRotMasks, evaluateUnseenSources } from './defects.ts';
import { evaluateInvariance } from './invariance.ts';
import { evaluateCounting, evaluatePhotoChecks } from './recognition.ts';
import { evaluateRendered } from './rendered.ts';
import { Report } from './report.ts';
import { evaluateCardSize, evaluateCoinSize } from './size.ts';
import { evaluateSpeed } from './speed.ts';

const PARTS: Record<string, (folder: string, report: Report) => Promise<void>> = {
  sources: evaluateUnseenSources,
  masks: evaluateRotMasks,
  card: evaluateCardSize,
  coin: evaluateCoinSize,
  counting: evaluateCounting,
  checks: evaluatePhotoChecks,
  invariance: evaluateInvariance,
  rendered: evaluateRendered,
  speed: evaluateSpeed,
};

const USAGE = `Measures the assay against its targets.

Usage: node packages/assay/eval/main.ts PHOTO_FOLDER [--only PART,PART] [--sheets FOLDER]

  PHOTO_FOLDER  Holds train/ and measure/, laid out as docs/model-card.md describes
  --only        Some of: ${Object.keys(PARTS).join(', ')}
  --sheets      Where to write contact sheets of the marked photos, worst first`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string' }, sheets: { type: 'string' }, help: { type: 'boolean' } },
});
const [folder] = positionals;
const chosen = values.only?.split(',') ?? Object.keys(PARTS);
if (values.help || !folder || chosen.some((part) => !(part in PARTS))) {
  console.log(USAGE);
  process.exitCode = values.help ? 0 : 2;
} else {
  const report = new Report(values.sheets);
  for (const part of chosen) await PARTS[part]?.(folder, report);
}
