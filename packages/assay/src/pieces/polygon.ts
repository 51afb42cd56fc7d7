import type { Point } from '../picture.ts';
import { mean } from '../statistics.ts';

export function centreOf(points: readonly Point[]): Point {
  return { x: mean(points.map((point) => point.x)), y: mean(points.map((point) => point.y)) };
}

export function contains(polygon: readonly Point[], point: Point): boolean {
  const aroundOnePixel = polygon.map(({ x, y }) => ({ x: x - point.x + 0.5, y: y - point.y + 0.5 }));
  return fillPolygon(aroundOnePixel, 1, 1)[0] === 1;
}

export function boundsOf(points: readonly Point[]): { left: number; top: number; right: number; bottom: number } {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

/** 1 for each pixel whose centre is inside the polygon. */
export function fillPolygon(polygon: readonly Point[], width: number, height: number): Uint8Array {
  const crossings = Array.from({ length: height }, (): number[] => []);
  for (const [index, from] of polygon.entries()) {
    const to = polygon[(index + 1) % polygon.length]!;
    const endRow = Math.min(height, Math.ceil(Math.max(from.y, to.y) - 0.5));
    for (let row = Math.max(0, Math.ceil(Math.min(from.y, to.y) - 0.5)); row < endRow; row++) {
      crossings[row]!.push(from.x + ((row + 0.5 - from.y) / (to.y - from.y)) * (to.x - from.x));
    }
  }
  const mask = new Uint8Array(width * height);
  const column = (x: number): number => Math.min(width, Math.max(0, Math.ceil(x - 0.5)));
  for (const [row, xs] of crossings.entries()) {
    xs.sort((a, b) => a - b);
    for (let pair = 0; pair + 1 < xs.length; pair += 2) {
      mask.fill(1, row * width + column(xs[pair]!), row * width + column(xs[pair + 1]!));
    }
  }
  return mask;
}

/** Follows the outer edge of the region that holds `start`, which must be its first pixel in reading order. */
export function traceOutline(isInside: (x: number, y: number) => boolean, start: Point): Point[] {
  const outline: Point[] = [];
  let { x, y } = start;
  let [dx, dy] = [1, 0];
  do {
    outline.push({ x: x + dx / 2, y: y + dy / 2 });
    x += dx;
    y += dy;
    // The walk runs along pixel borders with the region on its right.
    const aheadRight = isInside(x + (dx - dy - 1) / 2, y + (dx + dy - 1) / 2);
    const aheadLeft = isInside(x + (dx + dy - 1) / 2, y + (dy - dx - 1) / 2);
    if (!aheadRight) [dx, dy] = [-dy, dx];
    else if (aheadLeft) [dx, dy] = [dy, -dx];
  } while (x !== start.x || y !== start.y);
  return outline;
}

/** Averages each point with `reach` neighbours on either side, which removes the pixel staircase. */
export function smoothOutline(outline: readonly Point[], reach: number): Point[] {
  const count = 2 * reach + 1;
  return outline.map((_, index) => {
    const total = { x: 0, y: 0 };
    for (let step = -reach; step <= reach; step++) {
      const point = outline.at((index + step) % outline.length)!;
      total.x += point.x;
      total.y += point.y;
    }
    return { x: total.x / count, y: total.y / count };
  });
}
