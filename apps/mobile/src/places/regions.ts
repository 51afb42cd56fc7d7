import { placesApi } from '@horti/core';
import type { Option } from '../kit/index.ts';
import { useRead } from '../platform/index.ts';

export function useRegionOptions(): Option<string>[] {
  const { data } = useRead(placesApi.listRegions, {}, { isFixed: true });
  return data?.items.map(({ code, name }) => ({ value: code, label: name })) ?? [];
}
