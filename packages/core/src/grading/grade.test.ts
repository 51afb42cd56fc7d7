import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decideGrade } from './grade.ts';

const GRID = [
  { code: 'A', minSizeMm: 65, maxDefectPct: 0.3, maxRotPct: 0, minColourScore: 75 },
  { code: 'B', minSizeMm: 60, maxDefectPct: 5, maxRotPct: 1, minColourScore: 60 },
  { code: 'C', minSizeMm: 0, maxDefectPct: 12, maxRotPct: null, minColourScore: 40 },
];
const AT_THE_LIMITS = {
  sizeMm: 65,
  colourScore: 75,
  defects: [
    { type: 'spot', pct: 0.1 },
    { type: 'scar', pct: 0.2 },
  ],
};

test('thresholds are inclusive', () => {
  expect(decideGrade(GRID, AT_THE_LIMITS)).toEqual({ grade: 'A', nextGrade: null });
});

test.each([
  [{ sizeMm: 64.9 }, 'B', { threshold: 'size', limit: 65, actual: 64.9 }],
  [{ colourScore: 74 }, 'B', { threshold: 'colour', limit: 75, actual: 74 }],
  [{ defects: [{ type: 'mould', pct: 0.1 }] }, 'B', { threshold: 'rot', limit: 0, actual: 0.1 }],
  [{ sizeMm: null }, 'C', { threshold: 'size', limit: 60, actual: null }],
  [{ defects: [{ type: 'scar', pct: 12.01 }] }, 'UNCLASSIFIED', { threshold: 'defects', limit: 12, actual: 12.01 }],
])('%j grades %s, and says why', (change, grade, missed) => {
  expect(decideGrade(GRID, { ...AT_THE_LIMITS, ...change })).toMatchObject({ grade, nextGrade: { missed: [missed] } });
});

test('one more defect never raises a grade', () => {
  const rank = (figures) => ['A', 'B', 'C', 'UNCLASSIFIED'].indexOf(decideGrade(GRID, figures).grade);
  const defect = fc.record({
    type: fc.constantFrom('rot', 'scar'),
    pct: fc.nat(600).map((hundredths) => hundredths / 100),
  });
  const figures = fc.record({
    sizeMm: fc.integer({ min: 55, max: 80 }),
    colourScore: fc.integer({ min: 35, max: 100 }),
    defects: fc.array(defect, { maxLength: 2 }),
  });
  fc.assert(
    fc.property(figures, defect, (lot, extra) => {
      expect(rank({ ...lot, defects: [...lot.defects, extra] })).toBeGreaterThanOrEqual(rank(lot));
    }),
    { seed: 2027, numRuns: 500 },
  );
});
