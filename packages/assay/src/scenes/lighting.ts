import type { Rgb } from './colour.ts';
import { clamp, mix, smoothstep, type Vec3 } from './maths.ts';
import { type Sphere, SphereGrid } from './spheres.ts';

/** Beyond this many of its radii, a sphere's shade is too faint to matter. */
const SHADE_REACH_RADII = 4;
/** Half the width of a shadow's soft edge, per millimetre from what casts it: a large window. */
const PENUMBRA_SLOPE = 0.42;

/** The walls of an open crate, centred on the origin. */
export interface Walls {
  halfWidthMm: number;
  halfDepthMm: number;
  heightMm: number;
}

/** One window, the light of the rest of the room, and what stands in their way. */
export interface Lighting {
  toWindow: Vec3;
  windowLight: Rgb;
  roomLight: Rgb;
  /** Light that has bounced off the produce or the table takes their colour. */
  produceColour: Rgb;
  groundColour: Rgb;
  occluders: SphereGrid;
  walls: Walls | null;
}

export interface Illumination {
  /** The share of the window that is in view, and of the room. */
  window: number;
  room: number;
}

export function occluderGrid(spheres: readonly Sphere[]): SphereGrid {
  const meanRadius = spheres.reduce((sum, { radius }) => sum + radius, 0) / spheres.length;
  const grid = new SphereGrid(meanRadius * 1.5 || 1);
  for (const sphere of spheres) grid.add(sphere, sphere.radius * SHADE_REACH_RADII);
  return grid;
}

export function illuminate(lighting: Lighting, point: Vec3, normal: Vec3, pieceId: number): Illumination {
  const { toWindow, occluders, walls } = lighting;
  let window = 1;
  let room = 1;
  for (const sphere of occluders.near(point[0], point[1])) {
    const x = sphere.x - point[0];
    const y = sphere.y - point[1];
    const z = sphere.z - point[2];
    const { radius } = sphere;
    const squared = x * x + y * y + z * z;
    const remoteness = squared / (radius * SHADE_REACH_RADII) ** 2;
    if (remoteness >= 1 || sphere.pieceId === pieceId) continue;
    const strength = sphere.density * (1 - remoteness * remoteness);

    const perDistance = 1 / Math.sqrt(squared);
    const sine = Math.min(1, radius * perDistance);
    const facing = (x * normal[0] + y * normal[1] + z * normal[2]) * perDistance;
    if (facing > -sine) {
      // A sphere that is partly below the horizon still hides some of the room.
      const cosine = facing > sine ? facing : (facing + sine) ** 2 / (4 * sine);
      room *= 1 - Math.min(0.95, 1.15 * strength * sine * sine * cosine);
    }

    const ahead = x * toWindow[0] + y * toWindow[1] + z * toWindow[2];
    if (ahead <= 0) continue;
    const penumbra = ahead * PENUMBRA_SLOPE + 0.08 * radius;
    const miss = Math.sqrt(Math.max(0, squared - ahead * ahead)) - radius;
    if (miss >= penumbra) continue;
    const shade = Math.min(1, 0.5 - (0.5 * miss) / penumbra);
    window *= 1 - strength * shade * shade * (3 - 2 * shade);
  }
  if (!walls) return { window, room };
  // Far pieces, which are not counted one by one, close off the bottom of a pile.
  const isInside = insideMm(walls, point[0], point[1]) > -3;
  const open = isInside ? mix(0.12, 1, smoothstep(0, 1.15 * walls.heightMm, point[2])) : 1;
  return {
    window: window * Math.sqrt(open) * windowPastWalls(walls, point, toWindow),
    room: room * open * roomPastWalls(walls, point),
  };
}

/** The light that reaches a point from everything but the window itself, for one colour channel. */
export function ambientLight(
  lighting: Lighting,
  { room, window }: Illumination,
  upward: number,
  channel: number,
): number {
  const surroundings = mix(0.85 * lighting.groundColour[channel]!, 1, clamp(0.55 + 0.5 * upward, 0, 1));
  // Little light is left to bounce at the bottom of a pile.
  const bounce = (1 - room) * lighting.produceColour[channel]! * (0.035 + 0.95 * room + 0.12 * window);
  return lighting.roomLight[channel]! * (room * surroundings + bounce);
}

/** Positive inside the crate, negative outside it. */
function insideMm({ halfWidthMm, halfDepthMm }: Walls, x: number, y: number): number {
  return Math.min(halfWidthMm - Math.abs(x), halfDepthMm - Math.abs(y));
}

function roomPastWalls(walls: Walls, point: Vec3): number {
  const belowRim = walls.heightMm - point[2];
  if (belowRim <= 0) return 1;
  const distance = Math.abs(insideMm(walls, point[0], point[1])) + 12;
  return 1 - (0.62 * belowRim ** 2) / (belowRim ** 2 + distance ** 2);
}

function windowPastWalls(walls: Walls, point: Vec3, toWindow: Vec3): number {
  const travel = (walls.heightMm - point[2]) / toWindow[2];
  if (travel <= 0) return 1;
  const penumbra = travel * PENUMBRA_SLOPE + 2;
  const atRim = insideMm(walls, point[0] + toWindow[0] * travel, point[1] + toWindow[1] * travel);
  const clearance = insideMm(walls, point[0], point[1]) > -3 ? atRim : -atRim;
  return smoothstep(-penumbra, penumbra, clearance);
}
