import { GREY_PATCH } from './card.ts';
import { median, type Point } from './outline.ts';
import { type LinearRgb, lightAt, luminance, type Picture } from './picture.ts';

const SAMPLES_PER_SIDE = 14;
const DARKEST = 0.015;
const BRIGHTEST = 0.9;
/** No lamp that a phone leaves uncorrected is further from white than this. Beyond it, something lies on the patch. */
const STRONGEST_GAIN = 2.2;
/** Of the samples, this share must agree with their median within the tolerance, in colour if not in brightness. */
const AGREEING_SHARE = 0.85;
const TOLERANCE = 0.12;

/** Gains in linear light that make the grey patch neutral and keep its brightness. Null if it is covered or badly exposed. */
export function whiteBalanceGains(picture: Picture, toPicture: (cardPoint: Point) => Point): LinearRgb | null {
  const inner = (step: number): number => 0.15 + (0.7 * step) / (SAMPLES_PER_SIDE - 1);
  const samples = Array.from({ length: SAMPLES_PER_SIDE ** 2 }, (_, index) => {
    const x = GREY_PATCH.x + GREY_PATCH.width * inner(index % SAMPLES_PER_SIDE);
    const y = GREY_PATCH.y + GREY_PATCH.height * inner(Math.floor(index / SAMPLES_PER_SIDE));
    return lightAt(picture, toPicture({ x, y }));
  });
  const channel = (index: number): number => median(samples.map((light) => light[index]!));
  const grey: LinearRgb = [channel(0), channel(1), channel(2)];
  if (Math.min(...grey) < DARKEST || Math.max(...grey) > BRIGHTEST) return null;

  const level = luminance(grey);
  const gains: LinearRgb = [level / grey[0], level / grey[1], level / grey[2]];
  const agreeing = samples.filter((light) => {
    return light.every((value, index) => Math.abs((value * gains[index]!) / luminance(light) - 1) < TOLERANCE);
  });
  const isPlausible = gains.every((gain) => gain < STRONGEST_GAIN && gain > 1 / STRONGEST_GAIN);
  return isPlausible && agreeing.length >= AGREEING_SHARE * samples.length ? gains : null;
}
