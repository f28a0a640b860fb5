import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { invalidatePaths } from '@/api/queryClient';
import { getCardListQueryOptions, getRevisionSummaryQueryOptions } from '@/api/revision';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radii } from '@/theme';

import { CardRow } from './CardRow';
import { NotebookFilters } from './NotebookFilters';
import { NotebookSummary } from './NotebookSummary';
import { type NotebookFilter, useCardScope, useNotebookFilter } from './useNotebookFilter';

export function NotebookScreen(): ReactElement {
  const notebookFilter = useNotebookFilter();
  const scope = useCardScope();
  const cardsQuery = useInfiniteQuery(getCardListQueryOptions(notebookFilter.filter));
  const summaryQuery = useQuery(getRevisionSummaryQueryOptions(scope));

  function renderSummary(): ReactElement | null {
    if (summaryQuery.data) return <NotebookSummary summary={summaryQuery.data} scope={scope} />;
    if (!summaryQuery.error) return <Skeleton height={140} radius={radii.card} />;
    // A failed list has a Retry of its own.
    return cardsQuery.error ? null : (
      <RetryBanner title="Couldn’t load what is due" query={summaryQuery} />
    );
  }

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={
        <>
          <ScreenHeader title="Mistake notebook" />
          <NotebookFilters {...notebookFilter} />
        </>
      }
    >
      <PagedList
        query={cardsQuery}
        header={renderSummary()}
        getKey={({ questionId }) => questionId}
        renderItem={(card) => <CardRow card={card} />}
        skeleton={<SkeletonList rowCount={3} rowHeight={150} />}
        empty={<EmptyNotebook {...notebookFilter} />}
        onRefresh={() =>
          invalidatePaths('/revision/cards', '/revision/summary', '/revision/topics')
        }
      />
    </Screen>
  );
}

function EmptyNotebook({ filter, clear }: NotebookFilter): ReactElement {
  const { topicId, ...otherFields } = filter;
  const hasOtherFilter = Object.values(otherFields).some(Boolean);
  return topicId || hasOtherFilter ? (
    <EmptyState
      illustration="search"
      title={hasOtherFilter ? 'Nothing matches these filters' : 'Nothing to revise in this topic'}
      action={{ label: 'Clear filters', onPress: clear }}
    />
  ) : (
    <EmptyState
      illustration="book"
      title="Nothing to revise yet"
      message="Wrong answers from your tests collect here, with the solutions that you bookmark."
      action={{ label: 'Find a test', onPress: () => router.dismissTo('/series') }}
    />
  );
}
