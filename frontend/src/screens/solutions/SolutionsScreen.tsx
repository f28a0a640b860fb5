import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { Fragment, useLayoutEffect, useRef, type ReactElement } from 'react';

import { getSolutionsQueryOptions } from '@/api/results';
import { Banner } from '@/components/ui/Banner';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, type ScreenScrollRef } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { ReportErrorButton } from '@/screens/question-quality/ReportErrorButton';
import { SolutionAnnotation, SolutionBookmark } from '@/screens/revision/SolutionAnnotation';
import { radii } from '@/theme';

import type { SolutionFilter } from './solutionEntries';
import { SolutionPager } from './SolutionPager';
import { SolutionView } from './SolutionView';
import { useSolutionBrowser } from './useSolutionBrowser';

const emptyTitles: Record<SolutionFilter, string> = {
  all: 'No questions here',
  wrong: 'No wrong answers',
  skipped: 'You skipped nothing',
  marked: 'Nothing marked for review',
};

export function SolutionsScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useQuery(getSolutionsQueryOptions(attemptId));
  const solutions = getVisibleData(query);
  const browser = useSolutionBrowser(solutions);
  const { filter, selectFilter, restriction } = browser;
  const entry = browser.entries[browser.currentIndex];
  const questionId = entry?.question.id;
  const scrollRef = useRef<ScreenScrollRef>(null);

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionId]);

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title="Solutions"
            trailing={
              questionId && (
                <SolutionBookmark key={questionId} attemptId={attemptId} questionId={questionId} />
              )
            }
          />
          {solutions && (
            <ChipRow options={browser.filterOptions} value={filter} onChange={selectFilter} />
          )}
        </>
      }
      footer={entry && <SolutionPager browser={browser} />}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      {restriction && (
        <Banner
          tone="accent"
          icon={ListFilter}
          title={`${restriction.shownCount} of ${restriction.totalCount} questions`}
          action={{ label: 'Show all', onPress: restriction.clear }}
        />
      )}
      <QueryView query={query} skeleton={<SolutionSkeleton />}>
        {({ glyphs }) =>
          entry ? (
            <Fragment key={questionId}>
              <SolutionView entry={entry} glyphs={glyphs} />
              <SolutionAnnotation
                attemptId={attemptId}
                questionId={entry.question.id}
                isMistake={entry.response.outcome === 'wrong'}
              />
              <ReportErrorButton questionId={entry.question.id} />
            </Fragment>
          ) : (
            <EmptyState
              illustration="done"
              title={emptyTitles[filter]}
              message="The other solutions may still show you a faster method."
              action={{ label: 'See all solutions', onPress: () => selectFilter('all') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function SolutionSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={38} radius={radii.full} />
      <Skeleton height={18} width="40%" />
      <Skeleton height={72} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={48} radius={radii.input} />
      ))}
      <Skeleton height={140} radius={radii.card} />
    </>
  );
}
