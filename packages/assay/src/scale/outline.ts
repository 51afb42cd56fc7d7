/** In a picture, pixel (i, j) has its centre at (i + 0.5, j + 0.5). */
export interface Point {
  x: number;
  y: number;
}

/** A closed polygon. */
export type Outline = readonly Point[];

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function meanPoint(points: readonly Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1]!;
}

/** The item at `index` of a ring, which has no first or last. */
export function around<T>(ring: readonly T[], index: number): T {
  return ring[((index % ring.length) + ring.length) % ring.length]!;
}

/** Positive when the outline turns from x towards y. */
export function signedArea(outline: Outline): number {
  return (
    outline.reduce(
      (sum, a, index) => sum + a.x * around(outline, index + 1).y - a.y * around(outline, index + 1).x,
      0,
    ) / 2
  );
}

export function perimeter(outline: Outline): number {
  return outline.reduce((sum, point, index) => sum + distance(point, around(outline, index + 1)), 0);
}

/** The same outline as `count` evenly spaced points with a positive area. */
export function resample(outline: Outline, count: number): Point[] {
  const ring = signedArea(outline) < 0 ? outline.toReversed() : outline;
  const step = perimeter(ring) / count;
  const points: Point[] = [];
  let walked = 0;
  for (const [index, from] of ring.entries()) {
    const to = around(ring, index + 1);
    const length = distance(from, to);
    while (points.length < count && points.length * step < walked + length) {
      points.push(between(from, to, (points.length * step - walked) / length));
    }
    walked += length;
  }
  return points;
}

/** Averages each point with its two neighbours, `passes` times over. */
export function smooth(outline: Outline, passes: number): Outline {
  if (passes === 0) return outline;
  const once = outline.map((point, index) =>
    between(point, between(around(outline, index - 1), around(outline, index + 1), 0.5), 0.5),
  );
  return smooth(once, passes - 1);
}

/** Unit vectors that point out of an outline with a positive area. */
export function outwardNormals(outline: Outline): Point[] {
  return outline.map((_, index) => {
    const [before, after] = [around(outline, index - 1), around(outline, index + 1)];
    const length = distance(before, after) || 1;
    return { x: (after.y - before.y) / length, y: (before.x - after.x) / length };
  });
}

/** How far calipers open around the points, measuring along `angle` radians from x. */
export function caliperWidth(points: readonly Point[], angle: number): number {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const distances = points.map(({ x, y }) => x * cosine + y * sine);
  return Math.max(...distances) - Math.min(...distances);
}

/** The direction in which evenly spaced points spread most, in radians from x. */
export function longAxisOf(points: readonly Point[]): number {
  const middle = meanPoint(points);
  const offsets = points.map(({ x, y }) => ({ x: x - middle.x, y: y - middle.y }));
  return Math.atan2(2 * mean(offsets.map(({ x, y }) => x * y)), mean(offsets.map(({ x, y }) => x * x - y * y))) / 2;
}

const CALIPER_DIRECTIONS = 60;

export function caliperWidths(points: readonly Point[]): number[] {
  return Array.from({ length: CALIPER_DIRECTIONS }, (_, step) =>
    caliperWidth(points, (step / CALIPER_DIRECTIONS) * Math.PI),
  );
}
