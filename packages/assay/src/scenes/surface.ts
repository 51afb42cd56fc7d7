import type { Rgb } from './colour.ts';
import type { Mesh } from './mesh.ts';
import type { Relief } from './textures.ts';

/** How a surface looks at the scale of single pixels. */
export interface Finish {
  relief: Relief;
  /** The side of one tile of the relief. */
  reliefMm: number;
  bump: number;
  /** How much the relief's mottling and the grain vary the brightness. */
  mottle: number;
  grain: number;
  /** Tiles of grain across and along the mesh. */
  grainRepeats: readonly [across: number, along: number];
  /** Turns the grain by a quarter, into rings. */
  ringed?: boolean;
  specks: number;
  speckColour: Rgb;
  /** A second colour that lies over the first, such as blush or soil, broken up by the mottling and the grain. */
  coverColour: Rgb;
  coverMottle: number;
  coverGrain: number;
  /** From 0, a wide sheen, to 1, a sharp image of the lamp. */
  gloss: number;
  shine: number;
}

/** A picture stretched over a mesh, in linear light, three values a texel. */
export interface Print {
  width: number;
  height: number;
  texels: Float32Array;
}

export interface Paint {
  colour: Rgb;
  /** How much of the finish's cover colour shows, from 0 to 1, or beyond to overrule the mottling and the grain. */
  cover: number;
}

export interface Surface {
  mesh: Mesh;
  finish: Finish;
  paintAt: (vertex: number) => Paint;
  /** Zero for the table, the crate and the card. */
  pieceId: number;
  isSkin: boolean;
  /** The relief is wrapped around a body of this radius, or laid flat over a panel of this size. */
  mapping: { radiusMm: number } | { widthMm: number; heightMm: number };
  print?: Print;
}

export const PLAIN_FINISH: Finish = {
  relief: 'smooth',
  reliefMm: 80,
  bump: 0.1,
  mottle: 0.05,
  grain: 0,
  grainRepeats: [1, 1],
  specks: 0,
  speckColour: [0, 0, 0],
  coverColour: [0, 0, 0],
  coverMottle: 0,
  coverGrain: 0,
  gloss: 0.2,
  shine: 0.05,
};
