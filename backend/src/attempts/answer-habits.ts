import { concatMap } from '../common/collections.js';
import { sumMarks } from '../grading/decimal.js';
import {
  type AnswerKey,
  type Grade,
  gradeResponse,
  type MarkingScheme,
} from '../grading/grade-response.js';
import type { AnswerValue } from '../grading/grading.schemas.js';
import { CORRECT_OUTCOMES } from '../grading/score-summary.js';
import type { TracedHabit } from '../results/attempt-trace.js';
import type { SheetEntry } from './answer-sheet.js';
import { isSameValue } from '../grading/answer-value.js';
import type { ExitAction } from './answers.schemas.js';

/** A visit with the values entered in it. `exitAction` is null when the device did not report it. */
interface Edit {
  values: AnswerValue[];
  exitAction: ExitAction | null;
}

const SAVING_ACTIONS: readonly (ExitAction | null)[] = ['saveAndNext', 'markAndNext'];

/** Finds the habits behind the answer in `entry`, which was graded as `finalGrade`. */
export function findHabits(
  key: AnswerKey,
  scheme: MarkingScheme,
  entry: SheetEntry,
  finalGrade: Grade,
): TracedHabit[] {
  const edits = listEdits(entry);
  const habits: TracedHabit[] = [];

  const firstGrade = gradeResponse(key, scheme, findFirstAnswer(key, edits));
  if (isRight(firstGrade) && finalGrade.outcome === 'wrong') {
    habits.push({ habit: 'rightToWrong', marks: subtractMarks(firstGrade, finalGrade) });
  } else if (firstGrade.outcome === 'wrong' && isRight(finalGrade)) {
    habits.push({ habit: 'wrongToRight', marks: subtractMarks(finalGrade, firstGrade) });
  }

  const savedValue = replayRealExam(edits, entry.value);
  if (!isSameValue(savedValue, entry.value)) {
    const savedGrade = gradeResponse(key, scheme, savedValue);
    habits.push({ habit: 'unsaved', marks: Math.max(0, subtractMarks(finalGrade, savedGrade)) });
  }
  return habits;
}

/** A suspended visit continues in the next one. A value belongs to the last visit that has begun. */
function listEdits({ visits, valueChanges }: SheetEntry): Edit[] {
  const edits: Edit[] = [];
  let changeIndex = 0;
  let values: AnswerValue[] = [];
  for (const [visitIndex, { exitAction }] of visits.entries()) {
    const nextStartMs = visits[visitIndex + 1]?.startMs ?? Infinity;
    let change = valueChanges[changeIndex];
    while (change && change.changedAtMs < nextStartMs) {
      values.push(change.value);
      change = valueChanges[++changeIndex];
    }
    if (exitAction !== 'suspend' || nextStartMs === Infinity) {
      edits.push({ values, exitAction });
      values = [];
    }
  }
  return visits.length > 0
    ? edits
    : valueChanges.map(({ value }) => ({ values: [value], exitAction: null }));
}

/** One tap answers a single-correct question; other answers are complete when their visit ends. */
function findFirstAnswer({ type }: AnswerKey, edits: Edit[]): AnswerValue {
  const answers = concatMap(edits, ({ values }) =>
    type === 'singleMCQ' ? values : values.slice(-1),
  );
  return answers.find((answer) => answer !== null) ?? null;
}

/**
 * Returns the answer that the real exam would have marked. It stores a value on Save & Next or Mark
 * for Review & Next, and erases it on Clear Response. Where the record does not show that the final
 * value was left unsaved, it counts as saved.
 */
function replayRealExam(edits: Edit[], finalValue: AnswerValue): AnswerValue {
  let shownValue: AnswerValue = null;
  let savedValue: AnswerValue = null;
  let isLeftUnsaved = false;
  for (const { values, exitAction } of edits) {
    for (const value of values) {
      shownValue = value;
      savedValue = value === null ? null : savedValue;
      isLeftUnsaved = false;
    }
    if (SAVING_ACTIONS.includes(exitAction)) {
      savedValue = shownValue;
      isLeftUnsaved = false;
    } else if (exitAction === 'navigate' || exitAction === 'submit') {
      isLeftUnsaved = true;
    }
  }
  return isLeftUnsaved && isSameValue(shownValue, finalValue) ? savedValue : finalValue;
}

function isRight({ outcome }: Grade): boolean {
  return CORRECT_OUTCOMES.includes(outcome);
}

function subtractMarks(minuend: Grade, subtrahend: Grade): number {
  return sumMarks([minuend.marks, -subtrahend.marks]);
}
