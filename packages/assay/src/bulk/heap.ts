import sharp from 'sharp';
import { brightness, type Picture, type Point } from '../picture.ts';
import { fillPolygon } from '../pieces/polygon.ts';
import { type Region, splitPieces } from '../pieces/split.ts';

/** Out of 255. Peppercorns are darker than this in any usable light. */
const MOST_CORN_BRIGHTNESS = 95;
const GRAIN_PX = 3;
const NEIGHBOURHOOD_PX = 9;
/** The mean departure of dark pixels from their surroundings, as a share of those. Dark cloth and slate have less. */
const LEAST_GRAININESS = 0.07;
const LEAST_DARK_SHARE = 0.5;
const LEAST_SHARE_OF_PHOTO = 0.04;

/** The heaps of peppercorns in a picture: whatever is dark and grainy over a wide area. */
export async function findHeaps(picture: Picture, cardOutline: readonly Point[]): Promise<Region[]> {
  const { width, height } = picture;
  const grey = brightness(picture);
  const card = fillPolygon(cardOutline, width, height);
  const surroundings = await blur(grey, picture, GRAIN_PX);
  const dark = grey.map((level, at) => (level < MOST_CORN_BRIGHTNESS && !card[at] ? 255 : 0));
  const grain = grey.map((level, at) => (dark[at]! * Math.abs(level - surroundings[at]!)) / (surroundings[at]! + 8));
  const darkNearby = await blur(dark, picture, NEIGHBOURHOOD_PX);
  const grainNearby = await blur(grain, picture, NEIGHBOURHOOD_PX);
  const produce = grey.map((_, at) =>
    Number(darkNearby[at]! > 255 * LEAST_DARK_SHARE && grainNearby[at]! > LEAST_GRAININESS * darkNearby[at]!),
  );
  return splitPieces({ width, height, produce, depth: produce, seam: new Float32Array(grey.length) }, 1).filter(
    (heap) => heap.pixels.length >= LEAST_SHARE_OF_PHOTO * grey.length,
  );
}

async function blur(levels: Float32Array, { width, height }: Picture, sigmaPx: number): Promise<Uint8Array> {
  const raw = { width, height, channels: 1 } as const;
  return sharp(Uint8ClampedArray.from(levels), { raw }).blur(sigmaPx).extractChannel(0).raw().toBuffer();
}
