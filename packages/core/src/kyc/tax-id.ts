import { cnpj, cpf } from 'cpf-cnpj-validator';

const CPF_LENGTH = 11;
const CNPJ_ROOT_LENGTH = 8;

/** Drops punctuation only: since July 2026 a CNPJ may hold letters (IN RFB 2.229/2024). */
export function normaliseTaxId(typed: string): string {
  return typed.toUpperCase().replace(/[\s./\-–]/g, '');
}

export function isValidTaxId(taxId: string): boolean {
  if (/^\d{11}$/.test(taxId)) return cpf.isValid(taxId);
  return /^[0-9A-Z]{12}\d{2}$/.test(taxId) && cnpj.isValid(taxId);
}

export function formatTaxId(taxId: string): string {
  return taxId.length === CPF_LENGTH ? cpf.format(taxId) : cnpj.format(taxId);
}

/** What the branches of one company share. Two accounts with one root are the same party. */
export function taxRoot(taxId: string): string {
  return taxId.length === CPF_LENGTH ? taxId : taxId.slice(0, CNPJ_ROOT_LENGTH);
}
