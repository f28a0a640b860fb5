import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';

import { getErrorMessage, hasErrorCode, isOfflineError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { type ListParam, parseListParam } from '@/lib/listParam';
import { radii } from '@/theme';

import { DEFAULT_QUESTION_COUNT } from './practiceDraft';
import { openPlayer, useStartPractice } from './useStartPractice';

type Params = { testId: string; topicIds?: ListParam; relatedQuestionIds?: ListParam };

/** Creates the practice test that the route describes, and gives way to the player. */
export function QuickPracticeScreen(): ReactElement {
  const { testId, topicIds, relatedQuestionIds } = useLocalSearchParams<Params>();
  const { mutate, error } = useStartPractice();

  const startPractice = useCallback(() => {
    const input = {
      id: testId,
      topicIds: parseListParam(topicIds),
      relatedQuestionIds: parseListParam(relatedQuestionIds),
      questionCount: DEFAULT_QUESTION_COUNT,
    };
    mutate(input, { onSuccess: openPlayer });
  }, [mutate, testId, topicIds, relatedQuestionIds]);
  useEffect(startPractice, [startPractice]);

  return (
    <Screen header={<ScreenHeader title="Practice" />}>
      {error ? (
        <StartFailure error={error} onRetry={startPractice} />
      ) : (
        <>
          <Text variant="meta" color="textMuted" aria-live="polite">
            Picking your questions…
          </Text>
          <Skeleton height={120} radius={radii.card} />
          {['A', 'B', 'C', 'D'].map((option) => (
            <Skeleton key={option} height={52} radius={radii.input} />
          ))}
        </>
      )}
    </Screen>
  );
}

function StartFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (hasErrorCode(error, 'noPracticeQuestions')) {
    return (
      <EmptyState
        illustration="search"
        title="No questions to practise here yet"
        message="Questions open up as you submit the tests they are in. Other chapters may have some now."
        action={{ label: 'Choose chapters', onPress: () => router.replace('/practice') }}
      />
    );
  }
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'Starting needs a connection' : 'Practice didn’t start'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
