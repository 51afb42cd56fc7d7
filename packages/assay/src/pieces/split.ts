import type { Point } from '../picture.ts';
import { smoothOutline, traceOutline } from './polygon.ts';

/** Two values from 0 to 1 for each pixel. */
export interface PieceMaps {
  width: number;
  height: number;
  /** The chance that the pixel shows produce. */
  produce: Float32Array;
  /** 0 on a piece's edge and 1 along its middle, whatever its size or shape. */
  depth: Float32Array;
}

export interface Region {
  outline: Point[];
  pixels: number[];
}

const DEPTH_LEVELS = 64;
/** A summit is a piece of its own if it is this high and the valley to its neighbour this deep. */
const LEAST_SUMMIT_DEPTH = 0.4;
const LEAST_VALLEY_DEPTH = 0.2;
const LEAST_REGION_PIXELS = 20;

/**
 * Separates touching pieces by flooding the depth map from its summits downwards. A valley that does not reach
 * down to `seamDepth` is a waist of one piece and not a seam between two.
 */
export function splitPieces(maps: PieceMaps, seamDepth: number): Region[] {
  const { width, height, depth } = maps;
  const summitOf = new Int32Array(width * height).fill(-1);
  const findSummit = (pixel: number): number => {
    let at = pixel;
    while (summitOf[at] !== at) at = summitOf[at] = summitOf[summitOf[at]!]!;
    return at;
  };

  for (const pixel of highestFirst(maps)) {
    const above = neighbours(pixel, width, height).filter((neighbour) => summitOf[neighbour] !== -1);
    summitOf[pixel] = above.length > 0 ? findSummit(above.reduce((a, b) => (depth[b]! > depth[a]! ? b : a))) : pixel;
    for (const neighbour of above) {
      const own = findSummit(pixel);
      const other = findSummit(neighbour);
      if (own === other) continue;
      const [lower, higher] = depth[own]! < depth[other]! ? [own, other] : [other, own];
      const summit = depth[lower]!;
      const isSeam = depth[pixel]! <= Math.min(seamDepth, summit - LEAST_VALLEY_DEPTH);
      if (summit < LEAST_SUMMIT_DEPTH || !isSeam) summitOf[lower] = higher;
    }
  }

  const members = new Map<number, number[]>();
  for (let pixel = 0; pixel < summitOf.length; pixel++) {
    if (summitOf[pixel] === -1) continue;
    const summit = findSummit(pixel);
    summitOf[pixel] = summit;
    if (!members.has(summit)) members.set(summit, []);
    members.get(summit)!.push(pixel);
  }
  return [...members]
    .filter(([summit, pixels]) => depth[summit]! >= LEAST_SUMMIT_DEPTH && pixels.length >= LEAST_REGION_PIXELS)
    .map(([summit, pixels]) => {
      const isInside = (x: number, y: number): boolean => x >= 0 && x < width && summitOf[y * width + x] === summit;
      const start = { x: pixels[0]! % width, y: Math.floor(pixels[0]! / width) };
      return { pixels, outline: smoothOutline(traceOutline(isInside, start), 2) };
    });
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
