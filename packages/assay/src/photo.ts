import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

/** Above any phone's default output (50 MP), and far below a pixel bomb. */
export const MAX_PHOTO_PIXELS = 64_000_000;

const READABLE_FORMATS: readonly string[] = ['jpeg', 'png', 'webp', 'heif'];

export type PhotoFault = 'not_an_image' | 'corrupt' | 'too_many_pixels';

export class UnreadablePhoto extends Error {
  readonly fault: PhotoFault;

  constructor(fault: PhotoFault, options?: ErrorOptions) {
    super(`Unreadable photo: ${fault}`, options);
    this.fault = fault;
  }
}

export interface DecodedPhoto {
  /** Upright sRGB, three bytes a pixel. */
  pixels: Buffer;
  width: number;
  height: number;
  /** The upright photo's width before it was shrunk. */
  originalWidth: number;
  exif: Buffer | undefined;
}

/** Reads a JPEG, PNG, WebP or HEIC by its bytes, shrunk to fit `maxSidePx`. Throws `UnreadablePhoto`. */
export async function decodePhoto(bytes: Uint8Array, maxSidePx: number): Promise<DecodedPhoto> {
  const header = await attempt('not_an_image', () => sharp(bytes, { limitInputPixels: false }).metadata());
  if (!READABLE_FORMATS.includes(header.format)) throw new UnreadablePhoto('not_an_image');
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw new UnreadablePhoto('too_many_pixels');

  const { data, info } = await attempt('corrupt', async () => {
    // sharp reads a HEIC's header, but its prebuilt libvips has no HEVC decoder.
    const image =
      header.compression === 'hevc' ? await openHeic(bytes) : sharp(bytes, { failOn: 'error' }).autoOrient();
    return image
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  });
  return {
    pixels: data,
    width: info.width,
    height: info.height,
    originalWidth: header.autoOrient.width,
    exif: header.exif,
  };
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function attempt<T>(fault: PhotoFault, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (cause) {
    throw new UnreadablePhoto(fault, { cause });
  }
}
