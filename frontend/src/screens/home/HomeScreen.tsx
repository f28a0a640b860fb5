import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { homeQueryOptions } from '@/api/home';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/store/authStore';
import { radii } from '@/theme';

import { ExamCards } from './ExamCards';
import { HomeHeader } from './HomeHeader';
import { LastScoreCard } from './LastScoreCard';
import { RunningAttempts } from './RunningAttempts';

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={148} radius={radii.card} />
      <Skeleton height={24} width={120} />
      <Skeleton height={104} radius={radii.card} />
    </>
  );
}

function FirstTestPrompt(): ReactElement {
  const { targetExam } = useCurrentUser();
  const params = { exam: targetExam, kind: 'chapter' };
  return (
    <EmptyState
      illustration="tests"
      title="No tests taken yet – start a chapter test."
      action={{
        label: 'Find a chapter test',
        onPress: () => router.navigate({ pathname: '/series', params }),
      }}
    />
  );
}

export function HomeScreen(): ReactElement {
  const homeQuery = useQuery(homeQueryOptions);
  const { refetch } = homeQuery;

  // A tab stays mounted, so it has to refetch when the student returns from a test.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen header={<HomeHeader />} hasTabBar onRefresh={refetch}>
      <RunningAttempts home={homeQuery.data} receivedAtMs={homeQuery.dataUpdatedAt} />
      <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
        {({ runningAttempts, lastScore, exams }) => (
          <>
            {lastScore && <LastScoreCard lastScore={lastScore} />}
            {!lastScore && runningAttempts.length === 0 && <FirstTestPrompt />}
            <ExamCards exams={exams} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
