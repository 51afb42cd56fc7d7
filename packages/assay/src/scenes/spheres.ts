/** Pieces are stacked, and cast their shade, as chains of spheres. */
export interface Sphere {
  x: number;
  y: number;
  z: number;
  radius: number;
  /** Below 1 for the overlapping spheres of a chain, whose shade would otherwise count several times. */
  density: number;
  pieceId: number;
}

const NONE: readonly Sphere[] = [];

/** Finds the spheres near a point of the table. */
export class SphereGrid {
  private readonly cells = new Map<number, Sphere[]>();
  private readonly cellMm: number;

  constructor(cellMm: number) {
    this.cellMm = cellMm;
  }

  /** Lists the sphere in every cell that has a point within `reachMm` of it. */
  add(sphere: Sphere, reachMm: number): void {
    const { cellMm } = this;
    for (let row = Math.round((sphere.y - reachMm) / cellMm); row <= Math.round((sphere.y + reachMm) / cellMm); row++) {
      const gapY = Math.max(0, Math.abs(row * cellMm - sphere.y) - cellMm / 2);
      const halfSpan = Math.sqrt(Math.max(0, reachMm ** 2 - gapY ** 2));
      const last = Math.round((sphere.x + halfSpan) / cellMm);
      for (let column = Math.round((sphere.x - halfSpan) / cellMm); column <= last; column++) {
        const cell = this.cells.get(cellKey(column, row));
        if (cell) cell.push(sphere);
        else this.cells.set(cellKey(column, row), [sphere]);
      }
    }
  }

  near(x: number, y: number): readonly Sphere[] {
    return this.cells.get(cellKey(Math.round(x / this.cellMm), Math.round(y / this.cellMm))) ?? NONE;
  }
}

function cellKey(column: number, row: number): number {
  return (row * 8192 + column) | 0;
}
