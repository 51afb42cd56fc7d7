import { z } from 'zod';
import { done, failsWith, id, line, listOf, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';

export const ROLES = ['buyer', 'seller', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const KYC_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

/** The signed-in user, as only they see themselves. */
export const userSchema = z
  .object({
    id,
    authId: z.string().meta({ description: 'The normalised e-mail address or phone number.' }),
    name: z.string().nullable(),
    tradingName: z.string().nullable(),
    taxId: z.string().nullable(),
    roles: z.array(z.enum(ROLES)),
    kycStatus: z.enum(KYC_STATUSES),
    kycNote: z.string().nullable(),
    bankAccount: z.object({ bank: z.string(), branch: z.string(), account: z.string() }).nullable(),
    country: z.string(),
    isSuspended: z.boolean(),
    createdAt: timestamp,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const contactInput = z.object({ contact: line(254).min(1) });

const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, failsWith('not_a_code'));

const operatorSchema = z.object({ id, authId: z.string(), createdAt: timestamp });
export type Operator = z.output<typeof operatorSchema>;

export const authApi = {
  requestCode: route({
    method: 'POST',
    path: '/api/auth/code',
    summary: 'Send a sign-in code to an e-mail address or mobile number',
    access: 'public',
    body: contactInput,
    response: contactInput,
  }),
  signIn: route({
    method: 'POST',
    path: '/api/auth/session',
    summary: 'Exchange a code for a session, making the account if it is new',
    access: 'public',
    body: contactInput.extend({ code }),
    response: sessionSchema,
  }),
  signOut: route({
    method: 'DELETE',
    path: '/api/auth/session',
    summary: 'Revoke this session',
    access: 'user',
    response: done,
  }),
  signOutEverywhere: route({
    method: 'DELETE',
    path: '/api/auth/sessions',
    summary: "Revoke all of the user's sessions",
    access: 'user',
    response: done,
  }),
  me: route({ method: 'GET', path: '/api/me', summary: 'The signed-in user', access: 'user', response: userSchema }),
  listOperators: route({
    method: 'GET',
    path: '/api/console/operators',
    summary: "The exchange's operators",
    access: 'operator',
    response: listOf(operatorSchema),
  }),
  addOperator: route({
    method: 'POST',
    path: '/api/console/operators',
    summary: 'Make a contact an operator',
    access: 'operator',
    commits: true,
    body: contactInput,
    response: operatorSchema,
  }),
};
