import { renderScene, type SceneOptions } from '@horti/assay/scenes';

export default async function render(options: SceneOptions): Promise<Uint8Array> {
  return (await renderScene(options)).jpeg;
}
