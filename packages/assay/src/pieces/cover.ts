import type { Point } from '../picture.ts';
import type { Region } from './split.ts';

const FRAME_MARGIN_PX = 1.5;
const CONTACT_REACH_PX = 2;
/** Round pieces that merely touch share less of an outline than this. */
const LEAST_COVERING_SHARE = 0.1;
/** A piece that is hemmed in this far lies in a pile, at an unknown height. */
const MOST_CONTACT_SHARE = 0.55;
/** Along a shared edge the upper piece bulges as a circle would, and the lower one much less or inwards. */
const LEAST_BULGE_OF_CIRCLE = 0.3;

/** The regions whose whole outline is their own: not the frame's, and not that of a piece lying on top. */
export function findWhole(
  regions: readonly Region[],
  { width, height }: { width: number; height: number },
): Set<Region> {
  const owners = new Int16Array(width * height).fill(-1);
  for (const [index, { pixels }] of regions.entries()) for (const pixel of pixels) owners[pixel] = index;

  const touchesOther = (index: number, { x, y }: Point): boolean =>
    [-CONTACT_REACH_PX, 0, CONTACT_REACH_PX].some((dy, _, steps) =>
      steps.some((dx) => {
        const owner = owners[Math.floor(y + dy) * width + Math.floor(x + dx)] ?? -1;
        return owner !== -1 && owner !== index;
      }),
    );

  return new Set(
    regions.filter(({ outline }, index) => {
      if (outline.some(({ x, y }) => Math.min(x, y, width - x, height - y) < FRAME_MARGIN_PX)) return false;
      const contacts = outline.map((point) => touchesOther(index, point));
      if (contacts.filter(Boolean).length > MOST_CONTACT_SHARE * outline.length) return false;
      return !sharedEdges(outline, contacts).some((edge) => isPressedIn(edge, edge.length / outline.length));
    }),
  );
}

function sharedEdges(outline: readonly Point[], contacts: readonly boolean[]): Point[][] {
  const start = contacts.indexOf(false);
  const edges: Point[][] = [];
  for (let step = 1; step < outline.length; step++) {
    const at = (start + step) % outline.length;
    if (!contacts[at]) continue;
    if (!contacts.at(at - 1)) edges.push([]);
    edges.at(-1)!.push(outline[at]!);
  }
  return edges;
}

function isPressedIn(edge: readonly Point[], shareOfOutline: number): boolean {
  if (shareOfOutline < LEAST_COVERING_SHARE) return false;
  const [from, middle, to] = [edge[0]!, edge[edge.length >> 1]!, edge.at(-1)!];
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  // Outlines run clockwise on the screen, so outwards is to the left of the chord.
  const heightOverChord = ((middle.x - from.x) * dy - (middle.y - from.y) * dx) / (dx * dx + dy * dy);
  return heightOverChord < (LEAST_BULGE_OF_CIRCLE * Math.tan((Math.PI * shareOfOutline) / 2)) / 2;
}
