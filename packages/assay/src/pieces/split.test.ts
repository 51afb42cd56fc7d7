import { expect, test } from 'vitest';
import { findWhole } from './cover.ts';
import { type PieceMaps, splitPieces } from './split.ts';

const [WIDTH, HEIGHT, RADIUS] = [160, 80, 25];

/** What a perfect finder says of discs along the middle row. Later discs lie on top. */
function discs(centres: number[], seamChance: number): PieceMaps {
  const distance = (at: number, x: number): number => Math.hypot((at % WIDTH) - x, Math.floor(at / WIDTH) - HEIGHT / 2);
  const depth = new Float32Array(WIDTH * HEIGHT);
  for (const centre of centres) {
    for (const at of depth.keys()) {
      const inside = 1 - distance(at, centre) / RADIUS;
      depth[at] = inside > 0 ? inside : Math.min(depth[at]!, 0.01 - inside);
    }
  }
  const produce = depth.map((value) => Number(value > 0));
  return { width: WIDTH, height: HEIGHT, produce, depth, seam: depth.map(() => seamChance) };
}

function wholeFromTheLeft(maps: PieceMaps): boolean[] {
  const regions = splitPieces(maps, 0.5).sort((a, b) => (a.pixels[0]! % WIDTH) - (b.pixels[0]! % WIDTH));
  const whole = findWhole(regions, maps);
  return regions.map((region) => whole.has(region));
}

test('two pieces that touch are parted, and both are whole', () => {
  expect(wholeFromTheLeft(discs([50, 99], 0.9))).toEqual([true, true]);
});

test('a waist with no seam in it leaves one piece', () => {
  expect(splitPieces(discs([50, 90], 0.1), 0.5)).toHaveLength(1);
});

test('of two that overlap, only the upper one is whole', () => {
  expect(wholeFromTheLeft(discs([50, 86], 0.9))).toEqual([false, true]);
  expect(wholeFromTheLeft(discs([86, 50], 0.9))).toEqual([true, false]);
});

test('a piece that the frame cuts is not whole', () => {
  expect(wholeFromTheLeft(discs([15, 100], 0.9))).toEqual([false, true]);
});

test("an outline follows its piece's edge", () => {
  const [{ outline } = { outline: [] }] = splitPieces(discs([80], 0), 0.5);
  const radii = outline.map(({ x, y }) => Math.hypot(x - 80.5, y - 40.5));

  expect(Math.min(...radii)).toBeGreaterThan(RADIUS - 1);
  expect(Math.max(...radii)).toBeLessThan(RADIUS + 1);
});
