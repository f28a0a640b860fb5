import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getQuestionQueryOptions } from '@/api/questions';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { RegradeWizard } from './RegradeWizard';

export function RegradeScreen(): ReactElement {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  const query = useQuery(getQuestionQueryOptions(questionId));
  const question = getVisibleData(query);
  if (question) return <RegradeWizard question={question} />;
  return (
    <Screen header={<ScreenHeader title="Regrade" />}>
      <QueryFallback query={query} skeleton={<SkeletonList rowCount={4} rowHeight={80} />} />
    </Screen>
  );
}
