import { clamp, mean, quantile, sum } from '../statistics.ts';
import type { CommodityId, Ripeness } from '../types.ts';
import type { Colour } from './lab.ts';
import { type HueRange, PALETTES, type Palette } from './palettes.ts';

export interface PieceColour {
  hueDeg: number;
  /** From 0 to 1: how much of the skin has a natural hue, and how vivid it is. */
  quality: number;
}

/** The hue of anything greyer than this is noise. */
const LEAST_CHROMA_FOR_HUE = 10;
/** Credit falls to nothing this far outside a range of hues. */
const NATURAL_HUE_FADE_DEG = 25;
const STAGE_HUE_FADE_DEG = 60;
/** Lighting alone moves a hue this much, and stages shade into each other. */
const STAGE_SLACK_DEG = 5;

export function describeColour(commodity: CommodityId, skin: readonly Colour[]): PieceColour {
  const palette = PALETTES[commodity];
  // The darkest and lightest pixels are shade and glare.
  const lit = skin.toSorted((a, b) => a.lightness - b.lightness);
  const middle = lit.slice(Math.floor(lit.length * 0.2), Math.ceil(lit.length * 0.9));
  const natural = mean(
    middle.map(({ chroma, hueDeg }) =>
      chroma < LEAST_CHROMA_FOR_HUE ? 1 : credit(hueDeg, palette.hues, NATURAL_HUE_FADE_DEG),
    ),
  );
  const saturation = mean(middle.map(({ chroma, lightness }) => chroma / (lightness + 16)));
  const vividness = saturation >= palette.leastSaturation ? 1 : saturation / palette.leastSaturation;
  const hues = middle.map((colour) => colour.hueDeg);
  return { hueDeg: quantile(hues, 0.5), quality: natural * vividness };
}

/** The mean over pieces of colour quality times fit to the declared stage, or else to the stage that most show. */
export function scoreColour(
  commodity: CommodityId,
  declared: Ripeness | undefined,
  pieces: readonly PieceColour[],
): { colourScore: number; colourStage: Ripeness | null } {
  const palette = PALETTES[commodity];
  const hues = pieces.map((piece) => piece.hueDeg);
  const colourStage = stageOf(palette, quantile(hues, 0.5));
  const expected = stageHues(palette, palette.ripensUnseen ? null : (declared ?? colourStage));
  const total = sum(pieces.map(({ hueDeg, quality }) => quality * credit(hueDeg, expected, STAGE_HUE_FADE_DEG)));
  return { colourScore: Math.round((100 * total) / pieces.length), colourStage };
}

function stageOf({ turningHues }: Palette, hueDeg: number): Ripeness | null {
  if (!turningHues) return null;
  if (hueDeg < turningHues[0]) return 'ripe';
  return hueDeg > turningHues[1] ? 'green' : 'turning';
}

function stageHues({ turningHues }: Palette, stage: Ripeness | null): HueRange {
  if (!turningHues || !stage) return [-Infinity, Infinity];
  const [ripeDeg, greenDeg] = turningHues;
  const ranges: Record<Ripeness, HueRange> = {
    green: [greenDeg - STAGE_SLACK_DEG, Infinity],
    turning: [ripeDeg - STAGE_SLACK_DEG, greenDeg + STAGE_SLACK_DEG],
    ripe: [-Infinity, ripeDeg + STAGE_SLACK_DEG],
  };
  return ranges[stage];
}

function credit(hueDeg: number, [fromDeg, toDeg]: HueRange, fadeDeg: number): number {
  return clamp(1 - Math.max(fromDeg - hueDeg, hueDeg - toDeg) / fadeDeg, 0, 1);
}
