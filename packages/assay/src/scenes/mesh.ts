import { add, cross, type Rotation, subtract, TURN, times, unit, type Vec3 } from './maths.ts';

/** A grid of vertices, row by row. Seen from outside, columns run to the right and rows upwards. */
export interface Mesh {
  columns: number;
  rows: number;
  /** True when the last column repeats the first, closing the grid into a body. */
  wraps: boolean;
  positions: Float32Array;
  normals: Float32Array;
}

export interface Pose {
  rotation: Rotation;
  scale: number;
  position: Vec3;
}

/** Samples a surface: `rowAt(v)(u)` is its point at `u` across and `v` up, both from 0 to 1. */
export function gridMesh(
  { columns, rows, wraps }: Pick<Mesh, 'columns' | 'rows' | 'wraps'>,
  rowAt: (v: number) => (u: number) => Vec3,
): Mesh {
  const positions = new Float32Array(columns * rows * 3);
  for (let row = 0, offset = 0; row < rows; row++) {
    const pointAt = rowAt(row / (rows - 1));
    for (let column = 0; column < columns; column++, offset += 3) {
      const point = pointAt(wraps && column === columns - 1 ? 0 : column / (columns - 1));
      positions[offset] = point[0];
      positions[offset + 1] = point[1];
      positions[offset + 2] = point[2];
    }
  }
  return { columns, rows, wraps, positions, normals: normalsOf(positions, columns, rows, wraps) };
}

export interface Tube {
  path: (share: number) => Vec3;
  radius: (share: number, angle: number) => number;
  /** A direction that the path never takes. The section is squashed along it by `thickness`. */
  side: Vec3;
  thickness?: number;
}

/** A stem, leaf or finger: a section swept along a path and closed at both ends. */
export function tubeMesh({ path, radius, side, thickness = 1 }: Tube, columns: number, rows: number): Mesh {
  return gridMesh({ columns, rows: rows + 2, wraps: true }, (v) => {
    const step = Math.round(v * (rows + 1));
    const share = Math.min(Math.max(step - 1, 0), rows - 1) / (rows - 1);
    const centre = path(share);
    if (step === 0 || step > rows) return () => centre;
    const along = subtract(path(Math.min(1, share + 0.01)), path(Math.max(0, share - 0.01)));
    const across = unit(cross(side, along));
    const up = times(unit(cross(along, across)), thickness);
    return (u) => {
      const reach = radius(share, u * TURN);
      return add(centre, add(times(across, reach * Math.cos(u * TURN)), times(up, reach * Math.sin(u * TURN))));
    };
  });
}

export function vertexOf(vectors: Float32Array, vertex: number): Vec3 {
  return [vectors[vertex * 3]!, vectors[vertex * 3 + 1]!, vectors[vertex * 3 + 2]!];
}

export function posed(mesh: Mesh, pose: Pose): Mesh {
  return {
    ...mesh,
    positions: transformed(mesh.positions, pose),
    normals: transformed(mesh.normals, { rotation: pose.rotation, scale: 1, position: [0, 0, 0] }),
  };
}

/** The least and the greatest distance of a mesh's vertices along a direction. */
export function extentAlong({ positions }: Mesh, [x, y, z]: Vec3): [low: number, high: number] {
  let low = Number.POSITIVE_INFINITY;
  let high = Number.NEGATIVE_INFINITY;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const distance = positions[offset]! * x + positions[offset + 1]! * y + positions[offset + 2]! * z;
    if (distance < low) low = distance;
    if (distance > high) high = distance;
  }
  return [low, high];
}

function transformed(vectors: Float32Array, { rotation, scale, position }: Pose): Float32Array {
  const result = new Float32Array(vectors.length);
  for (let axis = 0; axis < 3; axis++) {
    const fromX = rotation[0][axis]! * scale;
    const fromY = rotation[1][axis]! * scale;
    const fromZ = rotation[2][axis]! * scale;
    const shift = position[axis]!;
    for (let offset = 0; offset < vectors.length; offset += 3) {
      result[offset + axis] =
        vectors[offset]! * fromX + vectors[offset + 1]! * fromY + vectors[offset + 2]! * fromZ + shift;
    }
  }
  return result;
}

function normalsOf(positions: Float32Array, columns: number, rows: number, wraps: boolean): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let row = 0; row < rows; row++) {
    // A body's first and last rows are single points, which borrow the direction of the next ring.
    const ring = (wraps ? Math.min(Math.max(row, 1), rows - 2) : row) * columns;
    const below = Math.max(row - 1, 0) * columns;
    const above = Math.min(row + 1, rows - 1) * columns;
    for (let column = 0; column < columns; column++) {
      const left = column > 0 ? column - 1 : wraps ? columns - 2 : 0;
      const right = column < columns - 1 ? column + 1 : wraps ? 1 : column;
      const across = subtract(vertexOf(positions, ring + right), vertexOf(positions, ring + left));
      const up = subtract(vertexOf(positions, above + column), vertexOf(positions, below + column));
      const normal = unit(cross(across, up));
      const offset = (row * columns + column) * 3;
      normals[offset] = normal[0];
      normals[offset + 1] = normal[1];
      normals[offset + 2] = normal[2];
    }
  }
  return normals;
}
