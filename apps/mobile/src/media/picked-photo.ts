import { PHOTO_SIDE_PX, type PhotoPurpose } from '@horti/core';

/** A photo on the device, as the camera or the picker gave it. */
export interface PickedPhoto {
  uri: string;
  name: string;
  /** From the picker's EXIF on phones. The web reads it from the file instead. */
  focalLength35Mm?: number;
}

/** What the phone and web twins each provide. */
export interface PhotoSource {
  /** Resolves with nothing if the user backs out. */
  choose(limit: number): Promise<PickedPhoto[]>;
  /** Shrinks the photo, uploads it, and resolves with its key. */
  upload(photo: PickedPhoto, purpose: PhotoPurpose, onProgress: (share: number) => void): Promise<string>;
}

export const JPEG_QUALITY = 0.88;

export function shrunkSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, PHOTO_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function focalLengthOf(exif: Record<string, unknown> | null | undefined): number | undefined {
  // Android and iOS spell the tag differently.
  return Number(exif?.FocalLengthIn35mmFilm ?? exif?.FocalLenIn35mmFilm) || undefined;
}
