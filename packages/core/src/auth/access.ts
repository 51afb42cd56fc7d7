import { type Refusal, refuse } from '../api/refusal.ts';
import type { Access } from '../api/route.ts';
import type { User } from './api.ts';

export type Standing = Pick<User, 'roles' | 'kycStatus' | 'isSuspended'>;

/** Why a signed-in user may not use a route. The server enforces it, and the app explains disabled buttons with it. */
export function refuseAccess(user: Standing, access: Access): Refusal | null {
  if (access === 'public' || access === 'user') return null;
  const isOperator = user.roles.includes('operator');
  if (access === 'operator') return isOperator ? null : refuse('operator_required');

  if (isOperator) return refuse('operators_do_not_trade');
  if (user.kycStatus !== 'approved') return refuse('kyc_required');
  if (!user.roles.includes(access)) return refuse(`${access}_role_required`);
  return user.isSuspended ? refuse('trading_suspended') : null;
}
