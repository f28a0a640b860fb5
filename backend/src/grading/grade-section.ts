import { multiplyMarks } from './decimal.js';
import { type AnswerKey, type Grade, gradeResponse, type MarkingScheme } from './grade-response.js';
import type { AnswerValue } from './grading.schemas.js';

type KeyedQuestion = AnswerKey & { id: string };

export interface GradableSection<Question = KeyedQuestion> extends MarkingScheme {
  maxAnsweredCount: number | null;
  questions: readonly Question[];
}

type AnswersById = ReadonlyMap<string, { value: AnswerValue; valueChangedAtMs: number | null }>;

export type GradedQuestion<Question> = Grade & { question: Question; value: AnswerValue };

export function getMaxScore(section: GradableSection<unknown>): number {
  const { questions, maxAnsweredCount, marksCorrect } = section;
  return multiplyMarks(marksCorrect, Math.min(questions.length, maxAnsweredCount ?? Infinity));
}

/** Grades each question of `section`, in its order. */
export function gradeSection<Question extends KeyedQuestion>(
  section: GradableSection<Question>,
  answers: AnswersById,
): GradedQuestion<Question>[] {
  const excessIds = findExcessQuestionIds(section, answers);
  return section.questions.map((question) => {
    const value = answers.get(question.id)?.value ?? null;
    const { outcome, marks }: Grade = excessIds.has(question.id)
      ? { outcome: value === null ? 'skipped' : 'overLimit', marks: 0 }
      : gradeResponse(question, section, value);
    return { question, value, outcome, marks };
  });
}

/**
 * Only `maxAnsweredCount` questions count: the earliest answers, then dropped questions that have
 * no answer. The score of a section therefore never exceeds its maximum.
 */
function findExcessQuestionIds(section: GradableSection, answers: AnswersById): Set<string> {
  if (section.maxAnsweredCount === null) {
    return new Set();
  }
  const candidates = section.questions.flatMap(({ id, gradingOverride }) => {
    const answer = answers.get(id);
    if (answer && answer.value !== null) {
      return [{ id, priority: answer.valueChangedAtMs ?? 0 }];
    }
    return gradingOverride?.kind === 'dropped' ? [{ id, priority: Number.MAX_SAFE_INTEGER }] : [];
  });
  // The sort is stable, so equal stamps keep the order of the paper.
  candidates.sort((left, right) => left.priority - right.priority);
  return new Set(candidates.slice(section.maxAnsweredCount).map(({ id }) => id));
}
