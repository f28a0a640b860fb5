import { useEffect, useRef } from 'react';

import { showToast } from '@/lib/toast';
import { useAttempt } from '@/store/attempts/attemptHooks';

import {
  getPhaseIndex,
  listOpenQuestions,
  type PlayerQuestion,
} from '@/components/attempt/paperLayout';
import type { Player } from './playerActions';

/** Returns the question last opened, or the first of the current phase once that one has closed. */
export function useCurrentQuestion({ attemptId, layout }: Player): PlayerQuestion | undefined {
  const phaseIndex =
    useAttempt(attemptId, ({ clock }) => getPhaseIndex(layout, clock.elapsedMs)) ?? 0;
  const currentQuestionId = useAttempt(attemptId, (attempt) => attempt.currentQuestionId);

  const previousPhaseIndex = useRef(phaseIndex);
  useEffect(() => {
    if (phaseIndex > previousPhaseIndex.current) {
      showToast(`Part ${phaseIndex} is over. Part ${phaseIndex + 1} has started.`);
    }
    previousPhaseIndex.current = phaseIndex;
  }, [phaseIndex]);

  const questions = listOpenQuestions(layout, phaseIndex);
  return questions.find(({ id }) => id === currentQuestionId) ?? questions[0];
}
