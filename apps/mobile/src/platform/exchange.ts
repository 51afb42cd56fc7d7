import { exchangeApi } from '@horti/core';
import { useQuery } from '@tanstack/react-query';
import { call } from './api.ts';
import { setServerTime } from './clock.ts';

interface Exchange {
  isTrial: boolean;
  /** Null until the exchange has answered. */
  feeBasisPoints: number | null;
}

export function useExchange(): Exchange {
  const { data } = useQuery({
    queryKey: [exchangeApi.describe.path],
    queryFn: async () => {
      const exchange = await call(exchangeApi.describe, {});
      setServerTime(exchange.now);
      return exchange;
    },
  });
  return { isTrial: data?.mode === 'trial', feeBasisPoints: data?.feeBasisPoints ?? null };
}
