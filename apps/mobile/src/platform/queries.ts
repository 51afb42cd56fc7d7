import { type Page, type RequestOf, type ResponseOf, type Route, SECOND_MS } from '@horti/core';
import {
  keepPreviousData,
  type Query,
  QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from './api.ts';
import { ApiFailure } from './failure.ts';
import { onSessionEnd } from './session.ts';

const MAX_RETRIES = 2;
const REFRESH_PATIENCE_MS = 2 * SECOND_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The live connection refetches when it returns, so nothing here waits for the network.
    queries: {
      networkMode: 'always',
      staleTime: 10 * SECOND_MS,
      retry: (failures, error) => failures < MAX_RETRIES && error instanceof ApiFailure && !error.isDefinite,
    },
    // A write that waited for the network would bid or pay by itself on reconnecting.
    mutations: { networkMode: 'always' },
  },
});
onSessionEnd(() => queryClient.clear());

export type Read<T> = UseQueryResult<T>;

interface ReadOptions<T> {
  enabled?: boolean;
  /** The answer does not change while the app is open. */
  isFixed?: boolean;
  /** Shows the last answer while the next request loads. */
  keepsPrevious?: boolean;
  /** The answer is fetched again whenever this changes, and the last one is shown meanwhile. */
  version?: number;
  pollMs?: (answer: T) => number | false;
}

export function useRead<R extends Route>(
  route: R,
  request: RequestOf<R>,
  { enabled, isFixed, keepsPrevious, version, pollMs }: ReadOptions<ResponseOf<R>> = {},
): Read<ResponseOf<R>> {
  return useQuery<ResponseOf<R>>({
    queryKey: [route.path, request, version],
    queryFn: () => call(route, request),
    enabled,
    meta: { isFixed },
    refetchInterval: ({ state }) => (state.data === undefined ? false : (pollMs?.(state.data) ?? false)),
    ...(isFixed && { staleTime: Number.POSITIVE_INFINITY }),
    ...((keepsPrevious || version !== undefined) && { placeholderData: keepPreviousData }),
  });
}

export interface Pages<T> {
  /** Undefined until the first page arrives. */
  items: T[] | undefined;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

type ItemOf<R extends Route> = ResponseOf<R> extends Page<infer Item> ? Item : never;

export function usePages<R extends Route>(route: R, request: RequestOf<R> & { query: object }): Pages<ItemOf<R>> {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [route.path, request],
    queryFn: ({ pageParam: cursor }) =>
      call(route, { ...request, query: { ...request.query, cursor } }) as Promise<Page<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { items, error, isLoadingMore: isFetchingNextPage, loadMore, refetch };
}

/** Fetches the given routes again, or with none given everything that can change. */
export async function refresh(...routes: Route[]): Promise<void> {
  const predicate = ({ queryKey, meta, state }: Query): boolean =>
    !(meta?.isFixed && state.data) && (routes.length === 0 || routes.some(({ path }) => path === queryKey[0]));
  // A request that is already on its way may have been answered before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function refreshIfStale({ path }: Route): void {
  void queryClient.refetchQueries({ queryKey: [path], type: 'active', stale: true }, { cancelRefetch: false });
}

/** Writes, then refetches: a repeated key returns the first answer, and a refusal often means the screen is stale. */
export async function write<R extends Route>(route: R, request: RequestOf<R>): Promise<ResponseOf<R>> {
  try {
    const answer = await call(route, request);
    // The button stays busy until the screen shows the result, but a slow refetch does not hold back the answer.
    await Promise.race([refresh(), new Promise((resolve) => setTimeout(resolve, REFRESH_PATIENCE_MS))]);
    return answer;
  } catch (error) {
    void refresh();
    throw error;
  }
}

/** A write behind a button. Forms call `write` themselves. */
export function useWrite<R extends Route>(route: R): UseMutationResult<ResponseOf<R>, Error, RequestOf<R>> {
  return useMutation({ mutationFn: (request: RequestOf<R>) => write(route, request) });
}
