import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';

import { Banner } from './Banner';
import type { QueryState } from './queryState';

type Props = { title: string; query: QueryState<unknown> };

/** Stands in for one part of a screen whose own query failed. */
export function RetryBanner({ title, query }: Props): ReactElement {
  return (
    <Banner
      tone="neutral"
      title={title}
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
