import { expect, test } from 'vitest';
import { type Sample, summarise } from './measurements.ts';

const REQUEST = { commodity: 'apple', photos: [] } as const;

function sample(values: Partial<Sample>): Sample {
  return { skinArea: 1, defects: [], colour: { hueDeg: 35, quality: 1 }, sizeMm: null, ...values };
}

test('defects are a share of all the visible skin, so a large piece counts for more', () => {
  const samples = [
    sample({ skinArea: 3, defects: [{ type: 'rot', share: 0.2 }] }),
    sample({ skinArea: 1, defects: [{ type: 'scar', share: 0.2 }] }),
    sample({ skinArea: 1, defects: [{ type: 'mould', share: 0 }] }),
  ];

  expect(summarise(REQUEST, samples).defects).toEqual([
    { type: 'rot', pct: 12 },
    { type: 'scar', pct: 4 },
  ]);
});

test('size is the tenth percentile of the sized pieces alone', () => {
  const samples = [60, 62, 64, 70, 71, 74, null].map((sizeMm) => sample({ sizeMm }));

  expect(summarise(REQUEST, samples)).toMatchObject({
    itemCount: 7,
    sizedCount: 6,
    sizeP10Mm: 61,
    sizeHistogram: [
      { mm: 60, pct: 50 },
      { mm: 70, pct: 50 },
    ],
  });
});

test("the margin is Student's interval, and one piece has none", () => {
  const samples = [0, 0.1, 0.2, 0.1].map((share) => sample({ defects: [{ type: 'rot', share }] }));

  // A deviation of 8.16 points over the root of 4 pieces, times 3.18.
  expect(summarise(REQUEST, samples).defectMarginPct).toBe(13);
  expect(summarise(REQUEST, samples.slice(1, 2)).defectMarginPct).toBeNull();
});
