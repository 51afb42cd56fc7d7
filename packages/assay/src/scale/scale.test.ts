import { expect, test } from 'vitest';
import { decodePhoto } from '../photo.ts';
import { renderScene } from '../scenes/index.ts';
import { findScale, readFocalLength35Mm } from './index.ts';
import { distance } from './outline.ts';

test('the card is found to half a pixel in a tilted photo', async () => {
  const { jpeg, truth } = await renderScene({ commodity: 'lime', seed: 1, tiltDeg: 25 });
  const photo = await decodePhoto(jpeg, 1280);
  expect(readFocalLength35Mm(photo.exif)).toBe(truth.focalLength35Mm);
  const outline = (await findScale(photo))!.cardOutline!;
  expect(Math.max(...outline.map((corner, at) => distance(corner, truth.cardOutline![at]!)))).toBeLessThan(0.5);
});

test('a marked reference sizes a ball for its height, and without one there is no scale', async () => {
  const photo = { pixels: Buffer.alloc(800 * 600 * 3), width: 800, height: 600, focalLength35Mm: 43.27 };
  expect(await findScale(photo)).toBeNull();

  // The lens is 1000 px, the table is 500 mm away, and so a 70 mm ball has its centre 465 mm away.
  const scale = await findScale({ ...photo, reference: { x1: 0, y1: 0, x2: 50, y2: 0, mm: 25 } });
  const radiusPx = 1000 * Math.tan(Math.asin(35 / 465));
  const outline = Array.from({ length: 360 }, (_, degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return { x: 400 + radiusPx * Math.cos(angle), y: 300 + radiusPx * Math.sin(angle) };
  });
  expect(scale!.measureMm(outline, 'diameter', 'orange')).toBeCloseTo(70, 1);
});

test('a blocky piece is as long as its axis, not its diagonal, and ginger is not sized', async () => {
  // A pixel is a millimetre on the table, 1000 mm away. The block's middle is about 34 mm nearer.
  const photo = { pixels: Buffer.alloc(800 * 600 * 3), width: 800, height: 600, focalLength35Mm: 43.27 };
  const scale = await findScale({ ...photo, reference: { x1: 0, y1: 0, x2: 50, y2: 0, mm: 50 } });
  const [cosine, sine] = [Math.cos(0.5), Math.sin(0.5)];
  const block = [
    [-55, -35],
    [55, -35],
    [55, 35],
    [-55, 35],
  ].map(([x, y]) => ({ x: 400 + x * cosine - y * sine, y: 300 + x * sine + y * cosine }));
  expect(scale!.measureMm(block, 'length', 'bell_pepper')).toBeCloseTo(110 * 0.966, 0);
  expect(scale!.measureMm(block, 'length', 'ginger')).toBeNull();
});
