import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import {
  createSeries,
  createTest,
  getEditorTestQueryOptions,
  setSeriesPublished,
  updateTest,
} from '@/api/catalogEditor';
import { ApiError, getErrorMessage, hasErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { invalidateSelectionReviews } from '@/api/testBuilder';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/lib/haptics';
import { logger } from '@/lib/logger';
import { showToast } from '@/lib/toast';

import { toTestInput } from './testDraft';
import type { TestBuilder } from './TestDraftLoader';

export type SaveRequest = { published: boolean; isCopy?: boolean };
export type TestSave = UseMutationResult<Schemas['EditorTest'], unknown, SaveRequest>;

/** Records a created series in the draft, so that a retry does not create it again. */
async function ensureSeriesId({ values, updateValues }: TestBuilder): Promise<string> {
  const { series, exam, kind } = values;
  if (!series) throw new Error('series must be chosen before the test is saved');
  if (series.id !== null) return series.id;
  const { id } = await createSeries({ title: series.title.trim(), exam, kind, priceInr: 0 });
  updateValues({ series: { ...series, id } });
  return id;
}

async function saveTest(
  builder: TestBuilder,
  { published, isCopy }: SaveRequest,
): Promise<Schemas['EditorTest']> {
  const { values, savedTest } = builder;
  const seriesId = await ensureSeriesId(builder);
  const input = toTestInput(values, { seriesId, published });
  const test =
    savedTest && values.version !== null && !isCopy
      ? await updateTest(savedTest.id, { ...input, version: values.version })
      : await createTest(input);
  if (published && values.series?.isNew) await publishNewSeries(test);
  return test;
}

/** A failure is not a failed save: the test's screen offers to publish the series. */
async function publishNewSeries(test: Schemas['EditorTest']): Promise<void> {
  try {
    await setSeriesPublished(test.seriesId, true);
    const { queryKey } = getEditorTestQueryOptions(test.id);
    queryClient.setQueryData(queryKey, { ...test, isSeriesPublished: true });
  } catch (error) {
    logger.warn('Publishing the new series failed', { seriesId: test.seriesId, error });
  }
}

const WORDING_BY_FIELD_CODE: Record<string, string> = {
  unknownQuestion: 'A question was deleted from the bank. Its section shows which one.',
  mixedQuestionTypes: 'A question has changed its type. Its section shows which one.',
  unknownSeries: 'That series was deleted. Go back and choose another.',
  seriesFull: 'That series is full. Go back and choose another.',
};

export function getSaveErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'versionConflict')) return 'This test was changed after you opened it.';
  const fieldCode = error instanceof ApiError ? error.fieldErrors[0]?.code : undefined;
  return WORDING_BY_FIELD_CODE[fieldCode ?? ''] ?? getErrorMessage(error);
}

/** Calls `onDraftQuestions` when publishing is refused because a question is a draft. */
export function useSaveTest(builder: TestBuilder, onDraftQuestions: () => void): TestSave {
  return useMutation({
    mutationFn: (request: SaveRequest) => saveTest(builder, request),
    onError: async (error) => {
      playHaptic('error');
      if (!hasErrorCode(error, 'testHasDraftQuestions')) return;
      await invalidateSelectionReviews();
      onDraftQuestions();
    },
    onSuccess: (test) => {
      playHaptic('success');
      showToast(test.published ? 'Test published' : 'Test saved as a draft', 'success');
      if (test.id === builder.draftId) router.dismissTo(`/editor/tests/${test.id}`);
      else router.replace(`/editor/tests/${test.id}`);
      builder.discardDraft();
    },
  });
}
