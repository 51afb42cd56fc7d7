import type { TradeStatus, TradeSummary } from '@horti/core';
import type { IconName, Tone } from '../kit/index.ts';
import { useUser } from '../platform/index.ts';

export const STATUS_LOOKS: Record<TradeStatus, { tone: Tone; icon: IconName }> = {
  awaiting_payment: { tone: 'warn', icon: 'waiting' },
  escrowed: { tone: 'brand', icon: 'shield' },
  in_transit: { tone: 'brand', icon: 'truck' },
  delivered: { tone: 'good', icon: 'done' },
  settled: { tone: 'good', icon: 'money' },
  disputed: { tone: 'bad', icon: 'warning' },
  refunded: { tone: 'neutral', icon: 'money' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export type Side = 'buyer' | 'seller' | 'operator';

export function useSide({ buyerId, sellerId }: TradeSummary): Side {
  const { id } = useUser();
  if (id === buyerId) return 'buyer';
  return id === sellerId ? 'seller' : 'operator';
}
