import { asInput, type Networks } from '../networks.ts';
import { fitWithin, openPicture, type Picture, type Point, readPicture } from '../picture.ts';
import { clamp, sum } from '../statistics.ts';
import type { CommodityId } from '../types.ts';
import { findWhole } from './cover.ts';
import { type PieceMaps, type Region, splitPieces } from './split.ts';

export interface Piece {
  outline: Point[];
  /** Neither covered by another piece nor cut off by the frame. */
  isWhole: boolean;
}

interface Look {
  merit: number;
  /** Merit for each pixel of produce, from 0 to 1. */
  confidence: number;
  /** The long side that would bring the pieces it saw to the best size. */
  sidePx: number;
}

/** A piece's size here is the square root of its area. The finder was trained on 20 to 110 px. */
const BEST_PIECE_PX = 64;
const TRAINED_PIECE_PX = { least: 20, most: 110 };
/** One of these long sides brings anything from a single fruit to a full crate into that range. */
const SCOUTING_SIDES_PX = [112, 256, 576];
const LEAST_SHARE_OF_BEST_MERIT = 0.4;
const SIDE_PX = { least: 96, most: 960 };
const SIDE_MULTIPLE_PX = 32;
/** Anything smaller than this share of the typical piece's area is a stalk, a crumb or a glimpse of the layer below. */
const LEAST_AREA_SHARE = 0.1;
/** The knobs of one ginger root press on each other as separate pieces do, so it takes more to part them. */
const LEAST_SEAM = { ginger: 0.7, other: 0.35 };

/** Outlines every piece, largest first. It looks at three scales, then again at the one that suits the pieces. */
export async function findPieces(networks: Networks, commodity: CommodityId, photo: Picture): Promise<Piece[]> {
  const leastSeam = commodity === 'ginger' ? LEAST_SEAM.ginger : LEAST_SEAM.other;
  const reduced = await fitWithin(photo, Math.min(SIDE_PX.most, Math.max(photo.width, photo.height)));
  const looks: Look[] = [];
  for (const sidePx of SCOUTING_SIDES_PX) {
    const maps = await mapPieces(networks, reduced, sidePx, 2);
    const regions = splitPieces(maps, leastSeam);
    if (regions.length === 0) continue;
    const merit = sum(regions.map((region) => meritOf(region, maps, 2)));
    const confidence = (merit * maps.produce.length) / sum(regions.map((region) => region.pixels.length));
    looks.push({ merit, confidence, sidePx: (sidePx * BEST_PIECE_PX) / (2 * Math.sqrt(typicalArea(regions))) });
  }
  // From too far, a tray of small fruit is one large piece, which explains more of the photo but less surely.
  const leastMerit = LEAST_SHARE_OF_BEST_MERIT * Math.max(...looks.map((look) => look.merit));
  const [best] = looks.filter((look) => look.merit >= leastMerit).sort((a, b) => b.confidence - a.confidence);
  if (!best) return [];

  // Whole steps keep the final look the same when the estimate moves a little, as it does with JPEG quality.
  const sidePx = clamp(Math.round(2 ** (Math.round(3 * Math.log2(best.sidePx)) / 3)), SIDE_PX.least, SIDE_PX.most);
  const maps = await mapPieces(networks, reduced, sidePx, 1);
  const found = splitPieces(maps, leastSeam).sort((a, b) => b.pixels.length - a.pixels.length);
  const leastArea = LEAST_AREA_SHARE * typicalArea(found);
  const regions = found.filter((region) => region.pixels.length >= leastArea);
  const whole = findWhole(regions, maps);
  return regions.map((region) => ({
    outline: region.outline.map(({ x, y }) => ({
      x: (x * photo.width) / maps.width,
      y: (y * photo.height) / maps.height,
    })),
    isWhole: whole.has(region),
  }));
}

/** Runs the finder with the photo's long side at `sidePx`, and keeps every `step`th pixel of its answer. */
async function mapPieces(networks: Networks, photo: Picture, sidePx: number, step: number): Promise<PieceMaps> {
  const scaled = await fitWithin(photo, sidePx);
  const spare = (side: number): number => Math.ceil(side / SIDE_MULTIPLE_PX) * SIDE_MULTIPLE_PX - side;
  const [left, top] = [spare(scaled.width) >> 1, spare(scaled.height) >> 1];
  const margins = { left, top, right: spare(scaled.width) - left, bottom: spare(scaled.height) - top };
  const padded = await readPicture(openPicture(scaled).extend({ ...margins, extendWith: 'copy' }));
  const { data } = (await networks.finder({ pixels: asInput(padded) })).maps;

  const [width, height] = [Math.ceil(scaled.width / step), Math.ceil(scaled.height / step)];
  const layer = (index: number): Float32Array => {
    const values = new Float32Array(width * height);
    for (let y = 0; y < height; y++) {
      const row = (index * padded.height + top + y * step) * padded.width + left;
      for (let x = 0; x < width; x++) values[y * width + x] = data[row + x * step]!;
    }
    return values;
  };
  return { width, height, produce: layer(0), depth: layer(1), seam: layer(2) };
}

/** The share of the photo that a region explains, less for doubt and for a size that the finder does not know. */
function meritOf({ pixels }: Region, { produce, depth }: PieceMaps, step: number): number {
  const sizePx = step * Math.sqrt(pixels.length);
  const familiarity = Math.min(1, sizePx / (1.5 * TRAINED_PIECE_PX.least), TRAINED_PIECE_PX.most / sizePx) ** 2;
  const summit = pixels.reduce((highest, pixel) => Math.max(highest, depth[pixel]!), 0);
  return (familiarity * summit ** 2 * sum(pixels.map((pixel) => produce[pixel]! ** 2))) / produce.length;
}

/** Half of all the produce lies in regions at least this large. */
function typicalArea(regions: readonly Region[]): number {
  const areas = regions.map((region) => region.pixels.length).sort((a, b) => b - a);
  let remaining = sum(areas) / 2;
  for (const area of areas) {
    remaining -= area;
    if (remaining <= 0) return area;
  }
  return 0;
}
