import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { attentionListQueryOptions } from '@/api/questionQuality';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { AttentionCard } from './AttentionCard';

export function NeedsAttentionScreen(): ReactElement {
  const query = useInfiniteQuery(attentionListQueryOptions);
  return (
    <Screen header={<ScreenHeader title="Needs attention" />} isScrollable={false} isPadded={false}>
      <PagedList
        query={query}
        getKey={(item) => item.questionId}
        renderItem={(item) => <AttentionCard item={item} />}
        skeleton={<SkeletonList rowCount={5} rowHeight={116} />}
        empty={
          <EmptyState
            illustration="done"
            title="Nothing needs attention"
            message="A question appears here when a student reports it, or when most high scorers disagree with its answer."
            action={{ label: 'Check again', onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}
