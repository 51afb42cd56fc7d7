import { readFile } from 'node:fs/promises';
import { type AssayPhoto, assayPhotos, COMMODITY_IDS, type CommodityId } from '../src/index.ts';
import { SIZE_MEASURES } from '../src/scale/index.ts';
import { renderScene } from '../src/scenes/index.ts';
import { mean } from '../src/statistics.ts';
import { commodityOf, readSet } from './photo-sets.ts';
import type { Report } from './report.ts';

const FIRST_SEED = 7000;
const CARD_TARGET_MM = 1;
const COIN_TARGET_MM = 5;
const SHOTS = [
  { distanceMm: 450, tiltDeg: 3 },
  { distanceMm: 550, tiltDeg: 15, blurPx: 1 },
  { distanceMm: 650, tiltDeg: 28 },
];

/** Measured minus true. Null where the assay gave no size. */
type ErrorMm = number | null;

/** One piece to a photo, so that each size in a report belongs to a known piece. */
export async function evaluateCardSize(_folder: string, report: Report): Promise<void> {
  const errors: Record<'diameter' | 'length', ErrorMm[]> = { diameter: [], length: [] };
  let seed = FIRST_SEED;
  for (const commodity of COMMODITY_IDS.filter((id) => id !== 'black_pepper')) {
    const own: ErrorMm[] = [];
    for (const shot of SHOTS) {
      const { jpeg, truth } = await renderScene({ commodity, seed: seed++, count: 1, ...shot });
      own.push(await errorMm(commodity, { bytes: jpeg }, mean(truth.pieces.map(({ sizeMm }) => sizeMm))));
    }
    report.detail(`Size with the card, ${commodity}`, summary(own));
    errors[SIZE_MEASURES[commodity]].push(...own);
  }
  for (const [measure, all] of Object.entries(errors)) {
    report.target(
      `Size with the card, by ${measure}, RMSE`,
      summary(all),
      `${CARD_TARGET_MM} mm`,
      rmse(all) <= CARD_TARGET_MM,
    );
  }
}

/** The coin is marked across the longer side of its published box, which tilt does not shorten. */
export async function evaluateCoinSize(folder: string, report: Report): Promise<void> {
  const errors: ErrorMm[] = [];
  for (const photo of await readSet(folder, 'measure/coin_sizes')) {
    if (!photo.sphere_equivalent_mm) continue;
    const [left = 0, top = 0, right = 0, bottom = 0] = (photo.coin_box ?? '').split(' ').map(Number);
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    const ends =
      right - left > bottom - top ? { x1: left, y1: y, x2: right, y2: y } : { x1: x, y1: top, x2: x, y2: bottom };
    const marked = { bytes: await readFile(photo.path), reference: { ...ends, mm: Number(photo.coin_mm) } };
    errors.push(await errorMm(commodityOf(photo), marked, Number(photo.sphere_equivalent_mm)));
  }
  report.target(
    'Size from a marked coin, RMSE',
    summary(errors),
    `${COIN_TARGET_MM} mm`,
    rmse(errors) <= COIN_TARGET_MM,
  );
}

async function errorMm(commodity: CommodityId, photo: AssayPhoto, trueMm: number): Promise<ErrorMm> {
  const outcome = await assayPhotos({ commodity, photos: [photo] });
  const sizeMm = outcome.usable ? outcome.measurements.sizeP10Mm : null;
  return sizeMm === null ? null : sizeMm - trueMm;
}

function rmse(errors: readonly ErrorMm[]): number {
  return Math.sqrt(mean(errors.filter((error) => error !== null).map((error) => error ** 2)));
}

function summary(errors: readonly ErrorMm[]): string {
  const sized = errors.filter((error) => error !== null);
  return `${rmse(errors).toFixed(2)} mm, bias ${mean(sized).toFixed(2)} mm (${sized.length} of ${errors.length} sized)`;
}
