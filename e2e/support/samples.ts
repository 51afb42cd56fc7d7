import { renderScene, type SceneOptions } from '@horti/assay/scenes';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

let nextSeed = 1;

/** Rendered photos of sound lemons beside the scale card. No two are alike, so any seller may use them. */
export async function lemonPhotos(count: number, options: Partial<SceneOptions> = {}): Promise<PhotoFile[]> {
  const photos: PhotoFile[] = [];
  for (let side = 1; side <= count; side++) {
    const { jpeg } = await renderScene({
      commodity: 'lemon',
      seed: nextSeed++,
      width: 960,
      count: 6,
      sizeMm: 64,
      defectPct: 0,
      ...options,
    });
    photos.push({ name: `side${side}.jpg`, mimeType: 'image/jpeg', buffer: jpeg });
  }
  return photos;
}

let idPhoto: Promise<PhotoFile[]> | undefined;

/** Any picture will do for an ID: a person looks at it, and no test does. */
export function sampleIdPhoto(): Promise<PhotoFile[]> {
  idPhoto ??= lemonPhotos(1, { width: 400, count: 1, card: false });
  return idPhoto;
}

/** A made-up CPF with the right check digits. */
export function sampleCpf(serial: number): string {
  const digits = [...String(100_200_000 + serial)].map(Number);
  while (digits.length < 11) {
    const sum = digits.reduce((total, digit, index) => total + digit * (digits.length + 1 - index), 0);
    digits.push(((sum * 10) % 11) % 10);
  }
  return digits.join('');
}
