import { fitWithin, openPicture, type Picture, type Point } from './picture.ts';
import { clamp } from './statistics.ts';
import { DEFECT_COLOURS, type DefectType } from './types.ts';

/** A grid laid over part of the photo, with the chance of a defect in each cell. Over a half counts as one. */
export interface FaultMap {
  chances: Float32Array;
  width: number;
  origin: Point;
  photoPxPerPx: number;
  type: DefectType;
}

export interface Marks {
  outlines: Point[][];
  faults: FaultMap[];
}

/** Small photos are enlarged first, so that their lines are as crisp as anyone's. */
const LEAST_SIDE_PX = 900;
const MOST_SIDE_PX = 1600;
const MOST_OUTLINE_POINTS = 160;
const TINT_OPACITY = 0.38;
const JPEG_QUALITY = 86;

/** The photo as a JPEG, with each piece outlined and its defects tinted, then turned clockwise by `quarters`. */
export async function drawMarks(photo: Picture, { outlines, faults }: Marks, quarters: number): Promise<Uint8Array> {
  const photoSidePx = Math.max(photo.width, photo.height);
  const sidePx = clamp(photoSidePx, LEAST_SIDE_PX, MOST_SIDE_PX);
  const canvas = await fitWithin(photo, sidePx);
  const zoom = sidePx / photoSidePx;
  const linePx = sidePx / 640;
  for (const map of faults) tintDefects(canvas, map, zoom, linePx);
  for (const outline of outlines) {
    const step = Math.ceil(outline.length / MOST_OUTLINE_POINTS);
    const path = outline.filter((_, index) => index % step === 0).map(({ x, y }) => ({ x: x * zoom, y: y * zoom }));
    // A faint dark halo keeps the white line visible on a white sheet.
    stroke(canvas, path, 2.2 * linePx, [16, 24, 20], 0.4);
    stroke(canvas, path, linePx, [255, 255, 255], 0.95);
  }
  return openPicture(canvas)
    .rotate(90 * quarters)
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

function tintDefects(canvas: Picture, map: FaultMap, zoom: number, linePx: number): void {
  const { chances, origin, width } = map;
  const scale = map.photoPxPerPx * zoom;
  const colour = [1, 3, 5].map((at) => Number.parseInt(DEFECT_COLOURS[map.type].slice(at, at + 2), 16));
  const firstPx = (cell: number, start: number): number => Math.ceil(start * zoom + (cell + 0.5) * scale - 0.5);
  for (let cell = 0; cell < chances.length - width - 1; cell++) {
    if (Math.max(chances[cell]!, chances[cell + 1]!, chances[cell + width]!, chances[cell + width + 1]!) <= 0.5)
      continue;
    const [a, b, c, d] = [chances[cell]!, chances[cell + 1]!, chances[cell + width]!, chances[cell + width + 1]!];
    const [column, row] = [cell % width, Math.floor(cell / width)];
    const slopePerPx = Math.max(1e-4, Math.hypot(b - a + d - c, c - a + d - b) / (2 * scale));
    for (let y = firstPx(row, origin.y); y < firstPx(row + 1, origin.y); y++) {
      const down = (y + 0.5 - origin.y * zoom) / scale - 0.5 - row;
      for (let x = firstPx(column, origin.x); x < firstPx(column + 1, origin.x); x++) {
        const across = (x + 0.5 - origin.x * zoom) / scale - 0.5 - column;
        const value = (a + (b - a) * across) * (1 - down) + (c + (d - c) * across) * down;
        const insidePx = (value - 0.5) / slopePerPx;
        const border = clamp(linePx + 0.5 - insidePx, 0, 1);
        blend(canvas, x, y, colour, clamp(insidePx + 0.5, 0, 1) * Math.max(TINT_OPACITY, 0.9 * border));
      }
    }
  }
}

/** An anti-aliased closed line. Each pixel is blended once, however many segments cover it. */
function stroke(canvas: Picture, path: readonly Point[], widthPx: number, colour: number[], opacity: number): void {
  const coverage = new Map<number, number>();
  const reach = widthPx / 2 + 0.5;
  for (const [index, from] of path.entries()) {
    const to = path[(index + 1) % path.length]!;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const right = Math.min(canvas.width, Math.max(from.x, to.x) + reach);
    const bottom = Math.max(from.y, to.y) + reach;
    for (let y = Math.max(0, Math.floor(Math.min(from.y, to.y) - reach)); y < bottom; y++) {
      for (let x = Math.max(0, Math.floor(Math.min(from.x, to.x) - reach)); x < right; x++) {
        const px = x + 0.5 - from.x;
        const py = y + 0.5 - from.y;
        const along = clamp((px * dx + py * dy) / (dx * dx + dy * dy || 1), 0, 1);
        const cover = reach - Math.sqrt((px - along * dx) ** 2 + (py - along * dy) ** 2);
        const pixel = y * canvas.width + x;
        if (cover > 0 && cover > (coverage.get(pixel) ?? 0)) coverage.set(pixel, cover);
      }
    }
  }
  for (const [pixel, cover] of coverage) {
    blend(canvas, pixel % canvas.width, Math.floor(pixel / canvas.width), colour, opacity * Math.min(1, cover));
  }
}

function blend({ pixels, width, height }: Picture, x: number, y: number, colour: number[], opacity: number): void {
  if (x < 0 || y < 0 || x >= width || y >= height) return;
  for (let channel = 0; channel < 3; channel++) {
    const at = (y * width + x) * 3 + channel;
    pixels[at] = Math.round(pixels[at]! + opacity * (colour[channel]! - pixels[at]!));
  }
}
