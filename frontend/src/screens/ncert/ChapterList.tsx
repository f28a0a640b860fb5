import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getNcertChaptersQueryOptions, type NcertBook } from '@/api/ncert';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCurrentUser } from '@/store/authStore';
import { spacing } from '@/theme';

import { openNewSolution } from './BrowseHeader';
import { GroupRow } from './GroupRow';
import { formatBook, splitChapter } from './ncertWording';

export function ChapterList({ book }: { book: NcertBook }): ReactElement {
  const isEditor = useCurrentUser().role === 'editor';
  const query = useInfiniteQuery(getNcertChaptersQueryOptions(book));
  return (
    <PagedList
      query={query}
      gap={spacing.sm}
      getKey={({ name }) => name}
      renderItem={({ name, solutionCount }) => (
        <GroupRow
          {...splitChapter(name)}
          subject={book.subject}
          solutionCount={solutionCount}
          onPress={() =>
            router.push({ pathname: '/ncert/chapter', params: { ...book, chapter: name } })
          }
        />
      )}
      skeleton={<SkeletonList rowCount={6} rowHeight={68} />}
      empty={
        <EmptyState
          illustration="book"
          title={`No ${formatBook(book)} solutions yet`}
          message={
            isEditor
              ? 'Students can read a solution as soon as you save it.'
              : 'Try another class or subject.'
          }
          action={
            isEditor
              ? { label: 'Write the first one', onPress: () => openNewSolution(book) }
              : undefined
          }
        />
      }
    />
  );
}
