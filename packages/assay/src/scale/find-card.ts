import sharp from 'sharp';
import { CARD_MARKERS, type CardMarker, cornersOf, MARKER_CELL_MM } from './card.ts';
import { detectMarkers, fitHomography, type SeenMarker } from './opencv.ts';
import { between, distance, mean, meanPoint, type Point } from './outline.ts';
import { lightAt, luminance, type Picture } from './picture.ts';

export interface SeenCard {
  /** Marker corners, in millimetres on the card and where the picture shows them. */
  cardPoints: Point[];
  picturePoints: Point[];
  toPicture: (cardPoint: Point) => Point;
}

/** One marker may be hidden. Fewer than three fix the card's tilt too loosely. */
const FEWEST_MARKERS = 3;
/** A small copy is quick to search and less blurred; a card that is far away needs the larger one. */
const SEARCH_SIDES_PX = [800, 1600];
/** Markers that miss the card's layout by more than this are another object, or a card that is not lying flat. */
const ROUGH_MISFIT_MM = 2.5;
const FINE_MISFIT_MM = 0.6;
const EDGE_PROBES = 13;
const PROBE_STEPS = 16;
/** A probe stays within the marker's black border and the white margin around it. */
const PROBE_REACH_MM = 0.55 * MARKER_CELL_MM;

export async function findCard(picture: Picture): Promise<SeenCard | null> {
  for (const sidePx of SEARCH_SIDES_PX) {
    const card = await cardAmong(picture, await searchMarkers(picture, sidePx));
    if (card || sidePx >= Math.max(picture.width, picture.height)) return card;
  }
  return null;
}

async function searchMarkers({ pixels, width, height }: Picture, sidePx: number): Promise<SeenMarker[]> {
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const markers = await detectMarkers(data, info.width, info.height);
  return markers.map(({ id, corners }) => ({
    id,
    corners: corners.map(({ x, y }) => ({ x: (x * width) / info.width, y: (y * height) / info.height })),
  }));
}

/** Tries every way to pick the card's markers from those seen, fullest first, since a photo may show two cards. */
async function cardAmong(picture: Picture, seen: readonly SeenMarker[]): Promise<SeenCard | null> {
  let choices: { marker: CardMarker; corners: Point[] }[][] = [[]];
  for (const marker of CARD_MARKERS) {
    const sightings = seen.filter(({ id }) => id === marker.id).slice(0, 3);
    choices = choices.flatMap((chosen) => [
      ...sightings.map(({ corners }) => [...chosen, { marker, corners }]),
      chosen,
    ]);
  }
  for (const chosen of choices.filter(({ length }) => length >= FEWEST_MARKERS).sort((a, b) => b.length - a.length)) {
    const cardPoints = chosen.flatMap(({ marker }) => cornersOf(marker));
    let card = await fitCard(
      cardPoints,
      chosen.flatMap(({ corners }) => corners),
      ROUGH_MISFIT_MM,
    );
    for (const misfitMm of [ROUGH_MISFIT_MM, FINE_MISFIT_MM]) {
      if (!card) break;
      const { toPicture } = card;
      card = await fitCard(
        cardPoints,
        chosen.flatMap(({ marker }) => exactCorners(picture, marker, toPicture)),
        misfitMm,
      );
    }
    if (card) return card;
  }
  return null;
}

async function fitCard(cardPoints: Point[], picturePoints: Point[], misfitMm: number): Promise<SeenCard | null> {
  if (!picturePoints.every(({ x, y }) => Number.isFinite(x + y))) return null;
  const toPicture = await fitHomography(cardPoints, picturePoints);
  if (!toPicture) return null;
  const pxPerMm = distance(picturePoints[0]!, picturePoints[2]!) / distance(cardPoints[0]!, cardPoints[2]!);
  const misfitPx = Math.sqrt(
    mean(cardPoints.map((point, index) => distance(toPicture(point), picturePoints[index]!) ** 2)),
  );
  return misfitPx <= misfitMm * pxPerMm ? { cardPoints, picturePoints, toPicture } : null;
}

/**
 * Finds a marker's corners from its four sides, which blur does not round off. Ink that spreads, or a camera's tone
 * curve, moves all four sides alike, so the marker is given back its known size.
 */
function exactCorners(picture: Picture, marker: CardMarker, toPicture: SeenCard['toPicture']): Point[] {
  const corners = cornersOf(marker);
  const sides = corners.map((from, side) => sideOffsetsMm(picture, from, corners[(side + 1) % 4]!, toPicture));
  const growthMm = mean(sides.flat());
  const centre = meanPoint(corners);
  return corners.map(({ x, y }, corner) => {
    const [leaving, arriving] = [sides[corner]![0] - growthMm, sides[(corner + 3) % 4]![1] - growthMm];
    const [outX, outY] = corner % 2 === 0 ? [arriving, leaving] : [leaving, arriving];
    return toPicture({ x: x + Math.sign(x - centre.x) * outX, y: y + Math.sign(y - centre.y) * outY });
  });
}

/** How far outside its expected place one side of a marker lies, at its two ends. */
function sideOffsetsMm(picture: Picture, from: Point, to: Point, toPicture: SeenCard['toPicture']): [number, number] {
  const length = distance(from, to);
  const outward = { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
  const probes = Array.from({ length: EDGE_PROBES }, (_, probe) => {
    const fromMiddle = 0.7 * (probe / (EDGE_PROBES - 1) - 0.5);
    const { x, y } = between(from, to, 0.5 + fromMiddle);
    const profile = Array.from({ length: PROBE_STEPS + 1 }, (_, step) => {
      const outMm = PROBE_REACH_MM * ((2 * step) / PROBE_STEPS - 1);
      return luminance(lightAt(picture, toPicture({ x: x + outward.x * outMm, y: y + outward.y * outMm })));
    });
    return { fromMiddle, offsetMm: PROBE_REACH_MM * (2 * halfWayUp(profile) - 1) };
  }).filter(({ offsetMm }) => Number.isFinite(offsetMm));

  const meanPlace = mean(probes.map(({ fromMiddle }) => fromMiddle));
  const meanOffset = mean(probes.map(({ offsetMm }) => offsetMm));
  const slope =
    mean(probes.map(({ fromMiddle, offsetMm }) => (fromMiddle - meanPlace) * (offsetMm - meanOffset))) /
    mean(probes.map(({ fromMiddle }) => (fromMiddle - meanPlace) ** 2));
  return [meanOffset - slope * (0.5 + meanPlace), meanOffset + slope * (0.5 - meanPlace)];
}

/** Where along a profile from ink to paper, 0 to 1, the light last rises past the middle. NaN if it shows no edge. */
function halfWayUp(profile: readonly number[]): number {
  const [ink, paper] = [Math.min(...profile), profile.at(-1)!];
  if (paper < 1.5 * ink) return Number.NaN;
  const middle = (ink + paper) / 2;
  const step = profile.findLastIndex((light) => light < middle);
  return (step + (middle - profile[step]!) / (profile[step + 1]! - profile[step]!)) / PROBE_STEPS;
}
