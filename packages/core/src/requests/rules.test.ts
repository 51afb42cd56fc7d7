import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { unitOf } from '../money/units.ts';
import { decideOffer, largestOffer, lotShortfall } from './rules.ts';

test('whatever the two units, an offer takes exactly its own weight from the lot, in whole packs', () => {
  const unit = fc.constantFrom('kg', 't', 'box_18kg', 'box_20kg', 'sack_25kg');
  let accepted = 0;
  fc.assert(
    fc.property(unit, unit, fc.bigInt({ min: 1n, max: 400n }), (requestUnit, lotUnit, halves) => {
      const request = {
        status: 'open',
        endsAtMs: 1,
        unit: requestUnit,
        currency: 'BRL',
        remainingThousandths: 10n ** 6n,
        ceilingCents: 100n,
        allowsSeveralAwards: true,
      };
      const offer = {
        quantityThousandths: halves * 500n,
        priceCents: 100n,
        earlierPriceCents: null,
        lot: { unit: lotUnit, remainingThousandths: 10n ** 9n },
      };
      const decision = decideOffer(request, offer, 0);
      if (!decision.ok) return;
      accepted++;
      expect(decision.stockThousandths * BigInt(unitOf(lotUnit).grams)).toBe(
        offer.quantityThousandths * BigInt(unitOf(requestUnit).grams),
      );
      if (unitOf(lotUnit).isPack) expect(decision.stockThousandths % 1000n).toBe(0n);
    }),
    { seed: 2027, numRuns: 500 },
  );
  expect(accepted).toBeGreaterThan(100);
});

test.each([
  [['t', 60_000n], ['box_18kg', 150_000n], 2700n],
  [['t', 1000n], ['box_18kg', 150_000n], 990n],
  [['box_20kg', 100_000n], ['box_18kg', 25_000n], 18_000n],
])('a request for %s can take from a lot of %s at most %s thousandths', (request, lot, most) => {
  const balance = ([unit, remainingThousandths]) => ({ unit, remainingThousandths });
  expect(largestOffer(balance(request), balance(lot))).toBe(most);
});

test('a lot qualifies exactly when its largest offer would be accepted', () => {
  const balance = fc.record({
    unit: fc.constantFrom('kg', 't', 'box_18kg', 'box_20kg'),
    remainingThousandths: fc.bigInt({ min: 1n, max: 1200n }).map((whole) => whole * 1000n),
  });
  fc.assert(
    fc.property(balance, balance, fc.boolean(), (wanted, held, allowsSeveralAwards) => {
      const request = {
        ...wanted,
        allowsSeveralAwards,
        status: 'open',
        endsAtMs: 1,
        currency: 'BRL',
        ceilingCents: 1000n,
        minGrade: 'A',
      };
      const lot = { ...held, status: 'open', mode: 'spot', grade: 'A' };
      const quantityThousandths = largestOffer(request, lot);
      const isAccepted =
        quantityThousandths > 0n &&
        decideOffer(request, { quantityThousandths, priceCents: 1000n, earlierPriceCents: null, lot }, 0).ok;
      expect(lotShortfall(request, lot, ['A']) === null).toBe(isAccepted);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
