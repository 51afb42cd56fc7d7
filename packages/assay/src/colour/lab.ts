/** CIE L*a*b* under D65, in polar form. */
export interface Colour {
  lightness: number;
  chroma: number;
  /** Red is near 35, yellow 95 and green 125. Purples are negative, so that produce never wraps around. */
  hueDeg: number;
}

/** Multipliers for red, green and blue, in linear light. */
export type WhiteBalanceGains = readonly [number, number, number];

const LINEAR = Float64Array.from({ length: 256 }, (_, level) =>
  level <= 10 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4,
);

export function toLab(pixels: Uint8Array, pixel: number, gains: WhiteBalanceGains | null): Colour {
  const red = LINEAR[pixels[pixel * 3]!]! * (gains?.[0] ?? 1);
  const green = LINEAR[pixels[pixel * 3 + 1]!]! * (gains?.[1] ?? 1);
  const blue = LINEAR[pixels[pixel * 3 + 2]!]! * (gains?.[2] ?? 1);
  const x = compress((0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.9505);
  const y = compress(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  const z = compress((0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089);
  const [a, b] = [500 * (x - y), 200 * (y - z)];
  return { lightness: 116 * y - 16, chroma: Math.sqrt(a * a + b * b), hueDeg: (Math.atan2(b, a) * 180) / Math.PI };
}

function compress(share: number): number {
  return share > 0.008856 ? Math.cbrt(share) : 7.787 * share + 16 / 116;
}
