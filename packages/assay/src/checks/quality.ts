import { brightness, fitWithin, openPicture, type Picture, readPicture } from '../picture.ts';
import type { UnusableReason } from '../types.ts';

const CHECK_SIDE_PX = 320;
/** Out of 255, for the brightest half percent, so that fruit on black cloth passes. */
const LEAST_HIGHLIGHT = 72;
/** Levels per pixel. A picture with no edge steeper than this shows nothing at all. */
const LEAST_EDGE_SLOPE = 1;
const PROBE_BLUR_PX = 2;
/** The standard deviation of the blur at the checking size: 0.7% of the long side. */
const MOST_BLUR_PX = 2.3;
const BINS_PER_LEVEL = 32;

/** Why the photo must be retaken, as far as its light and focus tell. */
export async function checkQuality(photo: Picture): Promise<UnusableReason | null> {
  const small = await fitWithin(photo, Math.min(CHECK_SIDE_PX, Math.max(photo.width, photo.height)));
  if (highQuantile(small.pixels, 0.995) < LEAST_HIGHLIGHT) return 'too_dark';

  const slope = steepEdgeSlope(small);
  if (slope < LEAST_EDGE_SLOPE) return 'no_produce';
  // An edge's slope is inverse to its blur, and blurs add in squares. So the less that a known blur flattens the
  // steepest edges, the more blurred they already were. Contrast cancels out.
  const probed = await readPicture(openPicture(small).blur({ sigma: PROBE_BLUR_PX, minAmplitude: 0.01 }));
  const flattening = slope / steepEdgeSlope(probed);
  return flattening < Math.hypot(MOST_BLUR_PX, PROBE_BLUR_PX) / MOST_BLUR_PX ? 'blurred' : null;
}

function steepEdgeSlope(picture: Picture): number {
  const { width, height } = picture;
  const grey = brightness(picture);
  const slopes = new Float32Array(grey.length);
  for (let y = 0; y < height - 1; y++) {
    for (let at = y * width; at < (y + 1) * width - 1; at++) {
      slopes[at] = Math.sqrt(((grey[at + width + 1]! - grey[at]!) ** 2 + (grey[at + width]! - grey[at + 1]!) ** 2) / 2);
    }
  }
  return highQuantile(slopes, 0.998);
}

/** For values from 0 to 255. Counting them into narrow bins is many times faster than sorting. */
function highQuantile(values: Uint8Array | Float32Array, share: number): number {
  const counts = new Uint32Array(256 * BINS_PER_LEVEL);
  for (const value of values) counts[Math.floor(value * BINS_PER_LEVEL)]! += 1;
  let bin = counts.length;
  for (let above = 0; above <= (1 - share) * values.length; above += counts[bin]!) bin -= 1;
  return bin / BINS_PER_LEVEL;
}
