import { blend, clamp, type Vec3 } from './maths.ts';

/** Linear light, from 0 to 1 for a reflectance. */
export type Rgb = Vec3;

/** Reads an sRGB `#rrggbb`. */
export function rgb(hex: string): Rgb {
  const channel = (start: number): number => {
    const value = Number.parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return [channel(1), channel(3), channel(5)];
}

/** The colour at `share` along evenly spaced stops. */
export function ramp(stops: readonly Rgb[], share: number): Rgb {
  if (stops.length === 1) return stops[0]!;
  const position = clamp(share, 0, 0.9999) * (stops.length - 1);
  const index = Math.floor(position);
  return blend(stops[index]!, stops[index + 1]!, position - index);
}

export const TONE_STEPS_PER_UNIT = 4096;
const BRIGHTEST = 3;
const SHOULDER = 0.7;

/** A camera's response: sRGB, with highlights rolled off instead of clipped. Indexed by light in tone steps. */
export const TONE_CURVE = Uint8Array.from({ length: BRIGHTEST * TONE_STEPS_PER_UNIT }, (_, step) => {
  const light = step / TONE_STEPS_PER_UNIT;
  const headroom = 1 - SHOULDER;
  const shown = light < SHOULDER ? light : SHOULDER + headroom * Math.tanh((light - SHOULDER) / headroom);
  return Math.round(255 * (shown <= 0.0031308 ? 12.92 * shown : 1.055 * shown ** (1 / 2.4) - 0.055));
});
