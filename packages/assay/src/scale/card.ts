/**
 * The scale card's design, shared by the PDF, the scene renderer and the detector.
 * Millimetres from the card's top left corner, y downwards. Printed cards outlive releases: never move a marker.
 */

export interface CardRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CardMarker extends CardRect {
  /** Its number in OpenCV's `DICT_4X4_50`. */
  id: number;
  /** The 4 by 4 code inside the black border, row by row; 1 is white. */
  code: string;
}

export interface CardInk extends CardRect {
  /** sRGB, as `#rrggbb`. */
  colour: string;
}

export const CARD_WIDTH_MM = 160;
export const CARD_HEIGHT_MM = 112;
export const BRAND_COLOUR = '#5B1A63';

const MARKER_MM = 36;
const MARKER_CELLS = 6;
const MARGIN_MM = 7;
const RIGHT_MM = CARD_WIDTH_MM - MARGIN_MM - MARKER_MM;
const BOTTOM_MM = CARD_HEIGHT_MM - MARGIN_MM - MARKER_MM;
const MARKER_SIZE = { width: MARKER_MM, height: MARKER_MM };

export const MARKER_CELL_MM = MARKER_MM / MARKER_CELLS;

export const CARD_MARKERS: readonly CardMarker[] = [
  { id: 21, code: '1011000000101011', x: MARGIN_MM, y: MARGIN_MM, ...MARKER_SIZE },
  { id: 29, code: '0011010001101111', x: RIGHT_MM, y: MARGIN_MM, ...MARKER_SIZE },
  { id: 38, code: '0000110111110110', x: RIGHT_MM, y: BOTTOM_MM, ...MARKER_SIZE },
  { id: 43, code: '0011100010110010', x: MARGIN_MM, y: BOTTOM_MM, ...MARKER_SIZE },
];

export const GREY_PATCH: CardInk = { x: 51, y: MARGIN_MM, width: 58, height: MARKER_MM, colour: '#999999' };
export const NAME_PLATE: CardInk = { x: 51, y: BOTTOM_MM, width: 58, height: MARKER_MM, colour: BRAND_COLOUR };
export const RULER: CardRect = { x: 30, y: 51, width: 100, height: 5 };

const BLACK = '#000000';
const TICK_WIDTH_MM = 0.2;

/** Everything printed on the card but its lettering, as rectangles that do not overlap. */
export function cardInks(): CardInk[] {
  return [...CARD_MARKERS.flatMap(markerCells), GREY_PATCH, NAME_PLATE, ...rulerTicks()];
}

/** Clockwise from the top left, the order in which OpenCV reports a marker's corners. */
export function cornersOf({ x, y, width, height }: CardRect): { x: number; y: number }[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function markerCells({ code, x, y }: CardMarker): CardInk[] {
  const cells: CardInk[] = [];
  const codeCells = MARKER_CELLS - 2;
  for (let row = 0; row < MARKER_CELLS; row++) {
    for (let column = 0; column < MARKER_CELLS; column++) {
      const isBorder = Math.min(row, column) === 0 || Math.max(row, column) > codeCells;
      if (!isBorder && code[(row - 1) * codeCells + column - 1] === '1') continue;
      const size = MARKER_CELL_MM;
      cells.push({ x: x + column * size, y: y + row * size, width: size, height: size, colour: BLACK });
    }
  }
  return cells;
}

function rulerTicks(): CardInk[] {
  return Array.from({ length: RULER.width + 1 }, (_, mm) => {
    const share = mm % 10 === 0 ? 1 : mm % 5 === 0 ? 0.7 : 0.45;
    const x = RULER.x + mm - TICK_WIDTH_MM / 2;
    return { x, y: RULER.y, width: TICK_WIDTH_MM, height: RULER.height * share, colour: BLACK };
  });
}
