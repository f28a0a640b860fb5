import { difficulties, exams, questionTypes, statuses, subjects } from '../rows/cell-values.js';
import { formatNumericKey } from '../rows/numeric-key.js';
import { formatOptionKey } from '../rows/option-key.js';
import { WRITTEN_COLUMNS, type WrittenColumn } from '../rows/question-columns.js';
import type { ExportedQuestion } from './question-exports.repository.js';

/** Returns the cells that `parseQuestionRow` reads back as `question`. */
export function formatQuestionRow(question: ExportedQuestion): string[] {
  const { options, topic } = question;
  const cells: Record<WrittenColumn, string | null | undefined> = {
    question: question.text,
    option_a: options[0],
    option_b: options[1],
    option_c: options[2],
    option_d: options[3],
    answer:
      question.type === 'numeric'
        ? formatNumericKey(question.numericRanges)
        : formatOptionKey(question.correctOptions, options),
    explanation: question.explanation,
    subject: topic && subjects.formatValue(topic.subject),
    chapter: topic?.chapter,
    topic: topic?.name,
    difficulty: difficulties.formatValue(question.difficulty),
    type: questionTypes.formatValue(question.type),
    exams: topic?.exams.map((exam) => exams.formatValue(exam)).join(', '),
    source_year: question.sourceYear?.toString(),
    image: question.imageUrl,
    status: statuses.formatValue(question.status),
  };
  return WRITTEN_COLUMNS.map((column) => cells[column] ?? '');
}
