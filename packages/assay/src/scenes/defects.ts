import type { DefectType } from '../types.ts';
import { ramp, rgb } from './colour.ts';
import { add, clamp, dot, mix, smoothstep, subtract, times, unit, type Vec3 } from './maths.ts';
import { noise } from './noise.ts';
import type { Random } from './random.ts';
import type { Raster } from './raster.ts';

/** A pixel of a defect mask holds one more than its type's index here. */
export const SCENE_DEFECT_TYPES = ['rot', 'mould', 'spot', 'scar', 'bruise'] as const satisfies DefectType[];
export type SceneDefectType = (typeof SCENE_DEFECT_TYPES)[number];

export interface DefectMap {
  types: Uint8Array;
  /** From 0 at a defect's edge to `LOOK_STEPS - 1` at its heart. */
  depths: Uint8Array;
}

interface DefectStyle {
  /** From the edge to the heart. */
  colours: readonly string[];
  opacity: readonly [edge: number, heart: number];
  /** Dry and matt when high. */
  roughness: number;
  patches: readonly [fewest: number, most: number];
  /** How many times longer than wide a patch can be. */
  stretch: number;
  raggedness: number;
}

const STYLES: Record<SceneDefectType, DefectStyle> = {
  rot: {
    colours: ['#8a5520', '#5c3214', '#42230f', '#4d3019', '#21140c'],
    opacity: [0.45, 0.98],
    roughness: 0.25,
    patches: [1, 1],
    stretch: 1.3,
    raggedness: 0.16,
  },
  mould: {
    colours: ['#7d5f30', '#ddd9c8', '#e2e2d8', '#8fa08c', '#5f7566', '#566a5e'],
    opacity: [0.5, 1],
    roughness: 0.55,
    patches: [1, 2],
    stretch: 1.4,
    raggedness: 0.24,
  },
  spot: {
    colours: ['#5e3d18', '#33200f', '#1d140d'],
    opacity: [0.6, 0.97],
    roughness: 0.3,
    patches: [5, 14],
    stretch: 1.3,
    raggedness: 0.2,
  },
  scar: {
    colours: ['#684523', '#8a6a42', '#a3865c', '#7b5c38'],
    opacity: [0.65, 0.95],
    roughness: 0.6,
    patches: [1, 3],
    stretch: 6,
    raggedness: 0.42,
  },
  bruise: {
    colours: ['#74491f', '#5d3718', '#4c2b16'],
    opacity: [0.3, 0.8],
    roughness: 0.12,
    patches: [1, 2],
    stretch: 1.6,
    raggedness: 0.14,
  },
};

export const LOOK_STEPS = 64;
/** Red, green, blue, opacity and roughness, for each type and depth. */
export const LOOK_VALUES = 5;
export const DEFECT_LOOKS = Float32Array.from(
  SCENE_DEFECT_TYPES.flatMap((type) => {
    const { colours, opacity, roughness } = STYLES[type];
    return Array.from({ length: LOOK_STEPS }, (_, step) => {
      const depth = step / (LOOK_STEPS - 1);
      return [...ramp(colours.map(rgb), depth), mix(...opacity, smoothstep(0, 0.3, depth)), roughness];
    }).flat();
  }),
);

export interface DefectOrder {
  /** Of all the visible skin, from 0 to 1. */
  share: number;
  types: readonly SceneDefectType[];
  /** Peppercorns go mouldy whole; fruit, a patch at a time. */
  takesWholePieces: boolean;
}

/** Marks the ordered share of the skin that the camera sees. `skinPixels` lists it piece by piece. */
export function placeDefects(
  raster: Raster,
  skinPixels: readonly Int32Array[],
  order: DefectOrder,
  random: Random,
): DefectMap {
  const map = { types: new Uint8Array(raster.pieceAt.length), depths: new Uint8Array(raster.pieceAt.length) };
  const queue = skinPixels.map((pixels) => ({ pixels, turn: random.next() })).sort((a, b) => a.turn - b.turn);
  let skinLeft = skinPixels.reduce((sum, pixels) => sum + pixels.length, 0);
  let owed = Math.round(skinLeft * order.share);
  // Defects gather on some pieces and spare the others, as in a real lot.
  const usualShare = order.takesWholePieces ? 1 : 0.02 + 1.5 * order.share;
  for (const { pixels } of queue) {
    const fairShare = owed / skinLeft;
    const share = Math.min(1, Math.max(fairShare, usualShare * random.between(0.5, 1.5)));
    const count = Math.min(owed, Math.ceil(pixels.length * share));
    if (count > 0) owed -= markPiece(map, raster, pixels, count, random.pick(order.types), random);
    skinLeft -= pixels.length;
  }
  return map;
}

/** Grows patches over a piece's surface until about `count` of its pixels are inside. Returns how many are. */
function markPiece(
  map: DefectMap,
  raster: Raster,
  pixels: Int32Array,
  count: number,
  type: SceneDefectType,
  random: Random,
): number {
  const style = STYLES[type];
  const anyPoint = (): Vec3 => pointAt(raster, pixels[Math.floor(random.next() * pixels.length)]!);
  const patches = Array.from({ length: Math.round(random.between(...style.patches)) }, () => ({
    centre: add(times(anyPoint(), 0.9), times(anyPoint(), 0.1)),
    axis: unit([random.normal(), random.normal(), 0]),
    squeeze: 1 - 1 / random.between((1 + style.stretch) / 2, style.stretch) ** 2,
    weight: random.between(0.35, 1) ** -2,
  }));
  const patchMm = (Math.sqrt(count / patches.length) * patches[0]!.centre[2]) / raster.camera.focalPx;
  const frequency = 2.6 / patchMm;
  const remoteness = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const point = pointAt(raster, pixels[index]!);
    let nearest = Number.POSITIVE_INFINITY;
    for (const { centre, axis, squeeze, weight } of patches) {
      const offset = subtract(point, centre);
      nearest = Math.min(nearest, weight * (dot(offset, offset) - squeeze * dot(offset, axis) ** 2));
    }
    const [x, y, z] = times(point, frequency);
    const wobble = noise(x, y, z) + 0.6 * noise(3.1 * x, 3.1 * y, 3.1 * z);
    remoteness[index] = Math.sqrt(nearest) * (1 + style.raggedness * wobble);
  }

  const edge = remoteness.toSorted()[count - 1]!;
  let marked = 0;
  for (let index = 0; index < pixels.length; index++) {
    if (remoteness[index]! > edge) continue;
    map.types[pixels[index]!] = SCENE_DEFECT_TYPES.indexOf(type) + 1;
    map.depths[pixels[index]!] = clamp(1.25 * (1 - remoteness[index]! / edge), 0, 1) * (LOOK_STEPS - 1);
    marked++;
  }
  return marked;
}

/** The point that a pixel shows, in millimetres in the camera's own frame. */
function pointAt({ camera, nearness }: Raster, pixel: number): Vec3 {
  const depth = 1 / nearness[pixel]!;
  const mmPerPx = depth / camera.focalPx;
  const row = Math.floor(pixel / camera.width);
  return [(pixel - row * camera.width - camera.width / 2) * mmPerPx, (row - camera.height / 2) * mmPerPx, depth];
}
