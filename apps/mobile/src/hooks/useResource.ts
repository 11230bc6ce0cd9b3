import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { Resource } from '@/services/resource';
import { fetchResource } from '@/store/api/resources';

import { useAppDispatch, useAppSelector } from './store';

export interface ResourceState<Data> {
  /** From the cache at once, then fresh. */
  data: Data | undefined;
  fetchedAt: number | undefined;
  loading: boolean;
  error: string | null;
  refresh: () => Promise<void>;
}

/** Fetches while its screen is in front, or `always`: on arrival, after any edit lands, and on reconnecting. */
export function useResource<Data>(
  wanted: Resource<Data> | null,
  { always = false } = {}
): ResourceState<Data> {
  const path = wanted?.path ?? '';
  const dispatch = useAppDispatch();
  const focused = useIsFocused() || always;
  const entry = useAppSelector(state => state.cache.entries[path]);
  const request = useAppSelector(state => state.requests.byPath[path]);
  const generation = useAppSelector(state => (focused ? state.requests.generation : null));

  useEffect(() => {
    if (path && generation !== null) void dispatch(fetchResource(path));
  }, [dispatch, path, generation]);

  return {
    data: entry?.data as Data | undefined,
    fetchedAt: entry?.fetchedAt,
    loading: request?.loading ?? false,
    error: request?.error ?? null,
    refresh: useCallback(
      async () => (path ? dispatch(fetchResource(path, true)) : undefined),
      [dispatch, path]
    ),
  };
}
