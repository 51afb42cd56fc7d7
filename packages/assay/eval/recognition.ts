import { mean } from '../src/statistics.ts';
import type { CommodityId } from '../src/types.ts';
import { evenlySpaced, isTraded, type Judged, judgeEach, type LabelledPhoto, readSet } from './photo-sets.ts';
import { type Report, shareOf, tally } from './report.ts';

const PHOTOS_PER_SET = 40;
const SHOP_BINS = 16;
const UNSEEN_PRODUCE_SETS = ['rot_masks', 'coin_sizes', 'potato_trays', 'fruits360_cutouts'];
const WRONG_DECLARATIONS: readonly CommodityId[] = ['banana', 'potato', 'tomato', 'lime', 'onion', 'apple', 'mango'];

export async function evaluateCounting(folder: string, report: Report): Promise<void> {
  const trays = await judgeEach(await readSet(folder, 'measure/potato_trays'));
  const miscount = ({ photo, measurements }: Judged): number =>
    Math.abs((measurements?.itemCount ?? 0) - Number(photo.count));
  const exact = trays.filter((tray) => miscount(tray) === 0).length;
  report.target('Pieces counted on potato_trays', `${exact} of ${trays.length} exact`, 'all', exact === trays.length);
  report.detail('potato_trays, unlabelled: mean % marked', mean(trays.map((tray) => tray.defectPct)).toFixed(1));
  await report.sheet('potato_trays', trays, miscount);
}

/** Only sources that training never opened count towards the targets. */
export async function evaluatePhotoChecks(folder: string, report: Report): Promise<void> {
  const isRefused = (photo: Judged): boolean => photo.refusal !== null;
  const isAccepted = (photo: Judged): boolean => photo.refusal === null;
  const isFlagged = (photo: Judged): boolean => photo.measurements?.commodityMismatch === true;

  const empty = await judgeEach(await readSet(folder, 'measure/markers'));
  report.target('Photos with no produce refused', tally(empty, isRefused), '95%', shareOf(empty, isRefused) >= 0.95);

  const produce: Judged[] = [];
  for (const name of UNSEEN_PRODUCE_SETS) {
    const judged = await judgeEach(evenlySpaced(await readSet(folder, `measure/${name}`), PHOTOS_PER_SET));
    produce.push(...judged);
    if (name === 'coin_sizes') {
      report.detail(
        'coin_sizes, unlabelled: marked over 2%',
        tally(judged, (photo) => photo.defectPct > 2),
      );
    }
    await report.sheet(`accepted-${name}`, judged, (photo) => (photo.refusal ? 101 : photo.defectPct));
  }
  report.target('Real produce accepted', tally(produce, isAccepted), '97%', shareOf(produce, isAccepted) >= 0.97);

  const traded = produce.filter((judged) => isAccepted(judged) && isTraded(judged.photo));
  const photos = evenlySpaced(traded, PHOTOS_PER_SET).map((judged) => judged.photo);
  const misdeclare = (photo: LabelledPhoto): CommodityId => {
    const own = photo.commodity.replace(/lemon|orange/, 'lime');
    const others = WRONG_DECLARATIONS.filter((id) => id !== own);
    return others[photos.indexOf(photo) % others.length] as CommodityId;
  };
  report.detail('True commodity flagged as another', tally(traded, isFlagged));
  report.detail('Wrong commodity flagged', tally(await judgeEach(photos, undefined, misdeclare), isFlagged));

  await evaluateKnownSources(folder, report);
}

async function evaluateKnownSources(folder: string, report: Report): Promise<void> {
  const shop = await readSet(folder, 'train/grocery_piles');
  const lemons = await readSet(folder, 'train/lemon_good_bad');
  const none = [...shop, ...lemons].filter((photo) => photo.commodity === 'none');
  const empty = await judgeEach(evenlySpaced(none, PHOTOS_PER_SET));
  report.detail(
    'Cartons and bare concrete refused (training sources)',
    tally(empty, (photo) => photo.refusal !== null),
  );

  const bins = await judgeEach(evenlySpaced(shop.filter(isTraded), SHOP_BINS));
  report.detail(
    'Shop bins accepted (training source)',
    tally(bins, (photo) => photo.refusal === null),
  );
  await report.sheet('grocery_piles', bins, (photo) => (photo.refusal ? 101 : photo.defectPct));
}
