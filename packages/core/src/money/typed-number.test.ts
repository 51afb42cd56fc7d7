import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { LOCALES } from '../locale.ts';
import { fromCents, fromThousandths, toCents, toThousandths } from './decimal.ts';
import { formatDecimal, formatMoney } from './format.ts';
import { readTypedNumber, writeTypedNumber } from './typed-number.ts';

const SEEDED = { seed: 2027, numRuns: 500 };
const read = (typed, locale, decimals) => {
  const number = readTypedNumber(typed, locale, decimals);
  return number.ok ? number.decimal : number.error;
};

test.each([
  ['3,7', 2, '3.7'],
  ['1,250', 3, '1.250'],
  ['1.250,5', 3, '1250.5'],
  ['6.80', 2, '6.80'],
  ['1.250', 2, '1250'],
  ['6,805', 2, 'too_many_decimals'],
  ['R$\u00a010,50', 2, '10.50'],
])('cases 1 and 2: in Portuguese "%s" with %i decimals reads as %s', (typed, decimals, expected) => {
  expect(read(typed, 'pt', decimals)).toBe(expected);
});

test.each([
  ['45,50', '45.50'],
  ['45.50', '45.50'],
  ['1.250,5', '1250.5'],
  ['1,250.5', '1250.5'],
  ['1 250,5', '1250.5'],
  ['1.250.000', '1250000'],
  ['0.500', '0.500'],
  [',5', '0.5'],
  [' 045, ', '45'],
  ['', 'required'],
  ...['R$', '-5', '1e3', '1,2,3', '12.34.56', '1.250.5', '10 reais', '4 5'].map((typed) => [typed, 'not_a_number']),
])('in either language "%s" reads as %s', (typed, expected) => {
  for (const locale of LOCALES) expect(read(typed, locale, 3)).toBe(expected);
});

test('the locale settles a lone separator before three digits', () => {
  expect([read('1.250', 'en', 3), read('1,250', 'en', 3)]).toEqual(['1.250', '1250']);
});

test('whatever we show or put in a field reads back as the same figure', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: 0n, max: 10n ** 12n }), fc.constantFrom(...LOCALES), (figure, locale) => {
      const [amount, quantity] = [fromCents(figure), fromThousandths(figure)];
      for (const text of [formatMoney(amount, 'BRL', locale), writeTypedNumber(amount, locale)])
        expect(toCents(read(text, locale, 2))).toBe(figure);
      for (const text of [formatDecimal(quantity, locale), writeTypedNumber(quantity, locale)])
        expect(toThousandths(read(text, locale, 3))).toBe(figure);
    }),
    SEEDED,
  );
});

test('any text is an error or a decimal with the very digits that were typed', () => {
  const digitsOf = (text) => text.replace(/\D/g, '').replace(/^0+/, '');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'00123.., R$-') }),
      fc.constantFrom(...LOCALES),
      (typed, locale) => {
        const number = readTypedNumber(typed, locale, 3);
        if (!number.ok) return;
        expect(number.decimal).toMatch(/^\d+(\.\d{1,3})?$/);
        expect(digitsOf(number.decimal)).toBe(digitsOf(typed));
      },
    ),
    SEEDED,
  );
});
