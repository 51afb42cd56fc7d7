import type { Point } from '../picture.ts';
import { mean } from '../statistics.ts';
import { smoothOutline, traceOutline } from './polygon.ts';

/** Three values from 0 to 1 for each pixel. */
export interface PieceMaps {
  width: number;
  height: number;
  /** The chance that the pixel shows produce. */
  produce: Float32Array;
  /** 0 on a piece's edge and 1 along its middle, whatever its size or shape. */
  depth: Float32Array;
  /** The chance that two pieces meet here. */
  seam: Float32Array;
}

export interface Region {
  outline: Point[];
  pixels: number[];
}

const DEPTH_LEVELS = 64;
/** A summit may be a piece of its own if it is this high and the valley to its neighbour this deep. */
const LEAST_SUMMIT_DEPTH = 0.4;
const LEAST_VALLEY_DEPTH = 0.15;
const LEAST_REGION_PIXELS = 20;
const NOT_PRODUCE = -1;

/** Groups of pixels, each named by its summit: the pixel that lies deepest inside it. */
class Basins {
  readonly #parents: Int32Array;
  readonly #depth: Float32Array;

  constructor(depth: Float32Array) {
    this.#parents = new Int32Array(depth.length).fill(NOT_PRODUCE);
    this.#depth = depth;
  }

  add(pixel: number, toBasinOf: number): void {
    this.#parents[pixel] = toBasinOf;
  }

  summitOf(pixel: number): number {
    const parents = this.#parents;
    if (parents[pixel] === NOT_PRODUCE) return NOT_PRODUCE;
    let at = pixel;
    while (parents[at] !== at) at = parents[at] = parents[parents[at]!]!;
    return at;
  }

  join(first: number, second: number): void {
    const [a, b] = [this.summitOf(first), this.summitOf(second)];
    if (this.#depth[a]! < this.#depth[b]!) this.#parents[a] = b;
    else this.#parents[b] = a;
  }
}

/**
 * Separates touching pieces: floods the depth map from its summits downwards, then joins again the neighbours whose
 * shared border is less than `leastSeam` likely to be a seam.
 */
export function splitPieces(maps: PieceMaps, leastSeam: number): Region[] {
  const { width, depth } = maps;
  const basins = flood(maps);
  for (const { sides, seams } of borders(basins, maps)) if (mean(seams) < leastSeam) basins.join(...sides);

  const members = new Map<number, number[]>();
  for (let pixel = 0; pixel < depth.length; pixel++) {
    const summit = basins.summitOf(pixel);
    if (summit === NOT_PRODUCE) continue;
    if (!members.has(summit)) members.set(summit, []);
    members.get(summit)!.push(pixel);
  }
  return [...members]
    .filter(([summit, pixels]) => depth[summit]! >= LEAST_SUMMIT_DEPTH && pixels.length >= LEAST_REGION_PIXELS)
    .map(([summit, pixels]) => {
      const isInside = (x: number, y: number): boolean =>
        x >= 0 && x < width && y >= 0 && y < maps.height && basins.summitOf(y * width + x) === summit;
      const start = { x: pixels[0]! % width, y: Math.floor(pixels[0]! / width) };
      return { pixels, outline: smoothOutline(traceOutline(isInside, start), 3) };
    });
}

function flood(maps: PieceMaps): Basins {
  const { width, height, depth } = maps;
  const basins = new Basins(depth);
  for (const pixel of highestFirst(maps)) {
    const above = neighbours(pixel, width, height).filter((neighbour) => basins.summitOf(neighbour) !== NOT_PRODUCE);
    basins.add(pixel, above.length > 0 ? above.reduce((a, b) => (depth[b]! > depth[a]! ? b : a)) : pixel);
    for (const neighbour of above) {
      const own = basins.summitOf(pixel);
      const other = basins.summitOf(neighbour);
      if (own === other) continue;
      const lower = Math.min(depth[own]!, depth[other]!);
      if (lower < LEAST_SUMMIT_DEPTH || lower - depth[pixel]! < LEAST_VALLEY_DEPTH) basins.join(own, other);
    }
  }
  return basins;
}

function borders(basins: Basins, { width, height, seam }: PieceMaps): { sides: [number, number]; seams: number[] }[] {
  const found = new Map<string, { sides: [number, number]; seams: number[] }>();
  for (let pixel = 0; pixel < seam.length; pixel++) {
    const own = basins.summitOf(pixel);
    if (own === NOT_PRODUCE) continue;
    for (const neighbour of neighbours(pixel, width, height)) {
      const other = basins.summitOf(neighbour);
      if (other <= own) continue;
      const key = `${own} ${other}`;
      if (!found.has(key)) found.set(key, { sides: [own, other], seams: [] });
      found.get(key)!.seams.push((seam[pixel]! + seam[neighbour]!) / 2);
    }
  }
  return [...found.values()];
}

function highestFirst({ produce, depth }: PieceMaps): number[] {
  const levels = Array.from({ length: DEPTH_LEVELS + 1 }, (): number[] => []);
  for (let pixel = 0; pixel < produce.length; pixel++) {
    if (produce[pixel]! > 0.5) levels[Math.round((1 - depth[pixel]!) * DEPTH_LEVELS)]!.push(pixel);
  }
  return levels.flatMap((level) => level.sort((a, b) => depth[b]! - depth[a]!));
}

function neighbours(pixel: number, width: number, height: number): number[] {
  const found: number[] = [];
  if (pixel % width > 0) found.push(pixel - 1);
  if (pixel % width < width - 1) found.push(pixel + 1);
  if (pixel >= width) found.push(pixel - width);
  if (pixel < (height - 1) * width) found.push(pixel + width);
  return found;
}
