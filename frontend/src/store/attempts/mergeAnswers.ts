import type { Schemas } from '@/api/types';

import {
  appendChange,
  EMPTY_ANSWER,
  listUnsentChanges,
  normalizeValue,
  type AnswerChange,
  type AnswerValue,
  type LocalAnswer,
  type LocalAttempt,
} from './localAttempt';

type ServerAnswer = Schemas['AttemptAnswer'];

function isSameValue(first: AnswerValue, second: AnswerValue): boolean {
  const [left, right] = [normalizeValue(first), normalizeValue(second)];
  if (typeof left === 'string' && typeof right === 'string') return Number(left) === Number(right);
  return JSON.stringify(left) === JSON.stringify(right);
}

/** The later stamp wins. At equal stamps the server has already broken the tie. */
function isServerFieldNewer(serverMs: number, localMs: number, isSame: boolean): boolean {
  return serverMs > localMs || (serverMs === localMs && !isSame);
}

function listRemoteChanges(server: ServerAnswer, known: LocalAnswer | undefined): AnswerChange[] {
  const { questionId, value, marked, valueChangedAtMs, markedChangedAtMs } = server;
  const local = known ?? EMPTY_ANSWER;
  const changes: AnswerChange[] = known ? [] : [{ questionId, changedAtMs: 0 }];
  if (
    valueChangedAtMs !== null &&
    isServerFieldNewer(valueChangedAtMs, local.valueChangedAtMs, isSameValue(value, local.value))
  ) {
    changes.push({ questionId, value, changedAtMs: valueChangedAtMs });
  }
  if (
    markedChangedAtMs !== null &&
    isServerFieldNewer(markedChangedAtMs, local.markedChangedAtMs, marked === local.marked)
  ) {
    changes.push({ questionId, marked, changedAtMs: markedChangedAtMs });
  }
  return changes.map((change) => ({ ...change, isRemote: true }));
}

/** Takes each field that another device changed later. Unsent changes stay queued. */
export function mergeAnswers(attempt: LocalAttempt, serverAnswers: ServerAnswer[]): LocalAttempt {
  return serverAnswers
    .flatMap((answer) => listRemoteChanges(answer, attempt.answers[answer.questionId]))
    .reduce(appendChange, attempt);
}

/** Whether a graded attempt lacks an unsent answer that the merge would have kept. */
export function hasUncountedAnswer(attempt: LocalAttempt, gradedAnswers: ServerAnswer[]): boolean {
  return listUnsentChanges(attempt).some(({ questionId }) => {
    const local = attempt.answers[questionId] ?? EMPTY_ANSWER;
    const graded = gradedAnswers.find((answer) => answer.questionId === questionId);
    const isLocalNewer = local.valueChangedAtMs > (graded?.valueChangedAtMs ?? -1);
    return isLocalNewer && !isSameValue(local.value, graded?.value ?? null);
  });
}
