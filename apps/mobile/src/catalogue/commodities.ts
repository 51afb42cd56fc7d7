import { type Commodity, catalogueApi } from '@horti/core';
import { useMemo } from 'react';
import { useLocale, useRead } from '../platform/index.ts';

/** In alphabetical order for the user's language. Empty until they arrive. */
export function useCommodities(): Commodity[] {
  const locale = useLocale();
  const { data } = useRead(catalogueApi.list, {}, { isFixed: true });
  return useMemo(
    () => [...(data?.items ?? [])].sort((a, b) => a.name[locale].localeCompare(b.name[locale], locale)),
    [data, locale],
  );
}

export function useCommodity(id: string): Commodity | undefined {
  return useCommodities().find((commodity) => commodity.id === id);
}
