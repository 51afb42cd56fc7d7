import sharp from 'sharp';
import phash from 'sharp-phash';

// The package's types describe an ES module, but it is a CommonJS function.
const perceptualHash = phash as unknown as typeof phash.default;

const BAND_BITS = 16;
const MINIATURE_SIDE_PX = 32;

/** Saving a photo again, smaller or worse, moves its miniature by less than this. A second shot moves it by more. */
const MAX_MEAN_DIFFERENCE = 1.5;

/** What is kept of a photo to know it again after it has been shrunk or saved again. */
export interface Likeness {
  /** Quarters of a perceptual hash. Photos whose hashes differ by up to three bits share one, so an index finds them. */
  hashBands: number[];
  miniature: Uint8Array;
}

export async function likenessOf(jpeg: Buffer): Promise<Likeness> {
  const bits = await perceptualHash(jpeg);
  return {
    hashBands: [0, 1, 2, 3].map(
      (band) => (band << BAND_BITS) | Number.parseInt(bits.slice(band * BAND_BITS, (band + 1) * BAND_BITS), 2),
    ),
    miniature: await sharp(jpeg)
      .resize(MINIATURE_SIDE_PX, MINIATURE_SIDE_PX, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer(),
  };
}

export function isSamePhoto(a: Pick<Likeness, 'miniature'>, b: Pick<Likeness, 'miniature'>): boolean {
  const difference = a.miniature.reduce((sum, level, index) => sum + Math.abs(level - (b.miniature[index] ?? 0)), 0);
  return difference / a.miniature.length <= MAX_MEAN_DIFFERENCE;
}
