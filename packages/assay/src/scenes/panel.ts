import type { Rgb } from './colour.ts';
import { add, cross, magnitude, times, unit, type Vec3 } from './maths.ts';
import { gridMesh, vertexOf } from './mesh.ts';
import { noise } from './noise.ts';
import type { Finish, Surface } from './surface.ts';

export interface PanelPlan {
  corner: Vec3;
  /** Its two sides, the second a quarter turn anticlockwise from the first as seen from the front. Grain runs along it. */
  across: Vec3;
  along: Vec3;
  colour: Rgb;
  finish: Finish;
  /** The distance between the vertices, at which shadows are worked out. */
  stepMm: number;
  /** The width of the rounded, darker edge of a plank. */
  bevelMm?: number;
}

const GRAIN_TILE_MM = [130, 620] as const;
const WEAR_MM = 70;

/** A flat rectangle: a plank, a sheet or the side of a box. */
export function panel({ corner, across, along, colour, finish, stepMm, bevelMm = 0 }: PanelPlan): Surface {
  const [widthMm, heightMm] = [magnitude(across), magnitude(along)];
  const columns = Math.ceil(widthMm / stepMm) + 3;
  const rows = Math.ceil(heightMm / stepMm) + 1;
  const sunken = times(unit(cross(across, along)), -bevelMm);
  const edge = bevelMm / widthMm;
  const mesh = gridMesh({ columns, rows, wraps: false }, (v) => {
    const start = add(corner, times(along, v));
    return (u) => {
      if (bevelMm === 0) return add(start, times(across, u));
      if (u === 0 || u === 1) return add(add(start, sunken), times(across, u));
      return add(start, times(across, edge + ((1 - 2 * edge) * (u * (columns - 1) - 1)) / (columns - 3)));
    };
  });
  const flat = unit(cross(across, along));
  for (let vertex = 0; vertex < columns * rows; vertex++) {
    if ((vertex + 1) % columns > 1) mesh.normals.set(flat, vertex * 3);
  }
  return {
    mesh,
    finish: {
      ...finish,
      grainRepeats: [
        (finish.grainRepeats[0] * widthMm) / GRAIN_TILE_MM[0],
        (finish.grainRepeats[1] * heightMm) / GRAIN_TILE_MM[1],
      ],
    },
    pieceId: 0,
    isSkin: false,
    mapping: { widthMm, heightMm },
    paintAt: (vertex) => {
      const [x, y, z] = times(vertexOf(mesh.positions, vertex), 1 / WEAR_MM);
      const wear = noise(x, y, z);
      const isEdge = bevelMm > 0 && (vertex + 1) % columns < 2;
      return {
        colour: times(colour, isEdge ? 0.3 : 1 + 0.6 * finish.mottle * wear),
        cover: isEdge ? -2 : 0.25 + 0.25 * wear,
      };
    },
  };
}
