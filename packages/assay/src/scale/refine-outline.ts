import { type Outline, outwardNormals, type Point, perimeter, resample, signedArea, smooth } from './outline.ts';
import { type LinearRgb, lightAt, type Picture } from './picture.ts';

const PROBES = { fewest: 32, most: 160, spacingPx: 3 };
/** How far the edge is sought on each side of the rough outline, as a share of the piece's half thickness. */
const REACH_SHARE = 0.14;
const LEAST_REACH_PX = 3;
const STEPS_EACH_SIDE = 12;
const STEPS = 2 * STEPS_EACH_SIDE + 1;
/** The cost of leaving the rough outline by the full reach, and of one step between neighbouring probes. A clear edge gains 1. */
const STRAY_COST = 0.45;
const BEND_COST = 0.06;
const LARGEST_BEND_STEPS = 3;

/** Moves a rough outline onto the piece's edge, to a fraction of a pixel. */
export function refineOutline(picture: Picture, roughOutline: Outline): Point[] {
  const lengthPx = perimeter(roughOutline);
  const areaPx = Math.abs(signedArea(roughOutline));
  if (!(areaPx > 4)) return [...roughOutline];
  const count = Math.max(PROBES.fewest, Math.min(PROBES.most, Math.round(lengthPx / PROBES.spacingPx)));
  const guide = smooth(resample(roughOutline, count), 1);
  const normals = outwardNormals(smooth(guide, 3));
  const stepPx = Math.max(LEAST_REACH_PX, (REACH_SHARE * 2 * areaPx) / lengthPx) / STEPS_EACH_SIDE;
  const pointAt = (probe: number, step: number): Point => {
    const outPx = (step - STEPS_EACH_SIDE) * stepPx;
    return { x: guide[probe]!.x + normals[probe]!.x * outPx, y: guide[probe]!.y + normals[probe]!.y * outPx };
  };
  const strengths = guide.map((_, probe) => {
    const profile = Array.from({ length: STEPS + 2 }, (_, step) => lightAt(picture, pointAt(probe, step - 1)));
    return Array.from({ length: STEPS }, (_, step) => contrast(profile[step]!, profile[step + 2]!));
  });
  return [
    ...smooth(
      strongestRing(strengths).map((step, probe) => pointAt(probe, step)),
      1,
    ),
  ];
}

function contrast(a: LinearRgb, b: LinearRgb): number {
  return Math.hypot(...a.map((light, channel) => Math.sqrt(light) - Math.sqrt(b[channel]!)));
}

/** For each probe, the step through which the strongest smooth closed edge passes, by dynamic programming. */
function strongestRing(strengths: readonly number[][]): number[] {
  const count = strengths.length;
  const clearEdge = strengths.reduce((sum, row) => sum + Math.max(...row), 1e-6) / count;
  // Running on past both ends of the ring lets them agree where they meet.
  const overlap = count >> 2;
  const cameFrom: Uint8Array[] = [];
  let costs = new Float32Array(STEPS);
  for (let probe = -overlap; probe < count + overlap; probe++) {
    const row = strengths[(probe + count) % count]!;
    const next = new Float32Array(STEPS).fill(Number.POSITIVE_INFINITY);
    const origins = new Uint8Array(STEPS);
    for (let step = 0; step < STEPS; step++) {
      const own = STRAY_COST * (step / STEPS_EACH_SIDE - 1) ** 2 - Math.sqrt(row[step]! / clearEdge);
      for (
        let from = Math.max(0, step - LARGEST_BEND_STEPS);
        from <= Math.min(STEPS - 1, step + LARGEST_BEND_STEPS);
        from++
      ) {
        const cost = costs[from]! + own + BEND_COST * Math.abs(from - step);
        if (cost >= next[step]!) continue;
        next[step] = cost;
        origins[step] = from;
      }
    }
    cameFrom.push(origins);
    costs = next;
  }
  const path = [costs.indexOf(Math.min(...costs))];
  for (const origins of cameFrom.slice(1).reverse()) path.push(origins[path.at(-1)!]!);
  return path.reverse().slice(overlap, overlap + count);
}
