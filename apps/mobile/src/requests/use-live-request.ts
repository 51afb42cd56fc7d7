import { requestsApi, type SupplyRequest } from '@horti/core';
import { useEffect } from 'react';
import { refresh, useLiveEvent, watch } from '../platform/index.ts';

/** Fetches requests again when the socket says that this one has a newer version. */
export function useLiveRequest({ id, version }: SupplyRequest): void {
  useEffect(() => watch('requestIds', id), [id]);
  useLiveEvent('RequestChanged', (event) => {
    if (event.id === id && event.version > version) void refresh(requestsApi.get, requestsApi.browse);
  });
}
