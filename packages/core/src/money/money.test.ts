import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatQuantity } from './format.ts';
import { feeCents, pricePerKgCents, totalCents } from './money.ts';

const SEEDED = { seed: 2027, numRuns: 500 };
const figure = fc.bigInt({ min: 1n, max: 10n ** 10n });

test('case 3: a total is rounded once, and never by way of the price per kg', () => {
  expect([totalCents(300_000n, 4700n), pricePerKgCents(4700n, 18_000)]).toEqual([1_410_000n, 261n]);
  expect(totalCents(100_500n, 201n)).toBe(20_201n);
});

test('a total is the nearest cent, and a half goes up', () => {
  fc.assert(
    fc.property(figure, figure, (quantity, price) => {
      const excess = totalCents(quantity, price) * 1000n - quantity * price;
      expect(excess > -500n && excess <= 500n).toBe(true);
    }),
    SEEDED,
  );
});

test('a fee always leaves the seller something', () => {
  fc.assert(
    fc.property(figure, fc.integer({ min: 0, max: 2000 }), (total, basisPoints) => {
      const fee = feeCents(total, basisPoints);
      expect(fee >= 0n && fee < total).toBe(true);
    }),
    SEEDED,
  );
});

test('money and quantities read as a trader would write them', () => {
  expect([formatMoney('3640.00', 'BRL', 'pt'), formatMoney('3640.00', 'BRL', 'en')]).toEqual([
    'R$\u00a03.640,00',
    'R$3,640.00',
  ]);
  expect([
    formatQuantity('80', 'box_20kg', 'en'),
    formatQuantity('1', 'sack_25kg', 'pt'),
    formatQuantity('1250.5', 'kg', 'pt'),
  ]).toEqual(['80 boxes of 20\u00a0kg', '1 saco de 25\u00a0kg', '1.250,5 kg']);
});
