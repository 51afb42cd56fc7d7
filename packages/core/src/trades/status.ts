import { DAY_MS, HOUR_MS } from '../time.ts';

export const TRADE_STATUSES = [
  'awaiting_payment',
  'escrowed',
  'in_transit',
  'delivered',
  'settled',
  'disputed',
  'refunded',
  'cancelled',
] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

const NEXT_TRADE_STATUSES: Record<TradeStatus, readonly TradeStatus[]> = {
  awaiting_payment: ['escrowed', 'cancelled'],
  escrowed: ['in_transit', 'delivered', 'refunded', 'disputed'],
  in_transit: ['delivered', 'refunded', 'disputed'],
  disputed: ['delivered', 'refunded', 'escrowed', 'in_transit'], // A withdrawn dispute goes back where it was.
  delivered: ['settled'],
  settled: [],
  refunded: [],
  cancelled: [],
};

export function tradeMayBecome(from: TradeStatus, to: TradeStatus): boolean {
  return NEXT_TRADE_STATUSES[from].includes(to);
}

export const TRADE_CAUSES = [
  'purchase',
  'auction_won',
  'award',
  'payment',
  'unpaid',
  'dispatch',
  'buyer_confirmed',
  'release_time',
  'payout',
] as const;
export type TradeCause = (typeof TRADE_CAUSES)[number];

export const PAYMENT_WINDOW_HOURS = 24;
export const RELEASE_AFTER_HOURS = 72;
export const RELEASE_REMINDER_BEFORE_MS = 24 * HOUR_MS;

export const MAX_UNPAID_TRADES = 5;
export const DEFAULTS_BEFORE_SUSPENSION = 2;
export const DEFAULT_MEMORY_MS = 90 * DAY_MS;
