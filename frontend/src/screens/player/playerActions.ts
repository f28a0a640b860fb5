import { countAnswered } from '@/components/attempt/paletteState';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { getOwnAttempt, updateAttempt } from '@/store/attempts/attemptStore';
import {
  beginVisit,
  EMPTY_ANSWER,
  endVisit,
  isAnswered,
  recordChange,
  type AnswerValue,
  type ExitAction,
  type LocalAttempt,
} from '@/store/attempts/localAttempt';
import { applyOptionPress } from '@/store/attempts/optionInput';

import {
  getPhaseIndex,
  type PaperLayout,
  type PlayerQuestion,
} from '@/components/attempt/paperLayout';

/** The attempt and the paper that a player shows. */
export interface Player {
  attemptId: string;
  layout: PaperLayout;
}

/** Ignores the update when the question's phase ended between the last render and the press. */
function updateOpenQuestion(
  { attemptId, layout }: Player,
  question: PlayerQuestion,
  update: (attempt: LocalAttempt) => LocalAttempt,
): void {
  updateAttempt(attemptId, (attempt) => {
    const isOpen = getPhaseIndex(layout, attempt.clock.elapsedMs) === question.section.phaseIndex;
    return isOpen ? update(attempt) : attempt;
  });
}

function isOverAnswerLimit({ answers }: LocalAttempt, { id, section }: PlayerQuestion): boolean {
  if (section.maxAnsweredCount === null || isAnswered(answers[id])) return false;
  return countAnswered(section.questions, answers) >= section.maxAnsweredCount;
}

/** Replaces the question's value with `getValue(currentValue)`, when that differs. */
export function changeValue(
  player: Player,
  question: PlayerQuestion,
  getValue: (currentValue: AnswerValue) => AnswerValue,
): void {
  const attempt = getOwnAttempt(player.attemptId);
  if (!attempt) return;
  const currentValue = attempt.answers[question.id]?.value ?? null;
  const value = getValue(currentValue);
  if (JSON.stringify(value) === JSON.stringify(currentValue)) return;
  if (value !== null && isOverAnswerLimit(attempt, question)) {
    const limit = formatCount(question.section.maxAnsweredCount ?? 0, 'question');
    showToast(`You can answer only ${limit} here. Clear one answer first.`, 'error');
    return;
  }
  updateOpenQuestion(player, question, (current) => recordChange(current, question.id, { value }));
}

/** A single-correct question keeps its selection; in a multi-correct one a press toggles. */
export function selectOption(player: Player, question: PlayerQuestion, optionIndex: number): void {
  changeValue(player, question, (value) => applyOptionPress(question.type, value, optionIndex));
}

export function openQuestion(player: Player, question: PlayerQuestion): void {
  updateOpenQuestion(player, question, (attempt) =>
    attempt.openVisit?.questionId === question.id
      ? attempt
      : beginVisit(endVisit(attempt, 'navigate'), question.id),
  );
}

/** As in the exam, Mark for Review & Next sets the mark and Save & Next removes it. */
export function leaveQuestion(
  player: Player,
  question: PlayerQuestion,
  exitAction: Extract<ExitAction, 'saveAndNext' | 'markAndNext'>,
  nextQuestion: PlayerQuestion,
): void {
  const marked = exitAction === 'markAndNext';
  updateOpenQuestion(player, question, (attempt) => {
    const isMarkChanged = (attempt.answers[question.id] ?? EMPTY_ANSWER).marked !== marked;
    const updated = isMarkChanged ? recordChange(attempt, question.id, { marked }) : attempt;
    return beginVisit(endVisit(updated, exitAction), nextQuestion.id);
  });
}

/** Ends the open visit, at the end of its question's phase if that has passed. */
export function pauseVisit({ attemptId, layout }: Player, exitAction: ExitAction): void {
  const openVisit = getOwnAttempt(attemptId)?.openVisit;
  if (!openVisit) return;
  const phaseEndMs = layout.paper.phases[getPhaseIndex(layout, openVisit.startMs)]?.endMs;
  updateAttempt(attemptId, (attempt) =>
    phaseEndMs !== undefined && attempt.clock.elapsedMs >= phaseEndMs
      ? endVisit(attempt, 'submit', phaseEndMs)
      : endVisit(attempt, exitAction),
  );
}
