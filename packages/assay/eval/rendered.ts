import { assayPhotos, COMMODITY_IDS } from '../src/index.ts';
import { renderScene } from '../src/scenes/index.ts';
import { type Judged, totalDefectPct } from './photo-sets.ts';
import type { Report } from './report.ts';

const FIRST_SEED = 9000;
const DEFECT_PCTS = [0, 8];

/** Other seeds of the renderer that training used, so this shows that each commodity works and not how well. */
export async function evaluateRendered(_folder: string, report: Report): Promise<void> {
  const all: Judged[] = [];
  for (const commodity of COMMODITY_IDS) {
    const figures: string[] = [];
    for (const defectPct of DEFECT_PCTS) {
      const { jpeg, truth } = await renderScene({ commodity, defectPct, seed: FIRST_SEED + all.length });
      const outcome = await assayPhotos({ commodity, photos: [{ bytes: jpeg }] });
      const measurements = outcome.usable ? outcome.measurements : null;
      const marked = measurements ? totalDefectPct(measurements) : 0;
      const pieces = commodity === 'black_pepper' ? 0 : truth.pieces.length;
      figures.push(`${marked.toFixed(1)}/${truth.defectPct.toFixed(1)}%, ${measurements?.itemCount}/${pieces}`);
      all.push({
        photo: { path: '', commodity, label: truth.defectPct.toFixed(1) },
        refusal: outcome.usable ? null : (outcome.problems[0]?.reason ?? null),
        measurements,
        defectPct: marked,
        picture: (outcome.usable && outcome.markedPhotos[0]) || jpeg,
      });
    }
    report.detail(`Rendered ${commodity}: defects and pieces, found/true`, figures.join('; '));
  }
  await report.sheet('rendered', all, ({ photo, defectPct }) => Math.abs(defectPct - Number(photo.label)));
}
