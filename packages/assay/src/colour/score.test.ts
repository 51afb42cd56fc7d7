import { expect, test } from 'vitest';
import type { CommodityId, Ripeness } from '../types.ts';
import { toLab, type WhiteBalanceGains } from './lab.ts';
import { describeColour, scoreColour } from './score.ts';

const GREEN = [96, 150, 40];
const YELLOW = [235, 205, 50];
const RED = [205, 45, 30];
const BREAKER = [215, 150, 60];

function score(
  commodity: CommodityId,
  declared: Ripeness | undefined,
  skins: number[][],
  gains: WhiteBalanceGains | null = null,
): ReturnType<typeof scoreColour> {
  const pieces = skins.map((rgb) => describeColour(commodity, [toLab(Uint8Array.from(rgb), 0, gains)]));
  return scoreColour(commodity, declared, pieces);
}

test('sRGB red has its published Lab value', () => {
  const { lightness, chroma, hueDeg } = toLab(Uint8Array.of(255, 0, 0), 0, null);

  expect([lightness, chroma, hueDeg].map(Math.round)).toEqual([53, 105, 40]);
});

test('a green lime, a green orange and a tomato at colour break are not faulty', () => {
  expect(score('lime', 'ripe', [GREEN]).colourScore).toBe(100);
  expect(score('orange', 'ripe', [GREEN])).toEqual({ colourScore: 100, colourStage: 'green' });
  expect(score('tomato', 'turning', [BREAKER])).toEqual({ colourScore: 100, colourStage: 'turning' });
});

test('a yellowed lime and a greened potato lose points', () => {
  expect(score('lime', undefined, [YELLOW]).colourScore).toBeLessThan(60);
  expect(score('potato', undefined, [[150, 165, 90]]).colourScore).toBeLessThan(60);
});

test('green tomatoes lose points only when declared ripe', () => {
  expect(score('tomato', undefined, [GREEN]).colourScore).toBe(100);
  expect(score('tomato', 'ripe', [GREEN]).colourScore).toBeLessThan(20);
});

test('a lot of mixed stages scores below an even one', () => {
  expect(score('tomato', undefined, [RED, RED, RED]).colourScore).toBe(100);
  expect(score('tomato', undefined, [RED, RED, GREEN]).colourScore).toBeLessThan(75);
});

test('white balance undoes a lamp that makes green bananas look ripe', () => {
  const underLamp = [190, 160, 40];

  expect(score('banana', undefined, [underLamp]).colourStage).toBe('ripe');
  expect(score('banana', undefined, [underLamp], [0.45, 1, 1.5]).colourStage).toBe('green');
});
