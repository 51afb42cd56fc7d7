import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TRADE_STATUSES, tradeMayBecome } from './status.ts';

test('on any path, money is allotted once, only after payment, and a cancelled trade never revives', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...TRADE_STATUSES), { minLength: 40, maxLength: 80 }), (attempts) => {
      const path = ['awaiting_payment'];
      for (const next of attempts) if (tradeMayBecome(path.at(-1), next)) path.push(next);

      const allotments = path.filter((status) => status === 'delivered' || status === 'refunded');
      expect(allotments.length).toBeLessThanOrEqual(1);
      if (allotments.length > 0) expect(path[1]).toBe('escrowed');
      if (path.includes('settled')) expect(path.slice(-2)).toEqual(['delivered', 'settled']);
      if (path.includes('cancelled')) expect(path).toEqual(['awaiting_payment', 'cancelled']);
    }),
    { seed: 2027, numRuns: 500 },
  );
});
