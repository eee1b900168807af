import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';

import type {AppContext} from './types';

export const RECORD_TAGS = [
  'matches',
  'players',
  'courts',
  'events',
  'health',
  'crews',
  'posts',
  'sync',
] as const;

export type RecordTag = (typeof RECORD_TAGS)[number];

type QueryError = {message: string};

/**
 * Caches what the mounted scenes read from the repositories. Each feature
 * injects its endpoints; a command dispatches `invalidateRecords` after a write.
 */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: RECORD_TAGS,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Reloads the queries that provide one of the tags. Sagas take it as the signal of a change. */
export const invalidateRecords = recordsApi.util.invalidateTags;

/** Turns a repository read into an endpoint's `queryFn`. */
export function createQueryFn<Result, Argument>(
  read: (context: AppContext, argument: Argument) => Promise<Result>,
): (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{data: Result} | {error: QueryError}> {
  return async (argument, api) => {
    try {
      return {data: await read(api.extra as AppContext, argument)};
    } catch (error) {
      return {error: {message: String(error)}};
    }
  };
}
