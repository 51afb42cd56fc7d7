import { mix } from './maths.ts';
import { Random } from './random.ts';

const LATTICE = 32;
const WRAP = LATTICE - 1;
const random = new Random(1);
const VALUES = Float32Array.from({ length: LATTICE ** 3 }, () => random.within(1));

/** Smooth value noise between -1 and 1, with features about one unit wide. */
export function noise(x: number, y: number, z: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const cellZ = Math.floor(z);
  const u = ease(x - cellX);
  const v = ease(y - cellY);
  const x0 = cellX & WRAP;
  const x1 = (cellX + 1) & WRAP;
  const y0 = (cellY & WRAP) * LATTICE;
  const y1 = ((cellY + 1) & WRAP) * LATTICE;
  const z0 = (cellZ & WRAP) * LATTICE * LATTICE;
  const z1 = ((cellZ + 1) & WRAP) * LATTICE * LATTICE;
  const near = mix(
    mix(VALUES[z0 + y0 + x0]!, VALUES[z0 + y0 + x1]!, u),
    mix(VALUES[z0 + y1 + x0]!, VALUES[z0 + y1 + x1]!, u),
    v,
  );
  const far = mix(
    mix(VALUES[z1 + y0 + x0]!, VALUES[z1 + y0 + x1]!, u),
    mix(VALUES[z1 + y1 + x0]!, VALUES[z1 + y1 + x1]!, u),
    v,
  );
  return mix(near, far, ease(z - cellZ));
}

/** Adds one octave of noise to a square tile that repeats without a seam. */
export function addTiledNoise(
  tile: Float32Array,
  cellsX: number,
  cellsY: number,
  strength: number,
  random: Random,
): void {
  const size = Math.sqrt(tile.length);
  const values = new Float32Array(cellsX * cellsY).map(() => random.within(strength));
  const line = new Float32Array(cellsX + 1);
  for (let y = 0; y < size; y++) {
    const row = Math.floor((y * cellsY) / size);
    const v = ease((y * cellsY) / size - row);
    for (let cell = 0; cell <= cellsX; cell++) {
      const column = cell % cellsX;
      line[cell] = mix(values[row * cellsX + column]!, values[((row + 1) % cellsY) * cellsX + column]!, v);
    }
    for (let x = 0; x < size; x++) {
      const column = Math.floor((x * cellsX) / size);
      tile[y * size + x]! += mix(line[column]!, line[column + 1]!, ease((x * cellsX) / size - column));
    }
  }
}

function ease(share: number): number {
  return share * share * (3 - 2 * share);
}
