import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getSelectionReviewQueryOptions } from '@/api/testBuilder';
import type { Schemas } from '@/api/types';

import { listQuestionIds } from './testDraft';
import type { TestBuilder } from './TestDraftLoader';

/** Loads the draft's questions and their warnings, and again on each return to the screen. */
export function useSelectionReview(
  builder: TestBuilder,
): UseQueryResult<Schemas['SelectionReview'], unknown> {
  const questionIds = listQuestionIds(builder.values.sections);
  const isFocused = useIsFocused();
  return useQuery({
    ...getSelectionReviewQueryOptions(questionIds, builder.savedTest?.id),
    enabled: isFocused && questionIds.length > 0,
    placeholderData: keepPreviousData,
  });
}
