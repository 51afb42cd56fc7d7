import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { evenlySpaced, type Judged } from './photo-sets.ts';

const TILE_PX = 240;
const COLUMNS = 8;
const WORST_TILES = 16;
const MOST_TILES = 48;

/** Prints a Markdown table as the figures arrive, and draws contact sheets if it has a folder for them. */
export class Report {
  readonly #sheetFolder: string | undefined;

  constructor(sheetFolder: string | undefined) {
    this.#sheetFolder = sheetFolder;
    console.log('| Measure | Result | Target | |\n|---|---|---|---|');
  }

  target(measure: string, result: string, target: string, isMet: boolean): void {
    console.log(`| **${measure}** | ${result} | ${target} | ${isMet ? 'met' : 'MISSED'} |`);
  }

  detail(measure: string, result: string): void {
    console.log(`| ${measure} | ${result} | | |`);
  }

  /** The worst photos by `error` come first, then a spread of the rest down to the best. */
  async sheet(name: string, photos: readonly Judged[], error: (photo: Judged) => number): Promise<void> {
    if (!this.#sheetFolder) return;
    const ranked = photos.toSorted((a, b) => error(b) - error(a));
    const shown = [
      ...ranked.slice(0, WORST_TILES),
      ...evenlySpaced(ranked.slice(WORST_TILES), MOST_TILES - WORST_TILES),
    ];
    const tiles = await Promise.all(shown.map(drawTile));
    await mkdir(this.#sheetFolder, { recursive: true });
    await sharp(tiles, { join: { across: COLUMNS, shim: 2 } }).toFile(join(this.#sheetFolder, `${name}.jpg`));
  }
}

export function shareOf<T>(items: readonly T[], test: (item: T) => boolean): number {
  return items.filter(test).length / items.length;
}

export function percent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

export function tally<T>(items: readonly T[], test: (item: T) => boolean): string {
  return `${percent(shareOf(items, test))} (${items.filter(test).length} of ${items.length})`;
}

function drawTile({ photo, picture, refusal, defectPct, measurements }: Judged): Promise<Buffer> {
  const truth = photo.defect_pct_of_fruit ?? photo.count ?? photo.label ?? '';
  const caption = `${truth}: ${refusal ?? `${defectPct.toFixed(1)}% of ${measurements?.itemCount}`}`;
  const banner = `<svg width="${TILE_PX}" height="20"><rect width="100%" height="100%" opacity="0.6"/>
    <text x="4" y="15" fill="white" font-family="sans-serif" font-size="14">${caption}</text></svg>`;
  return sharp(picture)
    .resize(TILE_PX, TILE_PX, { fit: 'contain' })
    .composite([{ input: Buffer.from(banner), gravity: 'south' }])
    .png()
    .toBuffer();
}
