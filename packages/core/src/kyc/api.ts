import { z } from 'zod';
import { done, failsWith, id, idParams, line, listOf, pageOf, pageQuery, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { userSchema } from '../auth/api.ts';
import { isValidTaxId, normaliseTaxId } from './tax-id.ts';

const tradingRoles = z.array(z.enum(['buyer', 'seller']));

const bankAccountInput = z.object({
  bank: z.string().regex(/^\d{3}$/, failsWith('unknown_choice')),
  branch: z
    .string()
    .overwrite(tidyBankNumber)
    .regex(/^\d{1,5}(-[\dX])?$/, failsWith('not_a_branch')),
  account: z
    .string()
    .overwrite((typed) => tidyBankNumber(typed).replace(/^(\d+)([\dXP])$/, '$1-$2'))
    .regex(/^\d{1,19}-[\dXP]$/, failsWith('not_an_account')),
});
export type BankAccount = z.output<typeof bankAccountInput>;

export const kycInput = z.object({
  name: line(150).min(1),
  tradingName: line(60).min(1),
  taxId: z.string().max(40).overwrite(normaliseTaxId).min(1).refine(isValidTaxId, failsWith('not_a_tax_id')),
  roles: tradingRoles
    .min(1)
    .max(2)
    .overwrite((roles) => [...new Set(roles)]),
  bankAccount: bankAccountInput,
  idPhotoKey: z.uuid(failsWith('photo_required')).toLowerCase(),
});
export type KycInput = z.output<typeof kycInput>;

const submissionSchema = z.object({
  id,
  contact: z.string(),
  name: z.string(),
  tradingName: z.string(),
  taxId: z.string(),
  roles: tradingRoles,
  bankName: z.string(),
  idPhotoKey: id,
  submittedAt: timestamp,
});
export type KycSubmission = z.output<typeof submissionSchema>;

const bankSchema = z.object({ code: z.string(), name: z.string() });
export type Bank = z.output<typeof bankSchema>;

export const kycApi = {
  submit: route({
    method: 'POST',
    path: '/api/kyc',
    summary: 'Submit identity details for approval, replacing any that still wait',
    access: 'user',
    commits: true,
    body: kycInput,
    response: userSchema,
  }),
  listBanks: route({
    method: 'GET',
    path: '/api/banks',
    summary: 'Brazilian banks, by COMPE code',
    access: 'user',
    response: listOf(bankSchema),
  }),
  queue: route({
    method: 'GET',
    path: '/api/console/kyc',
    summary: 'Submissions that wait for a decision, oldest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(submissionSchema),
  }),
  approve: route({
    method: 'POST',
    path: '/api/console/kyc/:id/approve',
    summary: 'Approve one submission',
    access: 'operator',
    commits: true,
    params: idParams,
    response: done,
  }),
  reject: route({
    method: 'POST',
    path: '/api/console/kyc/:id/reject',
    summary: 'Reject one submission, with a note that the user sees',
    access: 'operator',
    commits: true,
    params: idParams,
    body: z.object({ note: line(500).min(1) }),
    response: done,
  }),
};

/** `12.345 6` and `12345–6` both become `12345-6`. */
function tidyBankNumber(typed: string): string {
  return typed
    .trim()
    .toUpperCase()
    .replace(/[\s–-]+/g, '-')
    .replace(/\.|-(?!.$)/g, '');
}
