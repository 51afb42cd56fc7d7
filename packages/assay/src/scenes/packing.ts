import type { Habit } from './habits.ts';
import { orientation, type Rotation, rotate, times } from './maths.ts';
import { extentAlong } from './mesh.ts';
import type { Piece } from './piece.ts';
import type { Random } from './random.ts';
import type { Shape } from './shapes.ts';
import { type Sphere, SphereGrid } from './spheres.ts';

/** The pieces to choose from. */
export interface Stock {
  shapes: readonly Shape[];
  habit: Habit;
  sizeMm: number;
}

export interface Packing {
  pieces: Piece[];
  spheres: Sphere[];
}

/** A rectangle of the table, around (x, y). */
export interface Area {
  x: number;
  y: number;
  halfWidthMm: number;
  halfDepthMm: number;
}

export interface Spread {
  count: number;
  area: Area;
  /** The least gap between pieces, as a share of their radius. */
  spacing: number;
  allows: (sphere: Sphere) => boolean;
}

export interface Pile {
  count: number;
  area: Area;
  /** The height of what the pile rests on, or null where nothing may lie. */
  floorAt: (x: number, y: number, radius: number) => number | null;
  /** Places tried for each piece. More give a tighter pile. */
  tries: number;
}

const SIZE_SPREAD = 0.045;
const TRIES_TO_SPREAD = 260;
/** Stems and bulges reach beyond a piece's spheres. */
const CLEARANCE = 1.1;
/** In a pile, pieces settle into each other's hollows a little closer than their spheres allow. */
const NESTLING = 0.96;

/** Lays pieces out in one layer, each resting on the table. Stops short of `count` when no room is left. */
export function spreadOut(stock: Stock, { count, area, spacing, allows }: Spread, random: Random): Packing {
  const packer = new Packer(stock, random);
  for (let turn = 0; turn < count; turn++) {
    const { shape, scale } = packer.nextPiece();
    const [spin, lean] = restingAngles(stock.habit, 0.2, random);
    const up = orientation(spin, lean, 0).map((axis) => axis[2]);
    const z = -scale * Math.min(...shape.skins.map(({ mesh }) => extentAlong(mesh, [up[0]!, up[1]!, up[2]!])[0]));
    let best: { rotation: Rotation; x: number; y: number; remoteness: number } | undefined;
    for (let attempt = 0; attempt < TRIES_TO_SPREAD; attempt++) {
      const [across, along] = [random.within(1), random.within(1)];
      // Keeping the most central of the free places gathers the pieces, as a hand would.
      const remoteness = across ** 4 + along ** 4;
      if (best && remoteness >= best.remoteness) continue;
      const [x, y] = [area.x + across * area.halfWidthMm, area.y + along * area.halfDepthMm];
      const rotation = orientation(spin, lean, random.angle());
      const fits = spheresOf(shape, rotation, scale).every((own) => {
        const sphere = { ...own, x: own.x + x, y: own.y + y, z: own.z + z };
        return allows(sphere) && packer.isClear(sphere, CLEARANCE + spacing / 2);
      });
      if (fits) best = { rotation, x, y, remoteness };
    }
    if (best) packer.place(shape, best.rotation, scale, best.x, best.y, z);
  }
  return packer;
}

/** Drops pieces one by one, each into the deepest hollow that it finds. */
export function pileUp(stock: Stock, { count, area, floorAt, tries }: Pile, random: Random): Packing {
  const packer = new Packer(stock, random);
  const isSlender = stock.habit.footprint[0] < 0.3;
  const packedHeading = random.angle();
  for (let turn = 0; turn < count; turn++) {
    const { shape, scale } = packer.nextPiece();
    const [spin, lean] = restingAngles(stock.habit, isSlender ? 0.3 : 0.75, random);
    const rotation = orientation(spin, lean, isSlender ? packedHeading + 0.22 * random.normal() : random.angle());
    const spheres = spheresOf(shape, rotation, scale);
    let best = { x: area.x, y: area.y, z: Number.POSITIVE_INFINITY, depth: Number.POSITIVE_INFINITY };
    for (let attempt = 0; attempt < tries; attempt++) {
      // The later tries shake the piece about its best place so far, ever more gently, to settle it.
      const shakeMm = attempt > tries / 2 ? scale * (1.1 - attempt / tries) : null;
      const x = shakeMm ? best.x + random.within(shakeMm) : area.x + random.within(area.halfWidthMm);
      const y = shakeMm ? best.y + random.within(shakeMm) : area.y + random.within(area.halfDepthMm);
      const z = packer.restingHeight(spheres, x, y, floorAt);
      // Among places at one level, the one nearest a corner wins, which packs the bottom layer tightly.
      const depth = z + 0.004 * (x + 1.7 * y);
      if (depth < best.depth) best = { x, y, z, depth };
    }
    if (Number.isFinite(best.z)) packer.place(shape, rotation, scale, best.x, best.y, best.z);
  }
  return packer;
}

function restingAngles({ rests }: Habit, wobble: number, random: Random): [spin: number, lean: number] {
  if (rests === 'anyhow') return [random.angle(), Math.acos(random.between(-0.6, 1))];
  if (rests === 'upright') return [random.angle(), wobble * random.normal()];
  return [random.pick([0, Math.PI]), Math.PI / 2 + 0.5 * wobble * wobble * random.normal()];
}

function spheresOf({ balls }: Shape, rotation: Rotation, scale: number): Sphere[] {
  const density = balls.length === 1 ? 1 : 0.72;
  return balls.map(({ centre, radius }) => {
    const [x, y, z] = rotate(rotation, times(centre, scale));
    return { x, y, z, radius: radius * scale, density, pieceId: 0 };
  });
}

class Packer implements Packing {
  readonly pieces: Piece[] = [];
  readonly spheres: Sphere[] = [];
  private readonly stock: Stock;
  private readonly random: Random;
  private readonly reachMm: number;
  private readonly grid: SphereGrid;

  constructor(stock: Stock, random: Random) {
    this.stock = stock;
    this.random = random;
    const radiusMm = stock.sizeMm / stock.shapes[0]!.size;
    this.reachMm = 3.4 * radiusMm;
    this.grid = new SphereGrid(2 * radiusMm);
  }

  nextPiece(): { shape: Shape; scale: number } {
    const shape = this.random.pick(this.stock.shapes);
    return { shape, scale: (this.stock.sizeMm * (1 + SIZE_SPREAD * this.random.normal())) / shape.size };
  }

  isClear({ x, y, radius }: Sphere, clearance: number): boolean {
    return this.grid
      .near(x, y)
      .every((other) => Math.hypot(other.x - x, other.y - y) >= (radius + other.radius) * clearance);
  }

  /** How high a piece over (x, y) comes to rest. Infinite where it may not lie. */
  restingHeight(spheres: readonly Sphere[], x: number, y: number, floorAt: Pile['floorAt']): number {
    let height = Number.NEGATIVE_INFINITY;
    for (const own of spheres) {
      const floor = floorAt(x + own.x, y + own.y, own.radius);
      if (floor === null) return Number.POSITIVE_INFINITY;
      height = Math.max(height, floor + own.radius - own.z);
      for (const other of this.grid.near(x + own.x, y + own.y)) {
        const overlap =
          (NESTLING * (own.radius + other.radius)) ** 2 - (other.x - x - own.x) ** 2 - (other.y - y - own.y) ** 2;
        if (overlap > 0) height = Math.max(height, other.z + Math.sqrt(overlap) - own.z);
      }
    }
    return height;
  }

  place(shape: Shape, rotation: Rotation, scale: number, x: number, y: number, z: number): void {
    const id = this.pieces.length + 1;
    this.pieces.push({ id, shape, pose: { rotation, scale, position: [x, y, z] } });
    for (const own of spheresOf(shape, rotation, scale)) {
      const sphere = { ...own, x: own.x + x, y: own.y + y, z: own.z + z, pieceId: id };
      this.spheres.push(sphere);
      this.grid.add(sphere, this.reachMm);
    }
  }
}
