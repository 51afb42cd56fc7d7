import { toLab } from '../colour/lab.ts';
import { clamp, quantile } from '../statistics.ts';
import type { DefectType } from '../types.ts';
import type { CutOut } from './cut-out.ts';

export interface SkinMap {
  /** For each pixel of the cut-out, the chance that it is faulty. Over a half counts as a defect. */
  fault: Float32Array;
  type: DefectType;
}

const RIM_PX = 6;
/** Skin whose colour is this much weaker than the piece's best is scarred, rotten or mouldy. */
const FAULTY_SATURATION_SHARE = 0.7;

export function inspectSkin({ pixels, mask, width }: CutOut): SkinMap {
  const colours = Array.from(mask, (_, at) => toLab(pixels, at, null));
  const saturation = colours.map(({ chroma, lightness }) => chroma / (lightness + 16));
  const onPiece = (_: unknown, at: number): boolean => mask[at] === 1;
  const best = quantile(saturation.filter(onPiece), 0.85);
  const bright = quantile(
    colours.filter(onPiece).map((colour) => colour.lightness),
    0.6,
  );
  const fault = Float32Array.from(saturation, (value, at) => {
    const isInner = [RIM_PX, -RIM_PX, RIM_PX * width, -RIM_PX * width].every((offset) => mask[at + offset]);
    const isHighlight = colours[at]!.lightness > bright;
    return isInner && !isHighlight ? clamp(0.5 + 5 * (FAULTY_SATURATION_SHARE - value / best), 0, 1) : 0;
  });
  return { fault, type: 'blemish' };
}
