import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { type CardScope, getReviewQueueQueryOptions } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Outcome } from '@/lib/labels';
import { navigateBack } from '@/lib/navigateBack';

import { QuestionSkeleton } from './QuestionSkeleton';
import { ReviewStep } from './ReviewStep';
import { RoundSummary } from './RoundSummary';
import { useCardScope } from './useNotebookFilter';

export function ReviewScreen(): ReactElement {
  const scope = useCardScope();
  const queryClient = useQueryClient();
  const queryOptions = getReviewQueueQueryOptions(scope);
  const query = useQuery(queryOptions);

  async function startNextRound(): Promise<void> {
    // A reset shows the skeleton, but does not fetch a static query.
    await Promise.all([queryClient.resetQueries(queryOptions), query.refetch()]);
  }

  if (query.data?.questions.length) {
    return (
      <ReviewRound
        key={query.dataUpdatedAt}
        queue={query.data}
        scope={scope}
        onContinue={startNextRound}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Revision" />}>
      <QueryView query={query} skeleton={<QuestionSkeleton />}>
        {() => (
          <EmptyState
            illustration="done"
            title="Nothing is due"
            message="Each mistake comes back just before you would forget it."
            action={{ label: 'Done', onPress: navigateBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

type RoundProps = {
  queue: Schemas['ReviewQueue'];
  scope: CardScope;
  onContinue: () => Promise<void>;
};

function ReviewRound({ queue, scope, onContinue }: RoundProps): ReactElement {
  const [outcomes, setOutcomes] = useState<(Outcome | null)[]>([]);
  const question = queue.questions[outcomes.length];
  if (!question) {
    return (
      <RoundSummary
        outcomes={outcomes.filter((outcome) => outcome !== null)}
        scope={scope}
        onContinue={onContinue}
      />
    );
  }
  return (
    <ReviewStep
      key={question.id}
      question={question}
      glyphs={queue.glyphs}
      index={outcomes.length}
      questionCount={queue.questions.length}
      onNext={(outcome) => setOutcomes([...outcomes, outcome])}
    />
  );
}
