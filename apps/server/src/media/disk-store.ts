import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../platform/index.ts';

export function diskMediaStore(folder: string): MediaStore {
  // Subfolders keep any one directory small.
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    get: (name) => readFile(pathOf(name)),
  };
}
