import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { assayWith } from '../src/assay.ts';
import { type Networks, shippedNetworks } from '../src/networks.ts';
import { sum } from '../src/statistics.ts';
import { COMMODITY_IDS, type CommodityId, type Measurements, type UnusableReason } from '../src/types.ts';

/** One line of a set's labels.csv, with `path` added. */
export type LabelledPhoto = { path: string; commodity: string; label: string } & Record<string, string>;

export interface Judged {
  photo: LabelledPhoto;
  refusal: UnusableReason | null;
  measurements: Measurements | null;
  /** Zero for a refused photo, so that a refusal counts against the engine on defective fruit. */
  defectPct: number;
  /** The marked photo, or the plain one if it was refused. */
  picture: Uint8Array;
}

/** Fruit that the exchange does not trade is declared as the nearest that it does. */
const STAND_INS: Record<string, CommodityId> = { kiwi: 'potato', pear: 'avocado' };

export async function readSet(folder: string, name: string): Promise<LabelledPhoto[]> {
  const [header = '', ...lines] = (await readFile(join(folder, name, 'labels.csv'), 'utf8')).trim().split(/\r?\n/);
  const columns = header.split(',');
  return lines.map((line) => {
    const row = Object.fromEntries(line.split(',').map((value, index) => [columns[index], value]));
    return { ...row, path: join(folder, name, row.file) };
  });
}

export function evenlySpaced<T>(items: readonly T[], most: number): T[] {
  const count = Math.min(most, items.length);
  return Array.from({ length: count }, (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)] as T);
}

export function isTraded(photo: LabelledPhoto): boolean {
  return COMMODITY_IDS.some((id) => id === photo.commodity);
}

export function commodityOf({ commodity }: LabelledPhoto): CommodityId {
  return COMMODITY_IDS.find((id) => id === commodity) ?? STAND_INS[commodity] ?? 'apple';
}

export function totalDefectPct(measurements: Measurements): number {
  return sum(measurements.defects.map((defect) => defect.pct));
}

/** Runs the assay on each photo alone. */
export async function judgeEach(
  photos: readonly LabelledPhoto[],
  networks: Networks = shippedNetworks(),
  declare: (photo: LabelledPhoto) => CommodityId = commodityOf,
): Promise<Judged[]> {
  const judged: Judged[] = [];
  for (const photo of photos) {
    const bytes = await readFile(photo.path);
    const outcome = await assayWith(networks, { commodity: declare(photo), photos: [{ bytes }] });
    judged.push({
      photo,
      refusal: outcome.usable ? null : (outcome.problems[0]?.reason ?? null),
      measurements: outcome.usable ? outcome.measurements : null,
      defectPct: outcome.usable ? totalDefectPct(outcome.measurements) : 0,
      picture: (outcome.usable && outcome.markedPhotos[0]) || bytes,
    });
  }
  return judged;
}
