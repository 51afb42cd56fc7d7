import type { SizeMeasure } from './builds.ts';
import { caliperWidths, mean, meanPoint, type Outline, type Point, resample } from './outline.ts';

/** The table in the camera's frame. */
export interface View {
  focalPx: number;
  centre: Point;
  normal: readonly [number, number, number];
  distanceMm: number;
}

export function measurePiece(view: View, outline: Outline, measure: SizeMeasure): number {
  const { focalPx, centre, normal, distanceMm } = view;
  const seen = resample(outline, 120).map(({ x, y }) => ({ x: (x - centre.x) / focalPx, y: (y - centre.y) / focalPx }));
  const middle = meanPoint(seen);
  const range = Math.hypot(middle.x, middle.y, 1);
  const level = Math.hypot(middle.x, 1);
  const facing = seen.map(({ x, y }) => {
    const ahead = (x * middle.x + y * middle.y + 1) / range;
    return {
      x: (x - middle.x) / level / ahead,
      y: (y * level - (middle.y * (x * middle.x + 1)) / level) / range / ahead,
    };
  });
  const widths = caliperWidths(facing);
  const isRound = Math.max(...widths) < 1.12 * Math.min(...widths);
  const sine = Math.sin(Math.atan((isRound ? mean(widths) : Math.min(...widths)) / 2));
  const rangeMm = distanceMm / ((normal[0] * middle.x + normal[1] * middle.y + normal[2]) / range + sine);
  return rangeMm * (measure === 'diameter' ? 2 * sine : Math.max(...widths));
}
