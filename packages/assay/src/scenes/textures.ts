import { smoothstep, TURN } from './maths.ts';
import { addTiledNoise } from './noise.ts';
import { Random } from './random.ts';

export const TILE_TEXELS = 256;

/** A relief tile holds, for each texel: slope along x, slope along y, mottling (about -1 to 1) and specks (0 to 1). */
export const RELIEF_CHANNELS = 4;

export type Relief = 'smooth' | 'pores' | 'pebbled' | 'rough' | 'wrinkled' | 'woven';

interface ReliefLayers {
  heights: Float32Array;
  mottle: Float32Array;
  specks: Float32Array;
}

const RELIEFS: Record<Relief, (random: Random) => ReliefLayers> = {
  smooth: (random) => ({
    heights: octaves(random, { 8: 5, 24: 0.9, 96: 0.22 }),
    mottle: clouds(random),
    specks: dots(random, 520, 0.7, 1.5),
  }),
  pores: (random) => {
    const specks = dots(random, 5200, 1.1, 2.3);
    const heights = octaves(random, { 12: 2.6, 40: 1.1 }).map((height, texel) => height - specks[texel]!);
    return { heights, mottle: clouds(random), specks };
  },
  pebbled: (random) => {
    const bumps = dots(random, 2600, 2.2, 4.6);
    const heights = octaves(random, { 16: 2.4, 64: 0.5 }).map((height, texel) => height + 2 * bumps[texel]!);
    const mottle = clouds(random).map((tone, texel) => 0.7 * tone + bumps[texel]! - 0.5);
    return { heights, mottle, specks: dots(random, 1100, 0.7, 1.3) };
  },
  rough: (random) => ({
    heights: octaves(random, { 10: 3.5, 32: 1, 128: 0.55 }),
    mottle: octaves(random, { 5: 0.5, 13: 0.45, 32: 0.4, 80: 0.4, 160: 0.4 }),
    specks: dots(random, 420, 0.6, 2),
  }),
  wrinkled: (random) => {
    const heights = octaves(random, { 14: 1, 30: 0.25 }).map((height) => 9 * (0.35 - Math.sqrt(height ** 2 + 0.01)));
    return { heights, mottle: heights.map((height) => height / 3), specks: dots(random, 300, 1, 2) };
  },
  woven: (random) => {
    const threads = 32;
    const slubs = octaves(random, { 6: 0.3, 128: 0.5 });
    addTiledNoise(slubs, threads, 5, 0.45, random);
    addTiledNoise(slubs, 5, threads, 0.45, random);
    const heights = slubs.map((slub, texel) => {
      const across = ((texel % TILE_TEXELS) / TILE_TEXELS) * threads * TURN * 0.5;
      const down = (Math.floor(texel / TILE_TEXELS) / TILE_TEXELS) * threads * TURN * 0.5;
      return slub + 1.6 * Math.abs(Math.sin(across) * Math.sin(down));
    });
    return { heights, mottle: heights.map((height) => height - 0.6), specks: dots(random, 120, 1, 2) };
  },
};

const reliefTiles = new Map<Relief, Float32Array>();
let grain: Float32Array | undefined;

export function reliefTile(relief: Relief): Float32Array {
  const tile = reliefTiles.get(relief) ?? interleave(RELIEFS[relief](new Random(relief.length)));
  reliefTiles.set(relief, tile);
  return tile;
}

/** Streaks that run along y, about -1 to 1: an apple's stripes, an onion's veins, the grain of a board. */
export function grainTile(): Float32Array {
  if (grain) return grain;
  const random = new Random(2);
  grain = new Float32Array(TILE_TEXELS ** 2);
  addTiledNoise(grain, 9, 2, 0.35, random);
  addTiledNoise(grain, 27, 3, 0.45, random);
  addTiledNoise(grain, 64, 5, 0.5, random);
  addTiledNoise(grain, 128, 11, 0.4, random);
  return grain;
}

function interleave({ heights, mottle, specks }: ReliefLayers): Float32Array {
  const tile = new Float32Array(heights.length * RELIEF_CHANNELS);
  for (let y = 0; y < TILE_TEXELS; y++) {
    for (let x = 0; x < TILE_TEXELS; x++) {
      const texel = texelAt(x, y);
      tile[texel * RELIEF_CHANNELS] = heights[texelAt(x - 1, y)]! - heights[texelAt(x + 1, y)]!;
      tile[texel * RELIEF_CHANNELS + 1] = heights[texelAt(x, y - 1)]! - heights[texelAt(x, y + 1)]!;
      tile[texel * RELIEF_CHANNELS + 2] = mottle[texel]!;
      tile[texel * RELIEF_CHANNELS + 3] = specks[texel]!;
    }
  }
  return tile;
}

function texelAt(x: number, y: number): number {
  return (y & (TILE_TEXELS - 1)) * TILE_TEXELS + (x & (TILE_TEXELS - 1));
}

function clouds(random: Random): Float32Array {
  return octaves(random, { 5: 0.55, 12: 0.45, 30: 0.35, 72: 0.3, 128: 0.25 });
}

function octaves(random: Random, strengthByCells: Record<number, number>): Float32Array {
  const tile = new Float32Array(TILE_TEXELS ** 2);
  for (const [cells, strength] of Object.entries(strengthByCells)) {
    addTiledNoise(tile, Number(cells), Number(cells), strength, random);
  }
  return tile;
}

function dots(random: Random, count: number, smallestTexels: number, largestTexels: number): Float32Array {
  const tile = new Float32Array(TILE_TEXELS ** 2);
  for (let dot = 0; dot < count; dot++) {
    const centreX = random.between(0, TILE_TEXELS);
    const centreY = random.between(0, TILE_TEXELS);
    const radius = smallestTexels + (largestTexels - smallestTexels) * random.next() ** 2;
    const strength = random.between(0.5, 1);
    for (let y = Math.floor(centreY - radius); y <= centreY + radius + 1; y++) {
      for (let x = Math.floor(centreX - radius); x <= centreX + radius + 1; x++) {
        const distance = Math.sqrt((x - centreX) ** 2 + (y - centreY) ** 2);
        const texel = texelAt(x, y);
        tile[texel] = Math.max(tile[texel]!, strength * smoothstep(radius + 0.6, 0, distance));
      }
    }
  }
  return tile;
}
