import { toLab } from '../colour/lab.ts';
import { fitWithin, type Picture, type Point } from '../picture.ts';
import { quantile } from '../statistics.ts';
import { splitPieces } from './split.ts';

export interface Piece {
  outline: Point[];
  /** Neither covered by another piece nor cut off by the frame. */
  isWhole: boolean;
}

const WORKING_SIDE_PX = 256;
const LEAST_PRODUCE_CHROMA = 22;
const LEAST_SHARE_OF_LARGEST = 0.15;

/** Takes what is vividly coloured for produce, and splits it where it narrows. */
export async function findPieces(photo: Picture): Promise<Piece[]> {
  const { pixels, width, height } = await fitWithin(photo, WORKING_SIDE_PX);
  const produce = Float32Array.from({ length: width * height }, (_, at) => {
    const { chroma, hueDeg } = toLab(pixels, at, null);
    return chroma > LEAST_PRODUCE_CHROMA && hueDeg > 0 && hueDeg < 150 ? 1 : 0;
  });
  const distance = produce.map((inside) => inside * WORKING_SIDE_PX);
  for (const step of [1, -1]) {
    for (let at = step > 0 ? 0 : distance.length - 1; at >= 0 && at < distance.length; at += step) {
      const near = (offset: number, cost: number): number => (distance[at - step * offset] ?? 0) + cost;
      distance[at] = Math.min(distance[at]!, near(1, 1), near(width, 1), near(width + 1, 1.4), near(width - 1, 1.4));
    }
  }
  const deepest = Math.max(4, quantile(distance, 1));
  const regions = splitPieces({ width, height, produce, depth: distance.map((value) => value / deepest) });
  const largest = Math.max(...regions.map((region) => region.pixels.length));
  return regions
    .filter((region) => region.pixels.length > LEAST_SHARE_OF_LARGEST * largest)
    .map(({ outline }) => ({
      outline: outline.map(({ x, y }) => ({ x: (x * photo.width) / width, y: (y * photo.height) / height })),
      isWhole: outline.every(({ x, y }) => x > 1 && y > 1 && x < width - 1 && y < height - 1),
    }));
}
