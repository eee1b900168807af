import type {ReactNode} from 'react';

import {ErrorState} from 'components/ErrorState';
import {Skeleton} from 'components/Skeleton';

export type Query<Data> = {data?: Data; isError: boolean; refetch(): unknown};

type QueryContentProps<Data> = {
  query: Query<Data>;
  skeletonHeights: readonly number[];
  children(data: Data): ReactNode;
};

/** Renders the loading state, the error state with a retry, or `children` with the data. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.data === undefined ? (
    <Skeleton heights={skeletonHeights} />
  ) : (
    children(query.data)
  );
}
