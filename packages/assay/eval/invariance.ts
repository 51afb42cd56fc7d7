import sharp, { type Sharp } from 'sharp';
import { assayPhotos } from '../src/index.ts';
import { mean } from '../src/statistics.ts';
import { commodityOf, evenlySpaced, type LabelledPhoto, readSet, totalDefectPct } from './photo-sets.ts';
import { type Report, tally } from './report.ts';

const PHOTOS_PER_LOT = 4;
const LOTS_PER_SET = { rot_masks: 5, coin_sizes: 2, potato_trays: 1 };
const CHANGES: Record<string, (photo: Sharp) => Sharp> = {
  'a quarter turn': (photo) => photo.rotate(90).png(),
  'an EXIF orientation': (photo) => photo.rotate(270).withMetadata({ orientation: 6 }).png(),
  'a Display P3 profile': (photo) => photo.withIccProfile('p3').png(),
  'JPEG quality 70': (photo) => photo.jpeg({ quality: 70 }),
};

/** Lots of four real photos, each against a changed copy of itself. */
export async function evaluateInvariance(folder: string, report: Report): Promise<void> {
  const lots: LabelledPhoto[][] = [];
  for (const [name, count] of Object.entries(LOTS_PER_SET)) {
    const byCommodity = Map.groupBy(await readSet(folder, `measure/${name}`), (photo) => photo.commodity);
    const all = [...byCommodity.values()].flatMap((photos) =>
      Array.from({ length: Math.floor(photos.length / PHOTOS_PER_LOT) }, (_, lot) =>
        photos.slice(lot * PHOTOS_PER_LOT, (lot + 1) * PHOTOS_PER_LOT),
      ),
    );
    lots.push(...evenlySpaced(all, count));
  }

  const unchanged = (photo: Sharp): Sharp => photo.png();
  const shifts = new Map([...Object.keys(CHANGES), 'photo order'].map((change): [string, number[]] => [change, []]));
  for (const lot of lots) {
    const original = await lotDefectPct(lot, unchanged);
    // A lot that is refused as it is, as one with a repeated photo is, has no share to compare.
    if (original === null) continue;
    for (const [change, moved] of shifts) {
      const changed = await lotDefectPct(change in CHANGES ? lot : lot.toReversed(), CHANGES[change] ?? unchanged);
      moved.push(Math.abs((changed ?? 0) - original));
    }
  }
  for (const [change, moved] of shifts) {
    const most = Math.max(...moved);
    const within = tally(moved, (shift) => shift <= 1);
    const result = `${most.toFixed(1)} points at most, ${mean(moved).toFixed(2)} on average; within 1: ${within}`;
    report.target(`Defect share moved by ${change}`, result, '1', most <= 1);
  }
}

async function lotDefectPct(lot: LabelledPhoto[], change: (photo: Sharp) => Sharp): Promise<number | null> {
  const photos = await Promise.all(lot.map(async ({ path }) => ({ bytes: await change(sharp(path)).toBuffer() })));
  const outcome = await assayPhotos({ commodity: commodityOf(lot[0] as LabelledPhoto), photos });
  return outcome.usable ? totalDefectPct(outcome.measurements) : null;
}
