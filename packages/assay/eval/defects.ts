import { fileURLToPath } from 'node:url';
import { openNetwork, shippedNetworks } from '../src/networks.ts';
import { mean } from '../src/statistics.ts';
import { evenlySpaced, type Judged, judgeEach, type LabelledPhoto, readSet } from './photo-sets.ts';
import { percent, type Report, shareOf, tally } from './report.ts';

const PHOTOS_PER_CLASS = 60;
const DEFECTIVE_OVER_PCT = 1;
const FALSE_ALARM_OVER_PCT = 2;
/** The publishers' own labels, split as in the published comparisons: FGrade's middle stages are left out. */
const SOURCES = {
  lemon_good_bad: { sound: /^good/, defective: /^bad/ },
  fruitnet_100px: { sound: /^good/, defective: /^bad/ },
  vegnet: { sound: /ripe$/, defective: /old|dried|damaged/ },
  tomato_fgrade: { sound: /_[123]$/, defective: /_(8|9|10)$/ },
};

/** Each source is judged by a skin network that was trained without one pixel of it. */
export async function evaluateUnseenSources(folder: string, report: Report): Promise<void> {
  const accuracies: number[] = [];
  const allSound: Judged[] = [];
  for (const [source, labels] of Object.entries(SOURCES)) {
    const photos = await readSet(folder, `train/${source}`);
    const skin = openNetwork(fileURLToPath(new URL(`held-out/skin-without-${source}.onnx`, import.meta.url)));
    const judge = (label: RegExp): Promise<Judged[]> => {
      const matching = photos.filter((photo) => label.test(photo.label));
      return judgeEach(evenlySpaced(matching, PHOTOS_PER_CLASS), { ...shippedNetworks(), skin });
    };
    const [sound, defective] = [await judge(labels.sound), await judge(labels.defective)];
    const caught = shareOf(defective, (photo) => photo.defectPct > DEFECTIVE_OVER_PCT);
    const passed = shareOf(sound, (photo) => !photo.refusal && photo.defectPct <= DEFECTIVE_OVER_PCT);
    accuracies.push((caught + passed) / 2);
    allSound.push(...sound.filter((photo) => !photo.refusal));
    report.detail(
      `${source} held out: balanced accuracy; defective caught; sound passed; sound over 2%`,
      [(caught + passed) / 2, caught, passed, shareOf(sound, isFalseAlarm)].map(percent).join('; '),
    );
    if (source === 'lemon_good_bad') report.detail('Scarred lemons, held out: main type named', mainTypes(defective));
    await report.sheet(`${source}-sound`, sound, (photo) => (photo.refusal ? 100 : photo.defectPct));
    await report.sheet(`${source}-defective`, defective, (photo) => -photo.defectPct);
  }
  const accuracy = mean(accuracies);
  report.target('Sound against defective, unseen source, balanced accuracy', percent(accuracy), '90%', accuracy >= 0.9);
  const falseAlarms = tally(allSound, isFalseAlarm);
  report.target('Sound real fruit marked over 2%', falseAlarms, '5%', shareOf(allSound, isFalseAlarm) <= 0.05);
}

export async function evaluateRotMasks(folder: string, report: Report): Promise<void> {
  const judged = await judgeEach(await readSet(folder, 'measure/rot_masks'));
  const excess = ({ photo, defectPct }: Judged): number => defectPct - Number(photo.defect_pct_of_fruit);
  const error = (photo: Judged): number => Math.abs(excess(photo));
  const meanError = mean(judged.map(error));
  report.target('Defect area against real masks, mean error', `${meanError.toFixed(1)} points`, '5', meanError <= 5);
  for (const [label, photos] of Map.groupBy(judged, ({ photo }): LabelledPhoto['label'] => photo.label)) {
    const figures = [mean(photos.map(error)), mean(photos.map(excess))].map((points) => points.toFixed(1));
    report.detail(`rot_masks, ${label}: mean error; bias; main type named`, [...figures, mainTypes(photos)].join('; '));
  }
  const isMissed = (photo: Judged): boolean => !photo.refusal && photo.defectPct < 5;
  report.detail('rot_masks graded with under 5% defects', tally(judged, isMissed));
  await report.sheet('rot_masks', judged, error);
}

function isFalseAlarm(photo: Judged): boolean {
  return photo.defectPct > FALSE_ALARM_OVER_PCT;
}

function mainTypes(photos: readonly Judged[]): string {
  return [...Map.groupBy(photos, (photo) => photo.measurements?.defects[0]?.type ?? 'none')]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([type, named]) => `${type} ${named.length}`)
    .join(', ');
}
