import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { homeQueryOptions } from '@/api/home';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { PracticeActions } from '@/screens/practice/PracticeActions';
import { useCurrentUser } from '@/store/authStore';
import { radii, spacing } from '@/theme';

import { DueRevisionCard } from './DueRevisionCard';
import { ExamCards } from './ExamCards';
import { HomeHeader } from './HomeHeader';
import { LastScoreCard } from './LastScoreCard';
import { NextSeriesCard } from './NextSeriesCard';
import { QuickLinks } from './QuickLinks';
import { RunningAttempts } from './RunningAttempts';
import { WeakTopics } from './WeakTopics';

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={148} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={24} width={120} />
      <SkeletonList rowCount={3} rowHeight={44} />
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
  const isLargeText = useIsLargeText();
  const tileStyle = !isLargeText && styles.halfWidth;
  useRefetchOnFocus(refetch);

  return (
    <Screen
      header={<HomeHeader streakDayCount={homeQuery.data?.streakDayCount ?? 0} />}
      hasTabBar
      onRefresh={refetch}
    >
      <RunningAttempts home={homeQuery.data} receivedAtMs={homeQuery.dataUpdatedAt} />
      <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
        {({ runningAttempts, lastScore, dueMistakeCount, weakTopics, exams }) => (
          <>
            {lastScore && runningAttempts.length === 0 && <NextSeriesCard />}
            {lastScore && (
              <View style={[styles.tiles, isLargeText && styles.stackedTiles]}>
                <View style={tileStyle}>
                  <LastScoreCard lastScore={lastScore} />
                </View>
                <View style={tileStyle}>
                  <DueRevisionCard dueCount={dueMistakeCount} />
                </View>
              </View>
            )}
            {!lastScore && runningAttempts.length === 0 && <FirstTestPrompt />}
            <QuickLinks lastScore={lastScore} />
            {(lastScore || weakTopics.length > 0) && <WeakTopics topics={weakTopics} />}
            <PracticeActions weakTopics={weakTopics} />
            <ExamCards exams={exams} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  halfWidth: { flex: 1 },
  stackedTiles: { flexDirection: 'column' },
});
