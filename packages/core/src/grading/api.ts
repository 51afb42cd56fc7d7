import { z } from 'zod';
import { id, idParams, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { LOCALES } from '../locale.ts';
import { gradeRuleSchema, missedThresholdSchema } from './grade.ts';

export const RIPENESS_STAGES = ['green', 'turning', 'ripe'] as const;
export type Ripeness = (typeof RIPENESS_STAGES)[number];

const defectType = z.enum(['rot', 'mould', 'spot', 'scar', 'bruise', 'foreign_matter', 'blemish']);
export type DefectType = z.output<typeof defectType>;

export const photoProblemSchema = z.object({
  photoIndex: z.number(),
  reason: z.enum(['unreadable', 'no_produce', 'blurred', 'too_dark', 'duplicate']),
});
export type PhotoProblem = z.output<typeof photoProblemSchema>;

/** Where the size behind a grade came from: a scale in the photos, the seller's word, or nowhere. */
export const sizeSource = z.enum(['measured', 'declared', 'none']);
export type SizeSource = z.output<typeof sizeSource>;

export const reportSchema = z
  .object({
    id,
    lotId: id,
    commodityId: z.string(),
    gridId: id,
    gridVersion: z.number(),
    grades: z.array(gradeRuleSchema).meta({ description: 'The grid as it stood when the lot was graded.' }),
    grade: z.string(),
    nextGrade: z.object({ code: z.string(), missed: z.array(missedThresholdSchema) }).nullable(),
    itemCount: z.number(),
    sizedCount: z.number(),
    sizeSource,
    sizeMm: z.number().nullable().meta({ description: 'The measured 10th percentile, or the declared size.' }),
    sizeHistogram: z.array(z.object({ mm: z.number(), pct: z.number() })),
    colourScore: z.number(),
    colourStage: z.enum(RIPENESS_STAGES).nullable(),
    defects: z.array(z.object({ type: defectType, pct: z.number() })),
    defectMarginPct: z.number().nullable(),
    commodityMismatch: z.boolean(),
    photoKeys: z.array(id),
    annotatedKeys: z.array(id),
    markColours: z
      .partialRecord(defectType, z.string())
      .meta({ description: "Each defect type's tint on the marked photos." }),
    reusedPhotos: z.array(z.object({ photoIndex: z.number(), firstUsedAt: timestamp })),
    usesSamplePhotos: z.boolean(),
    createdAt: timestamp,
    expiresAt: timestamp,
  })
  .meta({ id: 'QualityReport' });
export type Report = z.output<typeof reportSchema>;

export const gradingApi = {
  getReport: route({
    method: 'GET',
    path: '/api/reports/:id',
    summary: 'A quality report. It never changes, and its digest is part of the contract',
    access: 'user',
    params: idParams,
    response: reportSchema,
  }),
  getScaleCard: route({
    method: 'GET',
    path: '/api/scale-card.pdf',
    summary: 'The printable card that gives photos a scale, as a PDF',
    access: 'public',
    query: z.object({ locale: z.enum(LOCALES).optional() }),
    response: z.unknown(),
  }),
};
