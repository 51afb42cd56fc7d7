import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { type AssayOutcome, assayPhotos, type Ripeness, type ScaleReference, type UnusableReason } from '@horti/assay';
import { decideGrade, type GradeRule, totalDefectPct } from '@horti/core';
import { isCommodityId, STARTER_CATALOGUE } from '../catalogue/index.ts';
import { CommandError } from '../platform/index.ts';

export interface AssayFlags {
  commodity: string;
  ripeness?: Ripeness;
  declaredSize?: number;
  reference?: ScaleReference;
  each?: boolean;
  json?: boolean;
  out?: string;
}

interface Verdict {
  usable: boolean;
  reason?: UnusableReason;
  /** The photo to retake. */
  photo?: string;
  grade: string | null;
  itemCount: number;
  colourScore: number | null;
  sizeP10Mm: number | null;
  sizeHistogram: { mm: number; pct: number }[];
  defects: { type: string; pct: number }[];
}

/** Grades photos by the starter grid, with no server. An unusable photo is a result, not a failure. */
export async function assay(paths: string[], flags: AssayFlags): Promise<void> {
  const { commodity, ripeness, reference } = flags;
  if (!isCommodityId(commodity)) {
    throw new CommandError(
      `Unknown commodity "${commodity}". Choose one of: ${Object.keys(STARTER_CATALOGUE).join(', ')}.`,
    );
  }

  // The HEIC decoder reports a damaged file through the console, which must not break the lines that scripts read.
  console.log = console.error;
  const markedNames = new Set<string>();
  for (const group of flags.each ? paths.map((path) => [path]) : [paths]) {
    const photos = await Promise.all(group.map(async (path) => ({ bytes: await readPhoto(path), reference })));
    const outcome = await assayPhotos({ commodity, ripeness, photos });
    if (outcome.usable && flags.out !== undefined)
      await saveMarked(flags.out, group, outcome.markedPhotos, markedNames);

    const verdict = judge(outcome, group, STARTER_CATALOGUE[commodity].grades, flags.declaredSize ?? null);
    const name = flags.each && verdict.usable ? `${group[0]}: ` : '';
    process.stdout.write(`${flags.json ? JSON.stringify(verdict) : name + describe(verdict)}\n`);
  }
}

function judge(outcome: AssayOutcome, paths: string[], grades: GradeRule[], declaredSizeMm: number | null): Verdict {
  if (!outcome.usable) {
    const [problem] = outcome.problems;
    const nothing = { grade: null, itemCount: 0, colourScore: null, sizeP10Mm: null, sizeHistogram: [], defects: [] };
    return { usable: false, reason: problem?.reason, photo: paths[problem?.photoIndex ?? 0], ...nothing };
  }
  const { measurements } = outcome;
  const { grade } = decideGrade(grades, { ...measurements, sizeMm: measurements.sizeP10Mm ?? declaredSizeMm });
  return { usable: true, grade, ...measurements };
}

function describe({ usable, reason, photo, grade, itemCount, colourScore, sizeP10Mm, defects }: Verdict): string {
  if (!usable) return `${photo}: unusable (${reason?.replaceAll('_', ' ')})`;
  const size = sizeP10Mm === null ? 'not measured (no scale in the photos)' : `${sizeP10Mm} mm (10th percentile)`;
  const byType = defects.length === 0 ? '' : ` (${defects.map(({ type, pct }) => `${type} ${pct}%`).join(', ')})`;
  return `grade ${grade}; pieces ${itemCount}; colour ${colourScore}; defects ${totalDefectPct(defects)}%${byType}; size ${size}`;
}

function readPhoto(path: string): Promise<Buffer> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot read ${path} (${error.code}).`);
  });
}

async function saveMarked(folder: string, paths: string[], marked: Uint8Array[], taken: Set<string>): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [index, bytes] of marked.entries()) {
    // Photos from different folders may share a name.
    const stem = parse(paths[index] ?? '').name;
    const name = taken.has(stem) ? `${stem}-${taken.size + 1}` : stem;
    taken.add(name);
    await writeFile(join(folder, `${name}.marked.jpg`), bytes);
  }
}
