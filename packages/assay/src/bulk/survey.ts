import { type Colour, toLab } from '../colour/lab.ts';
import type { FaultMap } from '../marks.ts';
import type { Sample } from '../measurements.ts';
import { fitWithin, openPicture, type Picture, readPicture } from '../picture.ts';
import { fillPolygon } from '../pieces/polygon.ts';
import type { Scale } from '../scale/index.ts';
import { clamp, mean, quantile } from '../statistics.ts';
import type { Survey } from '../survey.ts';
import { findHeaps } from './heap.ts';

const WORKING_SIDE_PX = 640;
/** A heap is sampled in squares, whose spread gives the margin of error. */
const PATCH_PX = 80;
/** Wipes out glints on single corns, which are as pale as mould but far smaller. */
const GLINT_PX = 3;
/** How much lighter than the typical corn, in L*, a pixel must be to be something else. */
const MOULD_LIGHTNESS_STEP = 20;
const FOREIGN_LIGHTNESS_STEP = 34;
/** Mould is white, grey or green. Stalks, husks and straw are tan. */
const MOST_MOULD_CHROMA = 10;
const GREEN_FROM_DEG = 115;
/** In a* and b*. Pale pixels this near the table's colour are the table, seen between corns. */
const GROUND_TOLERANCE = 5;
/** Well dried pepper is near black; pale corns are immature or light. The colour score falls between these L*. */
const CORN_LIGHTNESS = { best: 28, worst: 60 };

type Matter = 'corn' | 'ground' | 'mould' | 'foreign_matter';

/** Judges black pepper as a mass, by rules of colour: no real photos of it were at hand to learn from. */
export async function surveyBulk(photo: Picture, scale: Scale | null): Promise<Survey> {
  const picture = await fitWithin(photo, WORKING_SIDE_PX);
  const { width, height } = picture;
  const photoPxPerPx = photo.width / width;
  const card = (scale?.cardOutline ?? []).map(({ x, y }) => ({ x: x / photoPxPerPx, y: y / photoPxPerPx }));
  const heaps = await findHeaps(picture, card);
  if (heaps.length === 0) return { samples: [], marks: { outlines: [], faults: [] }, recognitions: [] };

  // The outline, not the heap's dark pixels: a patch of mould is a hole in those.
  const masks = heaps.map((heap) => fillPolygon(heap.outline, width, height));
  const { pixels } = await readPicture(openPicture(picture).median(GLINT_PX));
  const colours = Array.from({ length: width * height }, (_, at) =>
    toLab(pixels, at, scale?.whiteBalanceGains ?? null),
  );
  const inHeap = colours.map((_, at) => masks.some((mask) => mask[at]));
  const matters = sortMatter(colours, inHeap);

  const patches = Map.groupBy(
    [...matters.keys()].filter((at) => matters[at] !== 'ground'),
    (at) => Math.floor(at / width / PATCH_PX) * width + Math.floor((at % width) / PATCH_PX),
  );
  const faultMap = (type: 'mould' | 'foreign_matter'): FaultMap => {
    const chances = Float32Array.from(matters, (matter) => Number(matter === type));
    return { chances, width, origin: { x: 0, y: 0 }, photoPxPerPx, type };
  };
  return {
    samples: [...patches.values()].map((patch) => describePatch(patch, matters, colours)),
    marks: {
      outlines: heaps.map(({ outline }) => outline.map(({ x, y }) => ({ x: x * photoPxPerPx, y: y * photoPxPerPx }))),
      faults: [faultMap('mould'), faultMap('foreign_matter')],
    },
    recognitions: [],
  };
}

function sortMatter(colours: readonly Colour[], inHeap: readonly boolean[]): Matter[] {
  const corn = medianColour(colours.filter((_, at) => inHeap[at]));
  const outside = colours.filter((_, at) => !inHeap[at]);
  const ground = outside.length > 0 ? medianColour(outside) : null;
  return colours.map((colour, at) => {
    if (!inHeap[at]) return 'ground';
    const step = colour.lightness - corn.lightness;
    if (step < MOULD_LIGHTNESS_STEP) return 'corn';
    if (ground && colour.lightness < ground.lightness && tintGap(colour, ground) < GROUND_TOLERANCE) return 'ground';
    if (colour.chroma < MOST_MOULD_CHROMA || Math.abs(colour.hueDeg) > GREEN_FROM_DEG) return 'mould';
    return step < FOREIGN_LIGHTNESS_STEP ? 'corn' : 'foreign_matter';
  });
}

function medianColour(colours: readonly Colour[]): Colour {
  const median = (part: keyof Colour): number =>
    quantile(
      colours.map((colour) => colour[part]),
      0.5,
    );
  return { lightness: median('lightness'), chroma: median('chroma'), hueDeg: median('hueDeg') };
}

/** The distance in a* and b* between a colour and the ground as it would look in that colour's shade. */
function tintGap(colour: Colour, ground: Colour): number {
  const shaded = (ground.chroma * (colour.lightness + 16)) / (ground.lightness + 16);
  const angle = ((colour.hueDeg - ground.hueDeg) * Math.PI) / 180;
  return Math.hypot(colour.chroma * Math.cos(angle) - shaded, colour.chroma * Math.sin(angle));
}

function describePatch(patch: readonly number[], matters: readonly Matter[], colours: readonly Colour[]): Sample {
  const shareOf = (matter: Matter): number => patch.filter((at) => matters[at] === matter).length / patch.length;
  const { best, worst } = CORN_LIGHTNESS;
  const quality = mean(patch.map((at) => clamp((worst - colours[at]!.lightness) / (worst - best), 0, 1)));
  return {
    skinArea: patch.length / matters.length,
    defects: (['mould', 'foreign_matter'] as const).map((type) => ({ type, share: shareOf(type) })),
    colour: { hueDeg: medianColour(patch.map((at) => colours[at]!)).hueDeg, quality },
    sizeMm: null,
  };
}
