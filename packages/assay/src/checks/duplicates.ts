import { brightness, type Picture, stretch } from '../picture.ts';
import { sum } from '../statistics.ts';

/** A thumbnail's brightness, scaled to a mean of 0 and a deviation of 1. */
export type Fingerprint = Float32Array;

const SIDE = 48;
const LAST = SIDE - 1;
/** In deviations. Re-encoding moves cells far less, and turning one fruit over on the same tray moves some more. */
const LEAST_CHANGE = 0.35;
const MOST_CHANGED_CELLS = 4;

export async function fingerprint(photo: Picture): Promise<Fingerprint> {
  const grey = brightness(await stretch(photo, SIDE, SIDE));
  const level = sum(grey) / grey.length;
  const deviation = Math.sqrt(sum(grey.map((value) => (value - level) ** 2)) / grey.length);
  return grey.map((value) => (value - level) / Math.max(1, deviation));
}

/** True for a copy that was re-encoded, resized, brightened, mirrored or turned by quarters. */
export function isSamePicture(first: Fingerprint, second: Fingerprint): boolean {
  return [0, 1, 2, 3, 4, 5, 6, 7].some((symmetry) => {
    const changed = first.filter((value, cell) => {
      const x = symmetry & 1 ? LAST - (cell % SIDE) : cell % SIDE;
      const y = symmetry & 2 ? LAST - Math.floor(cell / SIDE) : Math.floor(cell / SIDE);
      return Math.abs(value - second[symmetry & 4 ? x * SIDE + y : y * SIDE + x]!) > LEAST_CHANGE;
    });
    return changed.length <= MOST_CHANGED_CELLS;
  });
}
