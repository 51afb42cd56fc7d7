import type { CommodityId } from '../types.ts';
import type { SizeMeasure } from './builds.ts';
import {
  around,
  between,
  caliperWidth,
  caliperWidths,
  distance,
  longAxisOf,
  mean,
  meanPoint,
  type Outline,
  type Point,
  resample,
} from './outline.ts';

/** The table in the camera's frame. */
export interface View {
  focalPx: number;
  centre: Point;
  normal: readonly [number, number, number];
  distanceMm: number;
}

/** These stand on their blossom end, so their widest diameter is the outline's longest. The others lie on their side. */
const UPRIGHT: readonly CommodityId[] = ['apple', 'garlic', 'onion', 'orange', 'tomato'];
const CURVED: readonly CommodityId[] = ['banana', 'chilli'];
/** One root is often found as several pieces, and their sizes would pass for the lot's. */
const NOT_SIZED: readonly CommodityId[] = ['ginger'];
/** An outline that is longer than this many widths shows a piece on its side, whatever it is. */
const ROUND_ASPECT = 1.12;
const MIDLINE_STEPS = 10;

/**
 * Redraws the outline as a camera aimed straight at the piece would see it, which undoes the stretch towards the edges
 * of a photo. The piece's middle is taken to be half its width above the table, and that gives its distance.
 */
export function measurePiece(
  view: View,
  outline: Outline,
  measure: SizeMeasure,
  commodity?: CommodityId,
): number | null {
  if (commodity && NOT_SIZED.includes(commodity)) return null;
  const { focalPx, centre, normal, distanceMm } = view;
  const seen = resample(outline, 120).map(({ x, y }) => ({ x: (x - centre.x) / focalPx, y: (y - centre.y) / focalPx }));
  const middle = meanPoint(seen);
  const range = Math.hypot(middle.x, middle.y, 1);
  const level = Math.hypot(middle.x, 1);
  const facing = seen.map(({ x, y }) => {
    const ahead = (x * middle.x + y * middle.y + 1) / range;
    return {
      x: (x - middle.x) / level / ahead,
      y: (y * level - (middle.y * (x * middle.x + 1)) / level) / range / ahead,
    };
  });
  const widths = caliperWidths(facing);
  const [narrowest, widest] = [Math.min(...widths), Math.max(...widths)];
  const isRound = widest < ROUND_ASPECT * narrowest;
  const isUpright = isRound && commodity !== undefined && UPRIGHT.includes(commodity);
  const curve = commodity && CURVED.includes(commodity) ? followCurve(facing) : null;
  const width = curve?.width ?? (isUpright ? widest : isRound && !commodity ? mean(widths) : narrowest);
  const sine = Math.sin(Math.atan(width / 2));
  const rangeMm = distanceMm / ((normal[0] * middle.x + normal[1] * middle.y + normal[2]) / range + sine);
  // The widest span of a blocky piece is its diagonal, so its length is taken along its axis.
  return rangeMm * (measure === 'diameter' ? 2 * sine : (curve?.length ?? caliperWidth(facing, longAxisOf(facing))));
}

/** Walks both sides of a slender outline from tip to tip, and measures the line half way between them. */
function followCurve(outline: Outline): { length: number; width: number } {
  const farthestFrom = (from: Point): number => {
    const distances = outline.map((point) => distance(from, point));
    return distances.indexOf(Math.max(...distances));
  };
  const start = farthestFrom(meanPoint(outline));
  const ahead = (farthestFrom(outline[start]!) - start + outline.length) % outline.length;
  const rungs = Array.from({ length: MIDLINE_STEPS + 1 }, (_, step) => {
    const one = around(outline, start + Math.round((ahead * step) / MIDLINE_STEPS));
    const other = around(outline, start - Math.round(((outline.length - ahead) * step) / MIDLINE_STEPS));
    return { middle: between(one, other, 0.5), width: distance(one, other) };
  });
  return {
    length: rungs.slice(1).reduce((sum, { middle }, step) => sum + distance(middle, rungs[step]!.middle), 0),
    width: Math.max(...rungs.map(({ width }) => width)),
  };
}
