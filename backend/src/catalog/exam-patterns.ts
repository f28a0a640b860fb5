import type { Exam, QuestionType } from '../common/enums.js';

export function getDefaultMarks(
  exam: Exam,
  questionType: QuestionType,
): { marksCorrect: number; marksWrong: number } {
  if (exam === 'mhtCet' || exam === 'boards') {
    return { marksCorrect: 1, marksWrong: 0 };
  }
  return { marksCorrect: 4, marksWrong: questionType === 'numeric' ? 0 : -1 };
}
