import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { createPracticeTest } from '@/api/practice';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { startLocalAttempt } from '@/store/attempts/attemptLifecycle';

type Input = Schemas['PracticeInput'] & { questionCount: number };
type StartedPractice = { attemptId: string; questionCount: number };

/** Both requests can be repeated with the same `input.id`. */
async function createAndStart(input: Input): Promise<StartedPractice> {
  const test = await createPracticeTest(input);
  const attempt = await startLocalAttempt(test.id);
  return { attemptId: attempt.id, questionCount: test.questionCount };
}

/** Pass as `onSuccess` to `mutate`, which does not call it once the student has left the screen. */
export function openPlayer({ attemptId, questionCount }: StartedPractice, input: Input): void {
  if (questionCount < input.questionCount) {
    showToast(
      `Only ${formatCount(questionCount, 'question is', 'questions are')} available.`,
      'info',
    );
  }
  router.replace(`/attempts/${attemptId}/player`);
}

export function useStartPractice(): UseMutationResult<StartedPractice, unknown, Input> {
  return useMutation({ mutationFn: createAndStart });
}
