import { add, dot, orientation, RADIANS_PER_DEGREE, subtract, times, type Vec3 } from './maths.ts';

const FULL_FRAME_DIAGONAL_MM = 43.27;

/** A pinhole camera over a table. The world is in millimetres, with z up and the table at z = 0. */
export interface Camera {
  width: number;
  height: number;
  focalPx: number;
  position: Vec3;
  right: Vec3;
  down: Vec3;
  forward: Vec3;
}

export interface Shot {
  width: number;
  height: number;
  focalLength35Mm: number;
  target: Vec3;
  distanceMm: number;
  /** From straight down. */
  tiltDeg: number;
  /** About the vertical. */
  headingDeg: number;
}

export function aimCamera({ width, height, focalLength35Mm, target, distanceMm, tiltDeg, headingDeg }: Shot): Camera {
  const [right, up, back] = orientation(0, tiltDeg * RADIANS_PER_DEGREE, headingDeg * RADIANS_PER_DEGREE);
  return {
    width,
    height,
    focalPx: (focalLength35Mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height),
    position: add(target, times(back, distanceMm)),
    right,
    down: times(up, -1),
    forward: times(back, -1),
  };
}

/** How far away a 4:3 photo takes in `fieldWidthMm` from side to side. */
export function distanceForField(fieldWidthMm: number, focalLength35Mm: number): number {
  return (fieldWidthMm * focalLength35Mm) / (0.8 * FULL_FRAME_DIAGONAL_MM);
}

export function project(camera: Camera, point: Vec3): { x: number; y: number } {
  const offset = subtract(point, camera.position);
  const pxPerMm = camera.focalPx / dot(offset, camera.forward);
  return {
    x: camera.width / 2 + dot(offset, camera.right) * pxPerMm,
    y: camera.height / 2 + dot(offset, camera.down) * pxPerMm,
  };
}

/** Where the ray through a point of the picture meets the level plane at `heightMm`. */
export function pointAtHeight(camera: Camera, x: number, y: number, heightMm: number): Vec3 {
  const sideways = times(camera.right, (x - camera.width / 2) / camera.focalPx);
  const ray = add(camera.forward, add(sideways, times(camera.down, (y - camera.height / 2) / camera.focalPx)));
  return add(camera.position, times(ray, (heightMm - camera.position[2]) / ray[2]));
}
