import { availableParallelism } from 'node:os';
import type { SceneOptions } from '@horti/assay/scenes';
import { MIN_LOT_PHOTOS } from '@horti/core';
import { Tinypool } from 'tinypool';
import { storePhoto } from '../media/index.ts';
import { canonicalJson, type Exchange } from '../platform/index.ts';

const MAX_RENDER_THREADS = 3;
const IDLE_THREAD_MS = 5000;

let renderers: Tinypool | undefined;

/** Four rendered photos that anyone may list: a full crate, then three trays. Each set is drawn once and kept. */
export async function samplePhotos(exchange: Exchange, scene: SceneOptions): Promise<string[]> {
  const name = canonicalJson(scene);
  const kept = await exchange.db
    .selectFrom('sampleSets')
    .select('photoKeys')
    .where('name', '=', name)
    .executeTakeFirst();
  if (kept) return kept.photoKeys;

  const photoKeys = await Promise.all(
    Array.from({ length: MIN_LOT_PHOTOS }, async (_, side) => {
      const bytes = await render({
        backdrop: scene.seed,
        ...scene,
        seed: scene.seed * MIN_LOT_PHOTOS + side,
        layout: side === 0 ? 'crate' : 'tray',
      });
      return storePhoto(exchange, { ownerId: null, purpose: 'lot', bytes });
    }),
  );
  await exchange.db
    .insertInto('sampleSets')
    .values({ name, photoKeys })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return photoKeys;
}

/** Drawing blocks its thread, so it happens on others, which end when idle. */
function render(scene: SceneOptions): Promise<Uint8Array> {
  renderers ??= new Tinypool({
    filename: new URL('./render-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(availableParallelism(), MAX_RENDER_THREADS),
    idleTimeout: IDLE_THREAD_MS,
  });
  return renderers.run(scene);
}
