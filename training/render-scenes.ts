// Writes generated scenes and their exact truth for training. Usage: node render-scenes.ts FOLDER COUNT
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { renderScene, type SceneOptions } from '../packages/assay/src/scenes/index.ts';
import { Random } from '../packages/assay/src/scenes/random.ts';
import { COMMODITY_IDS, type CommodityId } from '../packages/assay/src/types.ts';

/** Far above the seeds that the tests, the demo and the evaluation use. */
const FIRST_SEED = 700_000;
const PIECEWISE = COMMODITY_IDS.filter((commodity) => commodity !== 'black_pepper');
const VARIETIES: Partial<Record<CommodityId, string[]>> = {
  apple: ['gala', 'fuji', 'granny_smith'],
  avocado: ['hass'],
  bell_pepper: ['red', 'yellow', 'green'],
  garlic: ['white'],
  onion: ['red'],
  potato: ['red'],
};

function chooseOptions(index: number): SceneOptions {
  const seed = FIRST_SEED + index;
  const random = new Random(seed).fork();
  const commodity = PIECEWISE[index % PIECEWISE.length] as CommodityId;
  return {
    commodity,
    seed,
    width: 960,
    variety: random.pick([undefined, ...(VARIETIES[commodity] ?? [])]),
    ripeness: random.pick([undefined, undefined, 'green', 'turning', 'ripe'] as const),
    layout: random.pick(['tray', 'tray', 'tray', 'crate'] as const),
    defectPct: random.pick([0, 0, 2, 5, 12, 30]),
    spacing: random.pick([undefined, -0.2]),
    tiltDeg: random.between(0, 25),
  };
}

const [folder = '.', count = '0'] = process.argv.slice(2);
for (let index = 0; index < Number(count); index++) {
  const options = chooseOptions(index);
  const { jpeg, truth } = await renderScene(options);
  const layers = new Uint8Array(truth.width * truth.height * 3);
  for (const [at, id] of truth.pieceIds.entries()) {
    layers.set([Math.min(id, 255), truth.skin[at] ?? 0, truth.defects[at] ?? 0], at * 3);
  }
  const name = join(folder, `${options.commodity}-${index}`);
  await writeFile(`${name}.jpg`, jpeg);
  await sharp(layers, { raw: { width: truth.width, height: truth.height, channels: 3 } }).toFile(`${name}.png`);
}
