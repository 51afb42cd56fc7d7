import { invariant } from '../invariant.ts';
import { fromThousandths } from './decimal.ts';

/** A unit's id states its net weight: `kg`, `t`, or a pack such as `box_20kg` or `sack_25kg`. */
export const UNIT_PATTERN = /^(?:kg|t|(box|sack)_([1-9]\d{0,3})kg)$/;

export interface Unit {
  kind: 'kg' | 't' | 'box' | 'sack';
  grams: number;
  /** Packs sell in whole numbers. */
  isPack: boolean;
}

export function unitOf(id: string): Unit {
  if (id === 'kg') return { kind: 'kg', grams: 1000, isPack: false };
  if (id === 't') return { kind: 't', grams: 1_000_000, isPack: false };
  const [, kind, kg] = UNIT_PATTERN.exec(id) ?? [];
  invariant(kind === 'box' || kind === 'sack', 'a unit id is checked before it is read');
  return { kind, grams: Number(kg) * 1000, isPack: true };
}

/** The net weight in kg, as a decimal string. */
export function unitKgOf(unitId: string): string {
  return fromThousandths(BigInt(unitOf(unitId).grams));
}

export function splitsAPack(quantityThousandths: bigint, unitId: string): boolean {
  return unitOf(unitId).isPack && quantityThousandths % 1000n !== 0n;
}
