import { getBankByCode, getBanks } from '@brazilian-utils/brazilian-utils';
import type { Bank } from '@horti/core';

/** The banks and credit unions that most growers use, offered first. */
const COMMON_CODES = ['001', '104', '237', '341', '033', '756', '748', '260', '077', '004', '041', '133', '323'];

export function listBanks(): Bank[] {
  const rank = ({ code }: Bank): number =>
    COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
  return getBanks().toSorted((a, b) => rank(a) - rank(b));
}

export function findBank(code: string): Bank | null {
  return getBankByCode(code);
}
