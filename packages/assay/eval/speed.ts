import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { assayPhotos } from '../src/index.ts';
import { renderScene } from '../src/scenes/index.ts';
import type { Report } from './report.ts';

const PHOTOS = 12;
const PIECES = 30;
const PHONE_WIDTH_PX = 4032;
const MOST_DECODES = 8;
const MOST_MEMORY_MB = 1024;

interface Timing {
  decodeMs: number;
  assayMs: number;
  peakMb: number;
  pieces: number;
}

/** Times the assay in a fresh process, so that loading the models counts and the peak memory is its own. */
export async function evaluateSpeed(_folder: string, report: Report): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'assay-speed-'));
  try {
    for (let seed = 0; seed < PHOTOS; seed++) {
      const scene = {
        commodity: 'lime',
        count: PIECES,
        defectPct: 4,
        distanceMm: 600,
        width: PHONE_WIDTH_PX / 2,
      } as const;
      const { jpeg } = await renderScene({ ...scene, seed });
      // Rendered at half size and enlarged, with a sensor's noise, which is most of what a decoder works on.
      const noise = { type: 'gaussian', mean: 128, sigma: 5 } as const;
      const grain = { width: 512, height: 512, channels: 3, background: 'grey', noise } as const;
      await sharp(jpeg)
        .resize(PHONE_WIDTH_PX)
        .composite([{ input: { create: grain }, tile: true, blend: 'overlay' }])
        .jpeg({ quality: 92 })
        .toFile(join(folder, `${seed}.jpg`));
    }
    const { stdout } = await promisify(execFile)(process.execPath, [import.meta.filename, folder]);
    const { decodeMs, assayMs, peakMb, pieces }: Timing = JSON.parse(stdout);
    const decodes = assayMs / decodeMs;
    report.target(
      `Twelve 12 MP photos (${pieces} pieces) on ${availableParallelism()} cores, against a plain decode`,
      `${decodes.toFixed(1)} times (${(assayMs / 1000).toFixed(1)} s against ${(decodeMs / 1000).toFixed(1)} s)`,
      String(MOST_DECODES),
      decodes <= MOST_DECODES,
    );
    report.target('Peak memory for them', `${Math.round(peakMb)} MB`, '1 GB', peakMb < MOST_MEMORY_MB);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function time(folder: string): Promise<Timing> {
  const names = await readdir(folder);
  const photos = await Promise.all(names.map(async (name) => ({ bytes: await readFile(join(folder, name)) })));
  const startMs = performance.now();
  const outcome = await assayPhotos({ commodity: 'lime', photos });
  const assayMs = performance.now() - startMs;
  if (!outcome.usable) throw new Error(`The timed photos were refused: ${JSON.stringify(outcome.problems)}`);
  const peakMb = process.resourceUsage().maxRSS / 1024;

  const decodeStartMs = performance.now();
  for (const { bytes } of photos) await sharp(bytes).raw().toBuffer();
  return { decodeMs: performance.now() - decodeStartMs, assayMs, peakMb, pieces: outcome.measurements.itemCount };
}

if (import.meta.main) console.log(JSON.stringify(await time(process.argv[2] ?? '.')));
