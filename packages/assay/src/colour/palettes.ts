import type { CommodityId } from '../types.ts';

export type HueRange = readonly [fromDeg: number, toDeg: number];

/** What good skin looks like. These are the exchange's own definitions: no standard has a colour score. */
export interface Palette {
  /** Every hue that a sound piece of some variety or stage can have. */
  hues: HueRange;
  /** Chroma over lightness + 16, which shade does not change. Below this, skin looks dull. */
  leastSaturation: number;
  /** The hues between green and ripe, where colour shows the stage. */
  turningHues?: HueRange;
  /** Set where the skin's colour says nothing of eating ripeness, so that no declaration can be at odds with it. */
  ripensUnseen?: true;
}

export const PALETTES: Record<CommodityId, Palette> = {
  apple: { hues: [5, 125], leastSaturation: 0.5 },
  avocado: { hues: [-60, 145], leastSaturation: 0 },
  banana: { hues: [76, 135], leastSaturation: 0.55, turningHues: [98, 108] },
  bell_pepper: { hues: [15, 145], leastSaturation: 0.5, turningHues: [95, 108] },
  black_pepper: { hues: [0, 100], leastSaturation: 0 },
  chilli: { hues: [15, 145], leastSaturation: 0.5, turningHues: [60, 105] },
  garlic: { hues: [-50, 105], leastSaturation: 0 },
  ginger: { hues: [55, 100], leastSaturation: 0.2 },
  lemon: { hues: [76, 130], leastSaturation: 0.65, turningHues: [102, 112] },
  // A Tahiti lime is at its best green, and loses value as it yellows.
  lime: { hues: [106, 145], leastSaturation: 0.55, turningHues: [98, 108], ripensUnseen: true },
  mango: { hues: [10, 135], leastSaturation: 0.45, turningHues: [85, 105], ripensUnseen: true },
  onion: { hues: [-30, 100], leastSaturation: 0 },
  // Oranges from the tropics stay green when ripe.
  orange: { hues: [48, 135], leastSaturation: 0.65, turningHues: [82, 105], ripensUnseen: true },
  papaya: { hues: [50, 135], leastSaturation: 0.5, turningHues: [85, 110] },
  // Greening lies beyond the upper bound.
  potato: { hues: [5, 97], leastSaturation: 0.15 },
  tomato: { hues: [20, 130], leastSaturation: 0.35, turningHues: [54, 100] },
};
