import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { getQuestionQueryOptions } from '@/api/questions';
import { Banner } from '@/components/ui/Banner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { navigateBack } from '@/lib/navigateBack';
import { radii } from '@/theme';

import { useQuestionDrafts } from './questionDraftStore';
import { QuestionEditor } from './QuestionEditor';
import { EMPTY_VALUES } from './questionValues';

const TITLE = 'Edit question';

export function QuestionEditorScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const query = useQuery(getQuestionQueryOptions(questionId));
  const question = getVisibleData(query);
  const hasDraft = questionId in useQuestionDrafts();
  const isDeletedWithDraft = hasDraft && hasErrorCode(query.error, 'notFound');

  if (!question && !isDeletedWithDraft) {
    const skeleton = [48, 168, 52, 52, 52, 52].map((height, index) => (
      <Skeleton key={index} height={height} radius={radii.input} />
    ));
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  const notice = isDeletedWithDraft ? (
    <Banner
      tone="warning"
      title="Another editor deleted this question"
      message="Your changes are still here. Saving adds them as a new question."
    />
  ) : (
    query.isError && <StaleDataBanner query={query} />
  );
  return (
    <QuestionEditor
      title={TITLE}
      draftKey={questionId}
      question={question}
      initialValues={EMPTY_VALUES}
      notice={notice}
      onSaved={navigateBack}
    />
  );
}
