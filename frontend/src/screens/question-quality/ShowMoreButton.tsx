import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

type Props = { query: UseInfiniteQueryResult<unknown, unknown> };

/** Pages a list that is one section of a scrolling screen. */
export function ShowMoreButton({ query }: Props): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button variant="ghost" size="small" label="Show more" onPress={() => query.fetchNextPage()} />
  );
}
