import { type Rgb, ramp, rgb } from './colour.ts';
import { blend, dot, mix, smoothstep, times, unit, type Vec3 } from './maths.ts';
import { type Mesh, type Pose, posed, vertexOf } from './mesh.ts';
import { noise } from './noise.ts';
import type { Random } from './random.ts';
import type { Shape } from './shapes.ts';
import type { Skin } from './skins.ts';
import { type Finish, type Paint, PLAIN_FINISH, type Surface } from './surface.ts';

export interface Piece {
  id: number;
  shape: Shape;
  pose: Pose;
}

const NO_COVER = { mean: -2, sunny: 0, patchy: 0, byPiece: 0 };
const TRIMMING_FINISH: Finish = {
  ...PLAIN_FINISH,
  relief: 'rough',
  reliefMm: 50,
  mottle: 0.2,
  grain: 0.2,
  grainRepeats: [0.2, 0.2],
  gloss: 0.4,
  shine: 0.08,
};

/** Returns a function that dresses one piece after another in this skin, each a little differently. */
export function dresser(skin: Skin, random: Random): (piece: Piece) => Surface[] {
  const colours = skin.colours.map(rgb);
  const ends = (skin.ends ?? []).map((end) => ({ ...end, colour: rgb(end.colour) }));
  const grooveColour = skin.grooveColour === undefined ? undefined : rgb(skin.grooveColour);
  const { mean, sunny, patchy, byPiece } = skin.cover ?? NO_COVER;

  return ({ id, shape, pose }) => {
    const shade = 0.5 + 0.24 * random.normal();
    const brightness = 1 + 0.04 * random.normal();
    const cover = mean + byPiece * random.normal();
    const sunward = unit([random.normal(), random.normal(), 0.4 + 0.7 * random.normal()]);
    const seed: Vec3 = [random.between(0, 32), random.between(0, 32), random.between(0, 32)];

    const paintSkin = ({ mesh, grooveAt }: Shape['skins'][number], vertex: number): Paint => {
      const [x, y, z] = vertexOf(mesh.positions, vertex);
      const broad = noise(1.1 * x + seed[0], 1.1 * y + seed[1], 1.1 * z + seed[2]);
      const fine = noise(3.1 * x + seed[1], 3.1 * y + seed[2], 2.3 * z + seed[0]);
      const v = alongMesh(mesh, vertex);
      let colour = ramp(colours, shade + 0.3 * broad + 0.1 * fine);
      let covered = cover + sunny * dot(vertexOf(mesh.normals, vertex), sunward) + patchy * (0.55 * fine - broad);
      if (grooveColour) {
        colour = blend(colour, grooveColour, grooveAt((vertex % mesh.columns) / (mesh.columns - 1), v) ** 3);
      }
      for (const end of ends) {
        const share = smoothstep(end.reach, 0.4 * end.reach, (end.at === 'stem' ? 1 - v : v) * (1 + 0.2 * fine));
        colour = blend(colour, end.colour, share);
        covered = mix(covered, Math.min(covered, -0.2), share);
      }
      return { colour: times(colour, brightness), cover: covered };
    };
    const paintTrimming = (mesh: Mesh, stops: readonly Rgb[], vertex: number): Paint => {
      return { colour: times(ramp(stops, alongMesh(mesh, vertex)), brightness), cover: 0 };
    };

    const common = { pieceId: id, mapping: { radiusMm: pose.scale } };
    return [
      ...shape.skins.map((part) => ({
        ...common,
        mesh: posed(part.mesh, pose),
        finish: skin.finish,
        isSkin: true,
        paintAt: (vertex: number) => paintSkin(part, vertex),
      })),
      ...shape.trimmings.map(({ mesh, colours: stops }) => ({
        ...common,
        mesh: posed(mesh, pose),
        finish: TRIMMING_FINISH,
        isSkin: false,
        paintAt: (vertex: number) => paintTrimming(mesh, stops, vertex),
      })),
    ];
  };
}

/** The colour of a heap of these pieces from afar, which tints the light between them. */
export function overallColour({ colours, cover = NO_COVER, finish }: Skin): Rgb {
  return blend(ramp(colours.map(rgb), 0.5), finish.coverColour, smoothstep(0, 1, cover.mean));
}

function alongMesh({ columns, rows }: Mesh, vertex: number): number {
  return Math.floor(vertex / columns) / (rows - 1);
}
