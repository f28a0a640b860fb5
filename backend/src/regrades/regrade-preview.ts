import { sumMarks } from '../grading/decimal.js';
import { gradeSection } from '../grading/grade-section.js';
import type { KeyColumns } from '../questions/questions.tables.js';
import type { ResponseGroup } from './regrade-preview.repository.js';
import type { RegradePreview } from './regrades.schemas.js';

/** Counts the scores that rise and fall when `questionId` is graded by `key`. */
export function buildRegradePreview(
  groups: ResponseGroup[],
  questionId: string,
  key: KeyColumns,
): RegradePreview {
  const preview = {
    attemptCount: 0,
    testCount: new Set(groups.map(({ testId }) => testId)).size,
    raisedCount: 0,
    loweredCount: 0,
  };
  for (const group of groups) {
    const oldMarks = sumMarks(group.responses.map(({ marks }) => marks));
    const newMarks = gradeWithKey(group, questionId, key);
    preview.attemptCount += group.attemptCount;
    if (newMarks > oldMarks) {
      preview.raisedCount += group.attemptCount;
    } else if (newMarks < oldMarks) {
      preview.loweredCount += group.attemptCount;
    }
  }
  return preview;
}

function gradeWithKey(
  { section, responses }: ResponseGroup,
  questionId: string,
  key: KeyColumns,
): number {
  const questions = section.questions.map((question) =>
    question.id === questionId ? { ...question, ...key } : question,
  );
  // No key changes which answers are past the limit, so a later stamp is enough to keep them there.
  const answers = new Map(
    responses.map((response) => [
      response.questionId,
      { value: response.value, valueChangedAtMs: response.isOverLimit ? 1 : 0 },
    ]),
  );
  return sumMarks(gradeSection({ ...section, questions }, answers).map(({ marks }) => marks));
}
