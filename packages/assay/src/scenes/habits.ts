import type { CommodityId } from '../types.ts';
import type { SceneDefectType } from './defects.ts';

/** How a commodity behaves on a table. */
export interface Habit {
  /** In its own measure, a diameter or a length. */
  typicalSizeMm: number;
  /** A typical piece's width and length as it lies, as multiples of its size. */
  footprint: readonly [width: number, length: number];
  /** Standing on its blossom end, lying on its side, or however it fell. */
  rests: 'upright' | 'side' | 'anyhow';
  /** Vertices around a body, as a multiple of the number that a smooth ball needs. */
  intricacy: number;
  defectTypes: readonly SceneDefectType[];
}

export const HABITS: Record<CommodityId, Habit> = {
  apple: {
    typicalSizeMm: 74,
    footprint: [1, 1],
    rests: 'upright',
    intricacy: 1,
    defectTypes: ['bruise', 'spot', 'scar', 'rot'],
  },
  avocado: {
    typicalSizeMm: 78,
    footprint: [1, 1.35],
    rests: 'side',
    intricacy: 1,
    defectTypes: ['scar', 'spot', 'rot'],
  },
  banana: {
    typicalSizeMm: 200,
    footprint: [0.2, 0.95],
    rests: 'side',
    intricacy: 2.4,
    defectTypes: ['bruise', 'spot', 'scar'],
  },
  bell_pepper: {
    typicalSizeMm: 110,
    footprint: [0.72, 1.05],
    rests: 'side',
    intricacy: 1.25,
    defectTypes: ['rot', 'scar', 'spot'],
  },
  black_pepper: { typicalSizeMm: 5, footprint: [1, 1], rests: 'anyhow', intricacy: 1, defectTypes: ['mould'] },
  chilli: {
    typicalSizeMm: 95,
    footprint: [0.19, 1.1],
    rests: 'side',
    intricacy: 1.6,
    defectTypes: ['rot', 'spot', 'scar'],
  },
  garlic: {
    typicalSizeMm: 54,
    footprint: [1, 1],
    rests: 'upright',
    intricacy: 1.6,
    defectTypes: ['mould', 'rot', 'spot'],
  },
  ginger: { typicalSizeMm: 120, footprint: [0.5, 1], rests: 'side', intricacy: 0.55, defectTypes: ['mould', 'rot'] },
  lemon: {
    typicalSizeMm: 62,
    footprint: [1, 1.3],
    rests: 'side',
    intricacy: 1,
    defectTypes: ['scar', 'spot', 'mould', 'rot'],
  },
  lime: { typicalSizeMm: 54, footprint: [1, 1.1], rests: 'side', intricacy: 1, defectTypes: ['scar', 'spot', 'rot'] },
  mango: {
    typicalSizeMm: 90,
    footprint: [1, 1.3],
    rests: 'side',
    intricacy: 0.9,
    defectTypes: ['spot', 'rot', 'scar', 'bruise'],
  },
  onion: {
    typicalSizeMm: 68,
    footprint: [1, 1.05],
    rests: 'upright',
    intricacy: 1.1,
    defectTypes: ['rot', 'mould', 'spot'],
  },
  orange: {
    typicalSizeMm: 74,
    footprint: [1, 1],
    rests: 'anyhow',
    intricacy: 1,
    defectTypes: ['scar', 'spot', 'mould', 'rot'],
  },
  papaya: {
    typicalSizeMm: 92,
    footprint: [0.95, 1.6],
    rests: 'side',
    intricacy: 1,
    defectTypes: ['spot', 'rot', 'mould', 'scar'],
  },
  potato: {
    typicalSizeMm: 60,
    footprint: [1, 1.4],
    rests: 'side',
    intricacy: 1.2,
    defectTypes: ['rot', 'scar', 'spot'],
  },
  tomato: {
    typicalSizeMm: 70,
    footprint: [1, 1],
    rests: 'upright',
    intricacy: 1.1,
    defectTypes: ['rot', 'spot', 'scar', 'mould'],
  },
};
