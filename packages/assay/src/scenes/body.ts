import { magnitude, mix, spline, subtract, TURN, type Vec3 } from './maths.ts';
import { extentAlong, gridMesh, type Mesh } from './mesh.ts';
import { noise } from './noise.ts';
import type { Random } from './random.ts';

export interface Ball {
  centre: Vec3;
  radius: number;
}

/** The flesh of one piece, about one unit in radius. Its stem end points up z, and it lies on its side with y up. */
export interface Body {
  mesh: Mesh;
  /** The point of the skin at `u` around and `v` from the blossom end to the stem end. */
  pointAt: (u: number, v: number) => Vec3;
  /** How deep in a groove that point lies, from 0 to 1. */
  grooveAt: (u: number, v: number) => number;
  axisAt: (v: number) => Ball;
}

export interface BodyPlan {
  /** The outline, turned about z: distances from the axis, and heights, from the blossom end to the stem end. */
  radii: readonly number[];
  heights: readonly number[];
  stretch?: number;
  /** Thickness along y, as a share of the width along x. */
  flatness?: number;
  /** Large and small departures from the turned shape, as shares of the radius. */
  lumps: number;
  dents?: number;
  /** `depths` and `lifts` run from end to end: how far a groove cuts in, and how far it sinks along z. */
  lobes?: { count: number; depths: readonly number[]; lifts?: readonly number[]; softness: number };
  /** Radians of turn for each unit of height, towards x. */
  bend?: number;
  /** Shifts the axis along x, from end to end. */
  sway?: readonly number[];
}

export function growBody(plan: BodyPlan, columns: number, rows: number, random: Random): Body {
  const { radii, heights, stretch = 1, flatness = 1, lumps, dents = 0, lobes, bend = 0, sway } = plan;
  const [seedX, seedY, seedZ] = [random.between(0, 32), random.between(0, 32), random.between(0, 32)];
  const [phase, unevenness] = [random.angle(), random.angle()];

  const grooveAround = (u: number): number => {
    if (!lobes) return 0;
    const angle = u * TURN + phase;
    const uneven = angle + (0.7 * Math.sin(angle + unevenness) + 0.5 * Math.sin(2 * angle)) / lobes.count;
    const crest = Math.sqrt(Math.sin((uneven * lobes.count) / 2) ** 2 + lobes.softness ** 2) - lobes.softness;
    return 1 - crest / (Math.sqrt(1 + lobes.softness ** 2) - lobes.softness);
  };
  const bent = (x: number, y: number, z: number): Vec3 => {
    if (bend === 0) return [x, y, z];
    const reach = 1 / bend - x;
    return [1 / bend - reach * Math.cos(z * bend), y, reach * Math.sin(z * bend)];
  };
  const ringAt = (v: number): ((u: number) => Vec3) => {
    const radius = v <= 0 || v >= 1 ? 0 : Math.max(0.004, spline(radii, v));
    const height = spline(heights, v) * stretch;
    const depth = lobes ? spline(lobes.depths, v) : 0;
    const lift = lobes?.lifts ? spline(lobes.lifts, v) : 0;
    const shift = sway ? spline(sway, v) : 0;
    return (u) => {
      const groove = grooveAround(u);
      const x = radius * (1 - depth * groove) * Math.cos(u * TURN);
      const y = radius * (1 - depth * groove) * Math.sin(u * TURN);
      let swell = lumps * noise(0.85 * x + seedX, 0.85 * y + seedY, 0.85 * height + seedZ);
      if (dents > 0) swell += dents * noise(2.4 * x + seedY, 2.4 * y + seedZ, 2.4 * height + seedX);
      const z = height + swell * Math.max(-1, Math.min(1, height)) - lift * groove;
      return bent(x * (1 + swell) + shift, y * (1 + swell) * flatness, z);
    };
  };
  const deepest = lobes ? Math.max(...lobes.depths) : 1;
  return {
    mesh: gridMesh({ columns, rows, wraps: true }, ringAt),
    pointAt: (u, v) => ringAt(v)(u),
    grooveAt: (u, v) => (lobes ? (grooveAround(u) * spline(lobes.depths, v)) / deepest : 0),
    axisAt: (v) => ({
      centre: bent(sway ? spline(sway, v) : 0, 0, spline(heights, v) * stretch),
      radius: spline(radii, v) * mix(1, flatness, 0.5),
    }),
  };
}

/** The widest that calipers open across the axis. */
export function widestDiameter(mesh: Mesh): number {
  const directions = 18;
  return Math.max(
    ...Array.from({ length: directions }, (_, step) => {
      const angle = (step / directions) * Math.PI;
      const [low, high] = extentAlong(mesh, [Math.cos(angle), Math.sin(angle), 0]);
      return high - low;
    }),
  );
}

/** End to end along the middle, following any curve. */
export function axisLength({ axisAt }: Body): number {
  const steps = 40;
  let length = 0;
  for (let step = 0; step < steps; step++) {
    length += magnitude(subtract(axisAt((step + 1) / steps).centre, axisAt(step / steps).centre));
  }
  return length;
}

/** Overlapping balls that fill a long body from `from` to `to` along it. */
export function ballChain({ axisAt }: Body, count: number, from: number, to: number): Ball[] {
  return Array.from({ length: count }, (_, step) => axisAt(mix(from, to, step / (count - 1))));
}
