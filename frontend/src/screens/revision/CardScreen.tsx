import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getCardQueryOptions } from '@/api/revision';
import { RichText } from '@/components/rich-text/RichText';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { questionTypeLabels } from '@/lib/labels';
import { ReportErrorButton } from '@/screens/question-quality/ReportErrorButton';

import { BookmarkButton } from './BookmarkButton';
import { CardBadges } from './CardBadges';
import { CardSolutionView } from './CardSolutionView';
import { QuestionSkeleton } from './QuestionSkeleton';
import { QuestionSource } from './QuestionSource';

export function CardScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const query = useQuery(getCardQueryOptions(questionId));
  const card = getVisibleData(query)?.card;
  return (
    <Screen
      header={
        <ScreenHeader title="Solution" trailing={card && <BookmarkButton annotation={card} />} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<QuestionSkeleton />}>
        {(solution) => (
          <>
            <QuestionSource
              subject={solution.card.subject}
              topicName={solution.card.topicName}
              detail={questionTypeLabels[solution.question.type]}
            />
            <CardBadges card={solution.card} />
            <RichText document={solution.question.text} glyphs={solution.glyphs} />
            <CardSolutionView solution={solution} />
            <ReportErrorButton questionId={questionId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
