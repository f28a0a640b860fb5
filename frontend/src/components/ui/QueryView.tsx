import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';
import { getVisibleData, type QueryState } from './queryState';
import { StaleDataBanner } from './StaleDataBanner';

type Props<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** When it returns true, `empty` is shown in place of `children`. */
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders every state of a query: loading, failed, refused, stale, empty and loaded. */
export function QueryView<Data>({
  query,
  skeleton,
  isEmpty,
  empty,
  children,
}: Props<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {query.error ? <StaleDataBanner query={query} /> : null}
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
