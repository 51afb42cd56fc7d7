import { createHmac, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const KEY_BYTES = 32;

export interface Secrets {
  sessionKey: Buffer;
  idPhotoKey: Buffer;
  /** A keyed digest, for values such as sign-in codes that are too short to survive a plain hash. */
  digest(text: string): string;
}

/** One random secret, made on the first start, from which a key for each use is derived. */
export async function loadSecrets(dataFolder: string): Promise<Secrets> {
  const path = join(dataFolder, 'secret');
  await createOnce(path, randomBytes(KEY_BYTES));
  const secret = await readFile(path);

  const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', secret, '', use, KEY_BYTES));
  const digestKey = derive('digests');
  return {
    sessionKey: derive('sessions'),
    idPhotoKey: derive('id-photos'),
    digest: (text) => createHmac('sha256', digestKey).update(text).digest('base64url'),
  };
}

/** Linking a finished file into place means that neither a crash nor a second node can leave half a secret. */
async function createOnce(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, bytes, { mode: 0o600, flush: true });
  try {
    await link(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}
