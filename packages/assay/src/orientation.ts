import { brightness, openPicture, type Picture, type Point, readPicture, stretch } from './picture.ts';
import { sum } from './statistics.ts';

const THUMBNAIL_PX = 32;

/**
 * The clockwise quarter turns that bring the photo's brighter side to the top. Networks answer a little differently
 * for a turned picture, so every photo is judged this way up and the way the phone was held cannot matter.
 */
export async function standardTurns(photo: Picture): Promise<number> {
  const grey = brightness(await stretch(photo, THUMBNAIL_PX, THUMBNAIL_PX));
  const middle = (THUMBNAIL_PX - 1) / 2;
  const rightwards = sum(grey.map((value, at) => value * ((at % THUMBNAIL_PX) - middle)));
  const downwards = sum(grey.map((value, at) => value * (Math.floor(at / THUMBNAIL_PX) - middle)));
  if (Math.abs(downwards) > Math.abs(rightwards)) return downwards > 0 ? 2 : 0;
  return rightwards > 0 ? 3 : 1;
}

export async function turnPicture(picture: Picture, quarters: number): Promise<Picture> {
  return quarters % 4 === 0 ? picture : readPicture(openPicture(picture).rotate(90 * quarters));
}

/** Where a point of `picture` lies once the picture is turned clockwise. */
export function turnPoint(point: Point, { width, height }: Picture, quarters: number): Point {
  const { x, y } = point;
  return [point, { x: height - y, y: x }, { x: width - x, y: height - y }, { x: y, y: width - x }][quarters % 4]!;
}
