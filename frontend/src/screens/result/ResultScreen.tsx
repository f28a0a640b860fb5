import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { getAttemptQueryOptions } from '@/api/results';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/store/authStore';
import { radii, spacing } from '@/theme';

import { ResultReport } from './ResultReport';
import { buildShareMessage } from './resultWording';

type AttemptProps = { attempt: Schemas['Attempt'] };

/** Shows the server's result for the attempt in the route. */
export function ResultScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useQuery(getAttemptQueryOptions(attemptId));
  const visibleAttempt = getVisibleData(query);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Result"
          trailing={visibleAttempt && <ShareButton attempt={visibleAttempt} />}
        />
      }
      footer={visibleAttempt?.result && <ResultActions attempt={visibleAttempt} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(attempt) =>
          attempt.result ? (
            <>
              <ResultReport attempt={attempt} result={attempt.result} />
              <Button
                variant="outline"
                label="Retake"
                onPress={() => router.navigate(`/tests/${attempt.testId}`)}
              />
            </>
          ) : (
            <MissingResult attempt={attempt} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ShareButton({ attempt: { testTitle, result } }: AttemptProps): ReactElement | null {
  if (!result) return null;
  const shareResult = (): Promise<unknown> =>
    Share.share({ message: buildShareMessage(testTitle, result) }).catch(() =>
      showToast('Couldn’t share your result. Try again.', 'error'),
    );
  return <IconButton icon={Share2} label="Share result" onPress={shareResult} />;
}

function ResultActions({ attempt }: AttemptProps): ReactElement {
  const { role } = useCurrentUser();
  // Practice changes the topic figures and no score trend.
  const isPractice = attempt.result?.unrankedReason === 'practice';
  const params = { exam: attempt.exam, ...(isPractice && { tab: 'topics' }) };
  return (
    <View style={styles.actions}>
      {role === 'student' && (
        <Button
          variant="secondary"
          label="Reports"
          onPress={() => router.dismissTo({ pathname: '/reports', params })}
          style={styles.action}
        />
      )}
      <Button
        label="Solutions"
        onPress={() => router.navigate(`/attempts/${attempt.id}/solutions`)}
        style={styles.action}
      />
    </View>
  );
}

function MissingResult({ attempt }: AttemptProps): ReactElement {
  const isRunning = attempt.status === 'inProgress';
  return (
    <EmptyState
      illustration="tests"
      title={isRunning ? 'This test is still running' : 'You discarded this attempt'}
      message={
        isRunning ? 'Your result appears once you submit it.' : 'A discarded attempt has no result.'
      }
      action={{
        label: isRunning ? 'Resume test' : 'Take the test again',
        onPress: () => router.replace(`/tests/${attempt.testId}`),
      }}
    />
  );
}

function ResultSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={164} radius={radii.card} />
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={20} width="50%" />
      <Skeleton height={96} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '46%' },
});
