import { z } from 'zod';

export const UNCLASSIFIED = 'UNCLASSIFIED';

export const gradeRuleSchema = z.object({
  code: z.string(),
  minSizeMm: z.number().meta({ description: 'Zero for a grade with no size threshold.' }),
  maxDefectPct: z.number(),
  minColourScore: z.number(),
  maxRotPct: z.number().nullable().meta({ description: 'A tighter cap on rot and mould together.' }),
});
export type GradeRule = z.output<typeof gradeRuleSchema>;

export const missedThresholdSchema = z.object({
  threshold: z.enum(['size', 'defects', 'rot', 'colour']),
  limit: z.number(),
  actual: z.number().nullable(),
});
export type MissedThreshold = z.output<typeof missedThresholdSchema>;

export interface GradedFigures {
  /** The measured 10th percentile, else the declared size, else null. */
  sizeMm: number | null;
  colourScore: number;
  defects: readonly { type: string; pct: number }[];
}

export interface Grading {
  grade: string;
  /** Why the next grade up was missed. Null for the top grade. */
  nextGrade: { code: string; missed: MissedThreshold[] } | null;
}

const ROT_TYPES: readonly string[] = ['rot', 'mould'];

/** The best grade whose every threshold is met. Grades are ordered best first, and thresholds are inclusive. */
export function decideGrade(grades: readonly GradeRule[], figures: GradedFigures): Grading {
  let nextGrade: Grading['nextGrade'] = null;
  for (const rule of grades) {
    const missed = missedThresholds(rule, figures);
    if (missed.length === 0) return { grade: rule.code, nextGrade };
    nextGrade = { code: rule.code, missed };
  }
  return { grade: UNCLASSIFIED, nextGrade };
}

/** Rounded to hundredths, so that 0.1 + 0.2 meets a limit of 0.3. */
export function totalDefectPct(defects: GradedFigures['defects']): number {
  return Math.round(defects.reduce((sum, { pct }) => sum + pct, 0) * 100) / 100;
}

function missedThresholds(rule: GradeRule, { sizeMm, colourScore, defects }: GradedFigures): MissedThreshold[] {
  const defectPct = totalDefectPct(defects);
  const rotPct = totalDefectPct(defects.filter(({ type }) => ROT_TYPES.includes(type)));

  const missed: MissedThreshold[] = [];
  if ((sizeMm ?? 0) < rule.minSizeMm) missed.push({ threshold: 'size', limit: rule.minSizeMm, actual: sizeMm });
  if (defectPct > rule.maxDefectPct) missed.push({ threshold: 'defects', limit: rule.maxDefectPct, actual: defectPct });
  if (rule.maxRotPct !== null && rotPct > rule.maxRotPct)
    missed.push({ threshold: 'rot', limit: rule.maxRotPct, actual: rotPct });
  if (colourScore < rule.minColourScore)
    missed.push({ threshold: 'colour', limit: rule.minColourScore, actual: colourScore });
  return missed;
}
