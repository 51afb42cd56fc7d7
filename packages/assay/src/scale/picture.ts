import type { Point } from './outline.ts';

/** Upright sRGB, three bytes a pixel. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export type LinearRgb = [red: number, green: number, blue: number];

const LIGHT_OF_BYTE = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** The light at any point, between pixels too. A lens blurs light, so only here does an edge lie half way up its slope. */
export function lightAt({ pixels, width, height }: Picture, { x, y }: Point): LinearRgb {
  const column = Math.max(0, Math.min(x - 0.5, width - 1.001));
  const row = Math.max(0, Math.min(y - 0.5, height - 1.001));
  const [across, down] = [column - Math.floor(column), row - Math.floor(row)];
  const upper = (Math.floor(row) * width + Math.floor(column)) * 3;
  const lower = upper + width * 3;
  const light: LinearRgb = [0, 0, 0];
  for (let channel = 0; channel < 3; channel++) {
    const above =
      LIGHT_OF_BYTE[pixels[upper + channel]!]! * (1 - across) + LIGHT_OF_BYTE[pixels[upper + channel + 3]!]! * across;
    const below =
      LIGHT_OF_BYTE[pixels[lower + channel]!]! * (1 - across) + LIGHT_OF_BYTE[pixels[lower + channel + 3]!]! * across;
    light[channel] = above * (1 - down) + below * down;
  }
  return light;
}

export function luminance([red, green, blue]: LinearRgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
