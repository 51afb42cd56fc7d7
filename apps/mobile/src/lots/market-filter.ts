import type { MarketFilter } from '@horti/core';
import { proxy, useSnapshot } from 'valtio';
import { onSessionEnd } from '../platform/index.ts';

const state = proxy<{ filter: MarketFilter }>({ filter: {} });
onSessionEnd(clearFilter);

export function useMarketFilter(): MarketFilter {
  // Without `sync`, the search field's cursor jumps to the end while typing.
  return useSnapshot(state, { sync: true }).filter;
}

export function changeFilter(change: MarketFilter): void {
  state.filter = { ...state.filter, ...change };
}

export function clearFilter(): void {
  state.filter = {};
}
