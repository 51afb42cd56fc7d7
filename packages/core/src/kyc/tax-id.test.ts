import { expect, test } from 'vitest';
import { formatTaxId, isValidTaxId, normaliseTaxId } from './tax-id.ts';

test.each(['12.ABC.345/01DE-35', '00.000.000/E08G-12', '11.222.333/0001-81', '529.982.247-25'])(
  '%s is valid, and is shown as written',
  (written) => {
    const taxId = normaliseTaxId(` ${written.toLowerCase()} `);
    expect([isValidTaxId(taxId), formatTaxId(taxId)]).toEqual([true, written]);
  },
);

test.each([
  '12.ABC.345/01DE-36',
  '12ABC34501DEAB',
  '00000000000000',
  '529.982.247-24',
  '111.111.111-11',
  'x52998224725',
])('%s is not', (typed) => {
  expect(isValidTaxId(normaliseTaxId(typed))).toBe(false);
});
