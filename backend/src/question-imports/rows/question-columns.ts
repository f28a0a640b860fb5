import type { TableFormat } from '../../common/table-files/table-header.js';

export const OPTION_COLUMNS = ['option_a', 'option_b', 'option_c', 'option_d'] as const;

/** The columns of the template and of an export, in their order. */
export const WRITTEN_COLUMNS = [
  'question',
  ...OPTION_COLUMNS,
  'answer',
  'explanation',
  'subject',
  'chapter',
  'topic',
  'difficulty',
  'type',
  'exams',
  'source_year',
  'image',
  'status',
] as const;
export type WrittenColumn = (typeof WRITTEN_COLUMNS)[number];

/** `option_e` is recognized so that a five-option row is rejected instead of losing an option. */
export const QUESTION_COLUMNS = [...WRITTEN_COLUMNS, 'option_e'] as const;
export type QuestionColumn = (typeof QUESTION_COLUMNS)[number];

function listOptionSynonyms(letter: string, number: number): string[] {
  const prefixes = ['option', 'opt', 'op', 'choice'];
  return [letter, ...prefixes.flatMap((prefix) => [`${prefix} ${letter}`, `${prefix} ${number}`])];
}

export const QUESTION_TABLE_FORMAT: TableFormat<QuestionColumn> = {
  requiredColumns: ['question', 'answer', 'subject', 'chapter'],
  synonyms: {
    question: ['questions', 'question text', 'text', 'stem', 'question statement'],
    option_a: listOptionSynonyms('a', 1),
    option_b: listOptionSynonyms('b', 2),
    option_c: listOptionSynonyms('c', 3),
    option_d: listOptionSynonyms('d', 4),
    option_e: listOptionSynonyms('e', 5),
    answer: [
      'answers',
      'ans',
      'correct answer',
      'correct option',
      'correct options',
      'correct',
      'right answer',
      'key',
      'answer key',
    ],
    explanation: ['explanations', 'solution', 'solutions', 'detailed solution'],
    subject: ['subject name'],
    chapter: ['chapter name'],
    topic: ['topic name', 'subtopic'],
    difficulty: ['difficulty level', 'level'],
    type: ['question type'],
    exams: ['exam', 'exam name'],
    source_year: ['year', 'exam year'],
    image: ['image file', 'image name', 'question image', 'figure', 'diagram'],
    status: [],
  },
};

const COLUMN_BY_FIELD: Record<string, QuestionColumn> = {
  explanation: 'explanation',
  imageUrl: 'image',
  numericRanges: 'answer',
  correctOptions: 'answer',
  sourceYear: 'source_year',
};

/** Maps the path of a QuestionInput field, such as `options.1`, to its column. */
export function getColumnOfField(fieldPath: string): QuestionColumn {
  const [field = '', index] = fieldPath.split('.');
  const column = field === 'options' ? OPTION_COLUMNS[Number(index)] : COLUMN_BY_FIELD[field];
  return column ?? 'question';
}
