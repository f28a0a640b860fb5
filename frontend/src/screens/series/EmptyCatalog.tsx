import type { ReactElement } from 'react';

import type { SeriesFilter } from '@/api/series';
import { EmptyState } from '@/components/ui/EmptyState';

type Props = { filter: SeriesFilter; onClearFilters: () => void; onRefresh: () => unknown };

export function EmptyCatalog({ filter, onClearFilters, onRefresh }: Props): ReactElement {
  const isFiltered = filter.exam !== undefined || filter.kind !== undefined;
  if (filter.search !== undefined) {
    return (
      <EmptyState
        illustration="search"
        title={`Nothing matches “${filter.search}”`}
        message="Check the spelling, or try a chapter or subject name."
        action={isFiltered ? { label: 'Search all series', onPress: onClearFilters } : undefined}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        illustration="tests"
        title="No series here yet"
        message="Try another exam or another type of test."
        action={{ label: 'See all series', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      illustration="tests"
      title="No series yet"
      message="Test series appear here as soon as they are published."
      action={{ label: 'Check again', onPress: onRefresh }}
    />
  );
}
