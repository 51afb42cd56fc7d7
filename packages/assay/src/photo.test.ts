import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto } from './photo.ts';

function plain(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: { r: 230, g: 120, b: 20 } } });
}

test('a sideways Display P3 photo is read upright, in sRGB', async () => {
  const bytes = await plain(80, 40).withMetadata({ orientation: 6 }).withIccProfile('p3').png().toBuffer();
  const { width, height, originalWidth, pixels } = await decodePhoto(bytes, 40);

  expect({ width, height, originalWidth }).toEqual({ width: 20, height: 40, originalWidth: 40 });
  for (const [channel, level] of [230, 120, 20].entries()) expect(Math.abs(pixels[channel]! - level)).toBeLessThan(4);
});

test('a greyscale photo still has three bytes a pixel', async () => {
  const { pixels } = await decodePhoto(await plain(8, 8).toColourspace('b-w').jpeg().toBuffer(), 8);

  expect(pixels).toHaveLength(8 * 8 * 3);
});

test('a pixel bomb is refused by its header', async () => {
  const bytes = await plain(16, 16).jpeg().toBuffer();
  const frameHeader = bytes.indexOf(Buffer.of(0xff, 0xc0));
  bytes.writeUInt16BE(30_000, frameHeader + 5);
  bytes.writeUInt16BE(30_000, frameHeader + 7);

  await expect(decodePhoto(bytes, 100)).rejects.toMatchObject({ fault: 'too_many_pixels' });
});

test('a drawing is not a photo', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>');

  await expect(decodePhoto(svg, 100)).rejects.toMatchObject({ fault: 'not_an_image' });
});
