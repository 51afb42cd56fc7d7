import sharp, { type Sharp } from 'sharp';

/** Upright sRGB, three bytes a pixel. */
export interface Picture {
  pixels: Buffer;
  width: number;
  height: number;
}

/** The pixel in column i and row j has its centre at (i + 0.5, j + 0.5). */
export interface Point {
  x: number;
  y: number;
}

export function openPicture({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function readPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function stretch(picture: Picture, width: number, height: number): Promise<Picture> {
  return readPicture(openPicture(picture).resize(width, height, { fit: 'fill', kernel: 'mitchell' }));
}

export function fitWithin(picture: Picture, longSidePx: number): Promise<Picture> {
  const scale = longSidePx / Math.max(picture.width, picture.height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return stretch(picture, scaled(picture.width), scaled(picture.height));
}

/** Rec. 601 brightness, 0 to 255. */
export function brightness({ pixels, width, height }: Picture): Float32Array {
  const grey = new Float32Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = 0.299 * pixels[at * 3]! + 0.587 * pixels[at * 3 + 1]! + 0.114 * pixels[at * 3 + 2]!;
  }
  return grey;
}
