import { writeCsv } from '../../common/table-files/csv-writer.js';
import type { TableFormat } from '../../common/table-files/table-header.js';
import { type NcertColumn, ncertColumnSchema } from './ncert-imports.schemas.js';

export const NCERT_FORMAT: TableFormat<NcertColumn> = {
  requiredColumns: ['class', 'subject', 'chapter', 'exercise', 'question_no', 'solution'],
  synonyms: {
    class: ['class level', 'standard', 'std', 'grade'],
    subject: [],
    chapter: ['chapter name'],
    exercise: ['exercise no', 'exercise number', 'ex'],
    question_no: ['question number', 'q no', 'ques no'],
    question: ['question text'],
    solution: ['body', 'answer', 'explanation'],
    image: ['image url', 'figure'],
  },
};

/** The example's labels contain letters, so that a spreadsheet keeps them as text. */
export function writeTemplate(): AsyncGenerator<string> {
  const example = [
    'XI',
    'Mathematics',
    '1. Sets',
    'Exercise 1.10',
    'Q1',
    'How many subsets has a set of 3 elements?',
    'Each element is in or out, so there are $2^3 = 8$.',
    '',
  ];
  return writeCsv(ncertColumnSchema.options, [[example]]);
}
