import type { CommodityId, Ripeness } from '../types.ts';
import { rgb } from './colour.ts';
import { type Finish, PLAIN_FINISH } from './surface.ts';

/** The look of one variety at one stage of ripeness. */
export interface Skin {
  /** The ground colour wanders along these, within a piece and between pieces. */
  colours: readonly string[];
  /** The share of the cover colour: its mean, and how far it swings to the sunny side, in patches and by piece. */
  cover?: { mean: number; sunny: number; patchy: number; byPiece: number };
  /** Colours that take over towards the ends. `reach` is a share of the outline from end to end. */
  ends?: readonly { at: 'blossom' | 'stem'; colour: string; reach: number }[];
  grooveColour?: string;
  finish: Finish;
}

/** An unknown variety falls back to the commodity's usual one. */
export function skinOf(commodity: CommodityId, ripeness: Ripeness | undefined, variety: string | undefined): Skin {
  return SKINS[commodity](ripeness ?? (commodity === 'lime' ? 'green' : 'ripe'), variety);
}

function finish(changes: Partial<Finish>): Finish {
  return { ...PLAIN_FINISH, ...changes };
}

function citrus(colours: readonly string[], patchColour: string, patchMean: number, reliefMm: number): Skin {
  return {
    colours,
    cover: { mean: patchMean, sunny: 0.3, patchy: 0.35, byPiece: 0.2 },
    finish: finish({
      relief: 'pores',
      reliefMm,
      bump: 0.15,
      mottle: 0.04,
      coverColour: rgb(patchColour),
      coverMottle: 0.18,
      gloss: 0.6,
      shine: 0.3,
    }),
  };
}

const CAPSICUM = {
  red: ['#b3120f', '#c81c12', '#d22a14'],
  yellow: ['#f0a80a', '#f7bc10', '#f8c81e'],
  green: ['#245412', '#2f6a16', '#43801c'],
};

function capsicum(ripeness: Ripeness, variety: string | undefined, reliefMm: number): Skin {
  const ripeColours = variety === 'yellow' || variety === 'green' ? CAPSICUM[variety] : CAPSICUM.red;
  return {
    colours: ripeness === 'green' ? CAPSICUM.green : ripeColours,
    cover: { mean: ripeness === 'turning' ? 0.5 : -2, sunny: 0.6, patchy: 0.4, byPiece: 0.25 },
    finish: finish({
      reliefMm,
      bump: 0.05,
      mottle: 0.04,
      coverColour: rgb('#3f6616'),
      coverGrain: 0.08,
      gloss: 0.95,
      shine: 0.8,
    }),
  };
}

const SKINS: Record<CommodityId, (ripeness: Ripeness, variety: string | undefined) => Skin> = {
  apple: (ripeness, variety) => {
    const isGreen = variety === 'granny_smith';
    const isFuji = variety === 'fuji';
    const blush = { green: 0, turning: 0.45, ripe: isFuji ? 0.78 : 0.88 }[ripeness];
    return {
      colours:
        isGreen || ripeness === 'green'
          ? ['#7fae2a', '#98bf36', '#b2cb4c']
          : isFuji
            ? ['#c4bd58', '#dcc06a']
            : ['#e6b845', '#eea845'],
      cover: { mean: isGreen ? -2 : blush, sunny: 0.34, patchy: 0.16, byPiece: 0.13 },
      ends: [
        { at: 'stem', colour: '#a8a03c', reach: 0.22 },
        { at: 'stem', colour: '#5c5020', reach: 0.1 },
        { at: 'blossom', colour: '#33280f', reach: 0.09 },
      ],
      finish: finish({
        bump: 0.06,
        grain: 0.07,
        grainRepeats: [2, 1],
        specks: 0.4,
        speckColour: rgb('#ecd9a0'),
        coverColour: rgb(isFuji ? '#b02c30' : '#bd1c20'),
        coverMottle: 0.12,
        coverGrain: 0.24,
        gloss: 0.72,
        shine: 0.36,
      }),
    };
  },
  avocado: (ripeness, variety) => ({
    colours: variety === 'hass' ? ['#33501a', '#466620'] : ['#356318', '#487c20', '#5f9028'],
    cover: {
      mean: variety === 'hass' ? { green: -1, turning: 0.4, ripe: 0.95 }[ripeness] : -2,
      sunny: 0.2,
      patchy: 0.3,
      byPiece: 0.25,
    },
    finish: finish({
      relief: 'pebbled',
      reliefMm: 110,
      bump: variety === 'hass' ? 0.24 : 0.1,
      mottle: 0.2,
      specks: 0.5,
      speckColour: rgb('#b4bb5c'),
      coverColour: rgb('#33262a'),
      coverMottle: 0.2,
      gloss: 0.68,
      shine: 0.28,
    }),
  }),
  banana: (ripeness) => ({
    colours: {
      green: ['#6f9e2a', '#88b033'],
      turning: ['#b4bf38', '#dccb3c'],
      ripe: ['#efc22c', '#f6d23e', '#f5d850'],
    }[ripeness],
    ends: [
      { at: 'stem', colour: ripeness === 'green' ? '#618a26' : '#9aa52e', reach: 0.36 },
      { at: 'stem', colour: '#3a2a14', reach: 0.11 },
      { at: 'blossom', colour: ripeness === 'green' ? '#618a26' : '#b5b232', reach: 0.22 },
      { at: 'blossom', colour: '#2a1e12', reach: 0.15 },
    ],
    grooveColour: ripeness === 'green' ? '#62882a' : '#d0a628',
    finish: finish({
      reliefMm: 130,
      bump: 0.04,
      grain: 0.045,
      specks: ripeness === 'ripe' ? 0.22 : 0.06,
      speckColour: rgb('#7a4c18'),
      gloss: 0.35,
      shine: 0.1,
    }),
  }),
  bell_pepper: (ripeness, variety) => capsicum(ripeness, variety, 140),
  black_pepper: () => ({
    colours: ['#211b19', '#2e2420', '#43322a', '#5a4030'],
    finish: finish({ relief: 'wrinkled', reliefMm: 17, bump: 0.55, mottle: 0.5, gloss: 0.45, shine: 0.085 }),
  }),
  chilli: (ripeness, variety) => capsicum(ripeness, variety, 60),
  garlic: (_, variety) => ({
    colours: ['#e6dac2', '#f0e9da', '#f4f0e8'],
    cover: { mean: variety === 'white' ? -1 : 0.02, sunny: 0.14, patchy: 0.25, byPiece: 0.16 },
    ends: [
      { at: 'stem', colour: '#cbb48c', reach: 0.26 },
      { at: 'blossom', colour: '#8f7450', reach: 0.15 },
    ],
    grooveColour: '#b8a494',
    finish: finish({
      bump: 0.1,
      grain: 0.11,
      grainRepeats: [2, 0.5],
      coverColour: rgb('#9c6488'),
      coverGrain: 0.4,
      gloss: 0.4,
      shine: 0.12,
    }),
  }),
  ginger: () => ({
    colours: ['#bd945c', '#d0ab72', '#dcbd88'],
    cover: { mean: -0.02, sunny: 0, patchy: 0.2, byPiece: 0.05 },
    ends: [{ at: 'stem', colour: '#e2c98e', reach: 0.2 }],
    finish: finish({
      relief: 'rough',
      reliefMm: 70,
      bump: 0.2,
      mottle: 0.1,
      grain: 0.08,
      grainRepeats: [0.25, 0.42],
      ringed: true,
      coverColour: rgb('#8c663a'),
      coverGrain: 0.7,
      coverMottle: 0.14,
      gloss: 0.35,
      shine: 0.1,
    }),
  }),
  lemon: (ripeness) =>
    citrus(['#f2c012', '#f8d01c', '#f9da34'], '#88a824', { green: 1, turning: 0.35, ripe: -0.5 }[ripeness], 85),
  lime: (ripeness) =>
    citrus(['#3a7414', '#4e8c18', '#68a01e'], '#abbb30', { green: 0, turning: 0.35, ripe: 0.12 }[ripeness], 70),
  mango: (ripeness) => ({
    colours: {
      green: ['#4f8228', '#739c34'],
      turning: ['#6f9830', '#a8ad34', '#dbb535'],
      ripe: ['#b4ae32', '#eeb526', '#f29a20'],
    }[ripeness],
    cover: { mean: { green: 0.02, turning: 0.36, ripe: 0.58 }[ripeness], sunny: 0.6, patchy: 0.14, byPiece: 0.18 },
    finish: finish({
      reliefMm: 75,
      bump: 0.04,
      specks: 0.4,
      speckColour: rgb('#e8d078'),
      coverColour: rgb(ripeness === 'ripe' ? '#c4262a' : '#9c2c3c'),
      coverMottle: 0.09,
      gloss: 0.55,
      shine: 0.2,
    }),
  }),
  onion: (_, variety) => {
    const isRed = variety === 'red';
    return {
      colours: isRed ? ['#64183a', '#7e2246', '#963458'] : ['#c27a30', '#d6963f', '#e2b062'],
      cover: { mean: 0.25, sunny: 0.2, patchy: 0.4, byPiece: 0.22 },
      ends: [
        { at: 'stem', colour: isRed ? '#5a2a30' : '#94602e', reach: 0.32 },
        { at: 'blossom', colour: '#7d6240', reach: 0.14 },
      ],
      finish: finish({
        bump: 0.12,
        grain: 0.17,
        grainRepeats: [2, 0.35],
        coverColour: rgb(isRed ? '#48122c' : '#ad5c22'),
        coverGrain: 0.25,
        coverMottle: 0.08,
        gloss: 0.6,
        shine: 0.3,
      }),
    };
  },
  orange: (ripeness) =>
    citrus(
      ripeness === 'ripe' ? ['#ee7a08', '#f68c0c', '#f99c16'] : ['#e0a018', '#e2b420'],
      '#5f8c1e',
      { green: 1, turning: 0.4, ripe: -1 }[ripeness],
      100,
    ),
  papaya: (ripeness) => ({
    colours: ['#f0961c', '#f4ae24', '#ecc032'],
    cover: { mean: { green: 1.1, turning: 0.55, ripe: 0.14 }[ripeness], sunny: 0.22, patchy: 0.28, byPiece: 0.14 },
    ends: [
      { at: 'stem', colour: '#8a9c2c', reach: 0.26 },
      { at: 'blossom', colour: '#5c5424', reach: 0.06 },
    ],
    finish: finish({
      reliefMm: 100,
      bump: 0.06,
      specks: 0.14,
      speckColour: rgb('#8c8a2c'),
      coverColour: rgb('#5f8c24'),
      coverMottle: 0.2,
      coverGrain: 0.14,
      gloss: 0.55,
      shine: 0.2,
    }),
  }),
  potato: (_, variety) => ({
    colours: variety === 'red' ? ['#ac5c54', '#c07464'] : ['#c8a05c', '#d8b670', '#e0c484'],
    cover: { mean: 0.14, sunny: 0.08, patchy: 0.22, byPiece: 0.1 },
    finish: finish({
      relief: 'rough',
      reliefMm: 110,
      bump: 0.11,
      mottle: 0.07,
      specks: 0.6,
      speckColour: rgb('#80582e'),
      coverColour: rgb('#ad8550'),
      coverMottle: 0.28,
      gloss: 0.3,
      shine: 0.07,
    }),
  }),
  tomato: (ripeness) => ({
    colours: {
      green: ['#7ca53a', '#9cba54', '#b4c672'],
      turning: ['#e6581c', '#e9822c', '#dba23c'],
      ripe: ['#c81c10', '#d82a12', '#e23c16'],
    }[ripeness],
    cover: { mean: ripeness === 'turning' ? 0.15 : -2, sunny: 0.35, patchy: 0.2, byPiece: 0.3 },
    ends: [{ at: 'stem', colour: { green: '#5a8a2a', turning: '#a8a538', ripe: '#d9581a' }[ripeness], reach: 0.3 }],
    finish: finish({
      reliefMm: 90,
      bump: 0.03,
      mottle: 0.035,
      specks: 0.05,
      speckColour: rgb('#f0b060'),
      coverColour: rgb('#a9b048'),
      gloss: 0.92,
      shine: 0.7,
    }),
  }),
};
