export type Vec3 = readonly [x: number, y: number, z: number];

/** Where a rotation sends the x, y and z axes. */
export type Rotation = readonly [Vec3, Vec3, Vec3];

export const TURN = 2 * Math.PI;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, low: number, high: number): number {
  return Math.max(low, Math.min(value, high));
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 at `start` to 1 at `end`, which may lie on either side of it. */
export function smoothstep(start: number, end: number, value: number): number {
  const share = clamp((value - start) / (end - start), 0, 1);
  return share * share * (3 - 2 * share);
}

export function add(a: Vec3, b: Vec3): Vec3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtract(a: Vec3, b: Vec3): Vec3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function times(a: Vec3, factor: number): Vec3 {
  return [a[0] * factor, a[1] * factor, a[2] * factor];
}

export function blend(from: Vec3, to: Vec3, share: number): Vec3 {
  return [mix(from[0], to[0], share), mix(from[1], to[1], share), mix(from[2], to[2], share)];
}

export function dot(a: Vec3, b: Vec3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vec3, b: Vec3): Vec3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function magnitude(a: Vec3): number {
  return Math.sqrt(dot(a, a));
}

export function unit(a: Vec3): Vec3 {
  return times(a, 1 / (magnitude(a) || 1));
}

export function rotate([x, y, z]: Rotation, point: Vec3): Vec3 {
  return [
    x[0] * point[0] + y[0] * point[1] + z[0] * point[2],
    x[1] * point[0] + y[1] * point[1] + z[1] * point[2],
    x[2] * point[0] + y[2] * point[1] + z[2] * point[2],
  ];
}

/** Spins about the vertical, then leans about x, then spins about the vertical again. In radians. */
export function orientation(spin: number, lean: number, heading: number): Rotation {
  const turn = ([x, y, z]: Vec3, angle: number): Vec3 => {
    return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle), z];
  };
  const send = (axis: Vec3): Vec3 => {
    const [x, y, z] = turn(axis, spin);
    return turn([x, y * Math.cos(lean) - z * Math.sin(lean), y * Math.sin(lean) + z * Math.cos(lean)], heading);
  };
  return [send([1, 0, 0]), send([0, 1, 0]), send([0, 0, 1])];
}

/** The Catmull-Rom curve through evenly spaced values, with `share` from 0 to 1. */
export function spline(values: readonly number[], share: number): number {
  const last = values.length - 1;
  const index = clamp(Math.floor(share * last), 0, last - 1);
  const t = share * last - index;
  const b = values[index]!;
  const c = values[index + 1]!;
  const a = index > 0 ? values[index - 1]! : 2 * b - c;
  const d = index + 2 <= last ? values[index + 2]! : 2 * c - b;
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
