import { type PieceColour, scoreColour } from './colour/score.ts';
import { quantile, roundToTenth, sum } from './statistics.ts';
import type { AssayRequest, DefectType, Measurements } from './types.ts';

/** What was learned of one piece, or of one patch of a commodity that is judged in bulk. */
export interface Sample {
  /** Its visible skin as a share of its photo, so that a photo's resolution gives it no extra weight. */
  skinArea: number;
  /** Shares of that skin, from 0 to 1. */
  defects: { type: DefectType; share: number }[];
  colour: PieceColour;
  sizeMm: number | null;
}

const SIZE_BIN_MM = 5;
/** Student's t for a 95% interval, by degrees of freedom from 1. */
const T_95 = [12.71, 4.3, 3.18, 2.78, 2.57, 2.45, 2.36, 2.31, 2.26, 2.23];

export function summarise(
  { commodity, ripeness }: AssayRequest,
  samples: readonly Sample[],
): Omit<Measurements, 'commodityMismatch'> {
  const sizesMm = samples.flatMap((sample) => sample.sizeMm ?? []);
  const colours = samples.map((sample) => sample.colour);
  return {
    itemCount: commodity === 'black_pepper' ? 0 : samples.length,
    sizedCount: sizesMm.length,
    sizeP10Mm: sizesMm.length > 0 ? roundToTenth(quantile(sizesMm, 0.1)) : null,
    sizeHistogram: histogram(sizesMm),
    ...scoreColour(commodity, ripeness, colours),
    defects: defectsByType(samples),
    defectMarginPct: samples.length > 1 ? roundToTenth(100 * defectMargin(samples)) : null,
  };
}

function histogram(sizesMm: readonly number[]): Measurements['sizeHistogram'] {
  const bins = Map.groupBy(sizesMm, (size) => Math.floor(size / SIZE_BIN_MM) * SIZE_BIN_MM);
  return [...bins]
    .map(([mm, sizes]) => ({ mm, pct: roundToTenth((100 * sizes.length) / sizesMm.length) }))
    .sort((a, b) => a.mm - b.mm);
}

function defectsByType(samples: readonly Sample[]): Measurements['defects'] {
  const total = sum(samples.map((sample) => sample.skinArea));
  const areas = new Map<DefectType, number>();
  for (const { skinArea, defects } of samples) {
    for (const { type, share } of defects) areas.set(type, (areas.get(type) ?? 0) + skinArea * share);
  }
  return [...areas]
    .map(([type, area]) => ({ type, pct: roundToTenth((100 * area) / total) }))
    .filter((defect) => defect.pct > 0)
    .sort((a, b) => b.pct - a.pct || a.type.localeCompare(b.type));
}

function defectArea({ skinArea, defects }: Sample): number {
  return skinArea * sum(defects.map((defect) => defect.share));
}

/** The ratio estimator's standard error, with each piece as one draw from the lot. */
function defectMargin(samples: readonly Sample[]): number {
  const count = samples.length;
  const skinArea = sum(samples.map((sample) => sample.skinArea));
  const share = sum(samples.map(defectArea)) / skinArea;
  const squares = sum(samples.map((sample) => (defectArea(sample) - share * sample.skinArea) ** 2));
  const t = T_95[count - 2] ?? 1.96 + 2.6 / (count - 1);
  return Math.min(1, (t * Math.sqrt((squares * count) / (count - 1))) / skinArea);
}
