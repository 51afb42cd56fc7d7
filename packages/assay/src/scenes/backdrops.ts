import { type Camera, pointAtHeight } from './camera.ts';
import { type Rgb, rgb } from './colour.ts';
import { times } from './maths.ts';
import { panel } from './panel.ts';
import type { Random } from './random.ts';
import { type Finish, PLAIN_FINISH, type Surface } from './surface.ts';

export interface Material {
  colour: Rgb;
  finish: Finish;
}

export interface Backdrop extends Material {
  plankMm?: number;
}

export function wood(colour: string, darkGrain: string): Material {
  const texture = { relief: 'rough', reliefMm: 150, bump: 0.06, mottle: 0.08, grain: 0.14, coverGrain: 0.5 } as const;
  return { colour: rgb(colour), finish: { ...PLAIN_FINISH, ...texture, coverColour: rgb(darkGrain), shine: 0.03 } };
}

export function matt(colour: string, changes: Partial<Finish>): Material {
  return { colour: rgb(colour), finish: { ...PLAIN_FINISH, coverColour: rgb(colour), shine: 0.015, ...changes } };
}

export const BACKDROPS: readonly Backdrop[] = [
  matt('#e4e1da', { relief: 'woven', reliefMm: 75, bump: 0.1, mottle: 0.05 }),
  { ...wood('#cfb088', '#ad8558'), plankMm: 135 },
  matt('#3d5f86', { relief: 'woven', reliefMm: 85, bump: 0.14, mottle: 0.16 }),
  matt('#a9a8a4', {
    relief: 'rough',
    reliefMm: 210,
    bump: 0.08,
    mottle: 0.12,
    specks: 0.35,
    speckColour: rgb('#66645f'),
  }),
  { ...wood('#6e4c33', '#4a3020'), plankMm: 160 },
  matt('#b9966a', {
    relief: 'rough',
    reliefMm: 120,
    bump: 0.05,
    mottle: 0.06,
    specks: 0.2,
    speckColour: rgb('#6e5436'),
  }),
  matt('#3a3c40', { relief: 'rough', reliefMm: 240, bump: 0.1, mottle: 0.2, shine: 0.025 }),
  matt('#b7c9c6', { relief: 'woven', reliefMm: 75, bump: 0.1, mottle: 0.07 }),
];

/** Shadows on the table are worked out about this many times across the picture. */
const STEPS_ACROSS = 150;

/** The table, as far as the camera sees it. */
export function tableTop({ colour, finish, plankMm }: Backdrop, camera: Camera, random: Random): Surface[] {
  const corners = [0, camera.width].flatMap((x) => [0, camera.height].map((y) => pointAtHeight(camera, x, y, 0)));
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  const marginMm = 4;
  const [left, right] = [Math.min(...xs) - marginMm, Math.max(...xs) + marginMm];
  const [near, far] = [Math.min(...ys) - marginMm, Math.max(...ys) + marginMm];
  const stepMm = (right - left) / STEPS_ACROSS;
  if (!plankMm) {
    return [
      panel({
        corner: [left, near, 0],
        across: [right - left, 0, 0],
        along: [0, far - near, 0],
        colour,
        finish,
        stepMm,
      }),
    ];
  }
  const planks: Surface[] = [];
  for (let y = far + random.between(0, plankMm); y > near; y -= plankMm) {
    const tint = times(colour, random.between(0.88, 1.1));
    planks.push(
      panel({
        corner: [left, y, 0],
        across: [0, -plankMm, 0],
        along: [right - left, 0, 0],
        colour: tint,
        finish,
        stepMm,
        bevelMm: 1.4,
      }),
    );
  }
  return planks;
}
