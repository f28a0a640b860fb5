import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { questionStatusLabels } from '@/components/questions/questionWording';
import { parseLabelKey } from '@/lib/labels';

import { QuestionBank } from './QuestionBank';

type Params = Partial<
  Record<'status' | 'importId' | 'topicId' | 'topicName' | 'isIncomplete', string>
>;

/** The bank as a pushed screen, which starts with the filter in its route parameters. */
export function FilteredQuestionsScreen(): ReactElement {
  const { status, importId, topicId, topicName, isIncomplete } = useLocalSearchParams<Params>();
  const initialFilter = {
    status: parseLabelKey(questionStatusLabels, status),
    importId,
    topicId,
    topicName,
    isIncomplete: isIncomplete === 'true' || undefined,
  };
  return <QuestionBank initialFilter={initialFilter} isTab={false} />;
}
