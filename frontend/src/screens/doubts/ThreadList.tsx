import { useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import {
  getThreadListQueryOptions,
  invalidateDoubts,
  refetchStaleThreadLists,
  type ThreadFilter,
} from '@/api/doubts';
import { PagedList } from '@/components/ui/PagedList';

import { PostSkeletons } from './PostSkeletons';
import { ThreadCard } from './ThreadCard';

type Props = { filter: ThreadFilter; empty: ReactNode; header?: ReactNode };

export function ThreadList({ filter, empty, header }: Props): ReactElement {
  const query = useInfiniteQuery(getThreadListQueryOptions(filter));
  // A tab stays mounted, so a return to it does not refetch by itself.
  useFocusEffect(useCallback(() => void refetchStaleThreadLists(), []));

  return (
    <PagedList
      // Each filter starts scrolled to the top.
      key={JSON.stringify(filter)}
      query={query}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      skeleton={<PostSkeletons count={4} />}
      header={header}
      empty={empty}
      onRefresh={invalidateDoubts}
    />
  );
}
