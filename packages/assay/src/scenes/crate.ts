import { type Material, matt, wood } from './backdrops.ts';
import type { Walls } from './lighting.ts';
import { add, times, type Vec3 } from './maths.ts';
import { panel } from './panel.ts';
import type { Random } from './random.ts';
import type { Surface } from './surface.ts';

export const CRATE_KINDS = ['wood', 'cardboard', 'plastic'] as const;
export type CrateKind = (typeof CRATE_KINDS)[number];

interface Build {
  materials: readonly Material[];
  rimMm: number;
  slatMm: number;
  gapMm: number;
}

const PLASTIC = { bump: 0.03, mottle: 0.06, gloss: 0.5, shine: 0.09 };
const BUILDS: Record<CrateKind, Build> = {
  wood: { materials: [wood('#dcbf92', '#b88f5c'), wood('#c49c6a', '#96693c')], rimMm: 15, slatMm: 62, gapMm: 7 },
  cardboard: {
    materials: [matt('#bf9a6a', { relief: 'rough', mottle: 0.06, grain: 0.04 })],
    rimMm: 20,
    slatMm: 400,
    gapMm: 0,
  },
  plastic: {
    materials: ['#2a2c30', '#1f4f8c', '#24603c'].map((colour) => matt(colour, PLASTIC)),
    rimMm: 19,
    slatMm: 17,
    gapMm: 9,
  },
};

const STEP_MM = 7;

export function crate(kind: CrateKind, walls: Walls, random: Random): Surface[] {
  const { materials, rimMm, slatMm, gapMm } = BUILDS[kind];
  const { colour, finish } = random.pick(materials);
  const { halfWidthMm, halfDepthMm, heightMm } = walls;
  const board = (corner: Vec3, across: Vec3, along: Vec3): Surface => {
    const tint = times(colour, kind === 'wood' ? random.between(0.86, 1.08) : 1);
    return panel({ corner, across, along, colour: tint, finish, stepMm: STEP_MM, bevelMm: 1.5 });
  };

  const surfaces = [board([-halfWidthMm, -halfDepthMm, 2], [2 * halfWidthMm, 0, 0], [0, 2 * halfDepthMm, 0])];
  for (const [x, y] of [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ] as const) {
    const outward: Vec3 = [x, y, 0];
    const halfLengthMm = x === 0 ? halfWidthMm + rimMm : halfDepthMm;
    const along: Vec3 = [-2 * y * halfLengthMm, 2 * x * halfLengthMm, 0];
    const foot = add([x * halfWidthMm, y * halfDepthMm, 0], times(along, -0.5));
    surfaces.push(board(add(foot, [0, 0, heightMm]), times(outward, rimMm), along));
    for (let top = heightMm - 1; top > gapMm + 4; top -= slatMm + gapMm) {
      const tallMm = Math.min(slatMm, top);
      surfaces.push(board(add(foot, [0, 0, top - tallMm]), [0, 0, tallMm], along));
      surfaces.push(board(add(add(foot, times(outward, rimMm)), [0, 0, top]), [0, 0, -tallMm], along));
    }
  }
  return surfaces;
}
