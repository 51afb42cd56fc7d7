import { kycApi } from '@horti/core';
import type { Option } from '../kit/index.ts';
import { useRead } from '../platform/index.ts';

export function useBankOptions(): Option<string>[] {
  const { data } = useRead(kycApi.listBanks, {}, { isFixed: true });
  return data?.items.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })) ?? [];
}
