import { invariant } from '../invariant.ts';

export const MONEY_DECIMALS = 2;
export const QUANTITY_DECIMALS = 3;

/** `'45.5'` → `4550n`. Takes the API's decimal strings; typed text goes through `readTypedNumber` first. */
export function toCents(amount: string): bigint {
  return toScaled(amount, MONEY_DECIMALS);
}

/** `4550n` → `'45.50'`. */
export function fromCents(cents: bigint): string {
  return fromScaled(cents, MONEY_DECIMALS);
}

export function toThousandths(quantity: string): bigint {
  return toScaled(quantity, QUANTITY_DECIMALS);
}

/** `80000n` → `'80'`, and `100500n` → `'100.5'`. */
export function fromThousandths(thousandths: bigint): string {
  return fromScaled(thousandths, QUANTITY_DECIMALS).replace(/\.?0+$/, '');
}

function toScaled(decimal: string, decimals: number): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  invariant(fraction.length <= decimals, 'a decimal is checked before it is scaled');
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

function fromScaled(scaled: bigint, decimals: number): string {
  invariant(scaled >= 0n, 'amounts and quantities are never negative');
  const digits = scaled.toString().padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
