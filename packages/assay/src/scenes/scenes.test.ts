import { expect, test } from 'vitest';
import { COMMODITY_IDS } from '../types.ts';
import { renderScene } from './index.ts';

test('a seed always gives the same picture, and another seed another', async () => {
  const draw = async (seed: number): Promise<Buffer> =>
    (await renderScene({ commodity: 'apple', seed, width: 240 })).jpeg;
  expect((await draw(1)).equals(await draw(1))).toBe(true);
  expect((await draw(1)).equals(await draw(2))).toBe(false);
});

test.each(COMMODITY_IDS)('a crate of %s has the ordered share of defects, all on skin', async (commodity) => {
  const { truth } = await renderScene({ commodity, seed: 3, width: 240, layout: 'crate', defectPct: 6 });
  expect(truth.defectPct).toBeCloseTo(6, 1);
  expect(truth.defects.every((type, pixel) => type === 0 || truth.skin[pixel] === 1)).toBe(true);
});
