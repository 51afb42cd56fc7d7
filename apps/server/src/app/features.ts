import { alerts } from '../alerts/index.ts';
import { auctions } from '../auctions/index.ts';
import { auth } from '../auth/index.ts';
import { catalogue } from '../catalogue/index.ts';
import { escrow } from '../escrow/index.ts';
import { grading } from '../grading/index.ts';
import { kyc } from '../kyc/index.ts';
import { live } from '../live/index.ts';
import { lots } from '../lots/index.ts';
import { media } from '../media/index.ts';
import { notifications } from '../notifications/index.ts';
import { payments } from '../payments/index.ts';
import { places } from '../places/index.ts';
import type { Feature } from '../platform/index.ts';
import { requests } from '../requests/index.ts';
import { trades } from '../trades/index.ts';

/** What every exchange has, in either mode. Deadlines that fall due together fire in this order. */
export const FEATURES: readonly Feature[] = [
  auth,
  kyc,
  catalogue,
  places,
  media,
  grading,
  lots,
  auctions,
  trades,
  payments,
  escrow,
  requests,
  alerts,
  notifications,
  live,
];
