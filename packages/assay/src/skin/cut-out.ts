import type { Picture, Point } from '../picture.ts';
import { boundsOf, fillPolygon } from '../pieces/polygon.ts';

/** These three match training/horti_training/cut_outs.py. */
export const CUT_OUT_PX = 140;
const FRAME_OVER_PIECE = 1.08;
const GREY = 128;
const MOST_SAMPLES_PER_SIDE = 4;

/** A square picture of one piece on grey, and where in the photo it came from. */
export interface CutOut extends Picture {
  /** 1 on the piece. */
  mask: Uint8Array;
  origin: Point;
  photoPxPerPx: number;
}

export function cutOut(photo: Picture, outline: readonly Point[]): CutOut {
  const { left, top, right, bottom } = boundsOf(outline);
  const sidePx = FRAME_OVER_PIECE * Math.max(right - left, bottom - top);
  const origin = { x: (left + right - sidePx) / 2, y: (top + bottom - sidePx) / 2 };
  const photoPxPerPx = sidePx / CUT_OUT_PX;
  const local = outline.map(({ x, y }) => ({ x: (x - origin.x) / photoPxPerPx, y: (y - origin.y) / photoPxPerPx }));
  const mask = fillPolygon(local, CUT_OUT_PX, CUT_OUT_PX);
  const pixels = sampleSquare(photo, origin, photoPxPerPx);
  for (let at = 0; at < pixels.length; at++) if (!mask[Math.floor(at / 3)]) pixels[at] = GREY;
  return { pixels, width: CUT_OUT_PX, height: CUT_OUT_PX, mask, origin, photoPxPerPx };
}

/** Averages several bilinear samples for each pixel, so that shrinking does not turn skin texture into noise. */
function sampleSquare({ pixels, width, height }: Picture, origin: Point, photoPxPerPx: number): Buffer {
  const samples = Math.min(MOST_SAMPLES_PER_SIDE, Math.max(1, Math.round(photoPxPerPx)));
  const positions = (start: number, limit: number): Float32Array =>
    Float32Array.from({ length: CUT_OUT_PX * samples }, (_, index) =>
      Math.max(0, Math.min(limit - 1.001, start + ((index + 0.5) * photoPxPerPx) / samples - 0.5)),
    );
  const [xs, ys] = [positions(origin.x, width), positions(origin.y, height)];
  const weight = 1 / samples ** 2;
  const totals = new Float32Array(CUT_OUT_PX * CUT_OUT_PX * 3);
  for (let row = 0; row < ys.length; row++) {
    const y = Math.floor(ys[row]!);
    const down = ys[row]! - y;
    for (let column = 0; column < xs.length; column++) {
      const x = Math.floor(xs[column]!);
      const across = xs[column]! - x;
      const target = (Math.floor(row / samples) * CUT_OUT_PX + Math.floor(column / samples)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const above = (y * width + x) * 3 + channel;
        const below = above + width * 3;
        const upper = pixels[above]! + across * (pixels[above + 3]! - pixels[above]!);
        const lower = pixels[below]! + across * (pixels[below + 3]! - pixels[below]!);
        totals[target + channel]! += weight * (upper + down * (lower - upper));
      }
    }
  }
  return Buffer.from(new Uint8ClampedArray(totals).buffer);
}
