import type { Schemas } from '@/api/types';

type Column = Schemas['QuestionColumn'];
type Rejection = Schemas['RowRejection'];
type Wording = { cause: string; remedy: string };
/** `excerpt` is the offending text, or empty. */
export type RejectionWording = Wording & { excerpt: string };

export const columnLabels: Record<Column, string> = {
  question: 'Question',
  option_a: 'Option A',
  option_b: 'Option B',
  option_c: 'Option C',
  option_d: 'Option D',
  option_e: 'Option E',
  answer: 'Answer',
  explanation: 'Explanation',
  subject: 'Subject',
  chapter: 'Chapter',
  topic: 'Topic',
  difficulty: 'Difficulty',
  type: 'Type',
  exams: 'Exams',
  source_year: 'Year',
  image: 'Image',
  status: 'Status',
};

const RETYPE_AS_TEXT = 'Format the column as Text and type the cell again.';
const USE_LETTERS = 'Write the letters of the correct options, such as B or ABD.';

const WORDING_BY_CODE: Record<Rejection['code'], Wording> = {
  dateCell: { cause: 'The spreadsheet turned this into a date or time', remedy: RETYPE_AS_TEXT },
  errorCell: { cause: 'The spreadsheet took this for a formula', remedy: RETYPE_AS_TEXT },
  unclosedQuote: {
    cause: 'A quotation mark is never closed',
    remedy: 'Close it. The rows right after this one were not read either.',
  },
  extraCells: {
    cause: 'This row has more cells than the header',
    remedy: 'Put quotation marks around any cell that has a comma in it.',
  },
  unreadableText: {
    cause: 'Some characters are unreadable',
    remedy: 'Type them again and save as XLSX or CSV UTF-8.',
  },
  missingValue: {
    cause: 'This cell is empty',
    remedy: 'Fill it in. For merged cells, repeat the value in each row.',
  },
  unknownValue: { cause: 'We don’t recognise this', remedy: 'Check the spelling.' },
  limitExceeded: {
    cause: 'This is outside the limit',
    remedy: 'Keep it within 20,000 characters, or 2,000 for an option.',
  },
  tooManyOptions: {
    cause: 'This question has five options',
    remedy: 'Keep four, and check the answer.',
  },
  typeMismatch: {
    cause: 'The type doesn’t fit the question',
    remedy: 'Single correct has one answer, and numeric has no options.',
  },
  typeRequired: {
    cause: 'Single or multiple correct?',
    remedy: 'JEE Advanced marks them differently. Write single or multi in the type column.',
  },
  invalidOptionAnswer: { cause: 'This doesn’t name an option', remedy: USE_LETTERS },
  answerIsOptionText: { cause: 'This is the text of an option', remedy: USE_LETTERS },
  ambiguousOptionAnswer: {
    cause: 'This could mean two different options',
    remedy:
      'It names one option and is also the text of another. Write it in full, such as Option B.',
  },
  zeroBasedAnswers: {
    cause: 'The options may be counted from 0',
    remedy: `One of the answers in this file is 0. ${USE_LETTERS}`,
  },
  invalidNumericAnswer: {
    cause: 'This isn’t a number or a range',
    remedy: 'Write it without units, such as 6, 5.22 to 5.24, or 8 or 6.',
  },
  ambiguousNumericAnswer: {
    cause: 'The comma could mean different things',
    remedy: 'Write 1.5 for a decimal, 1500 for thousands, or 1 or 5 for two answers.',
  },
  answerDiffersInFile: {
    cause: 'Another row has this question with a different answer',
    remedy: 'Keep the correct one and delete the other.',
  },
  answerDiffersInBank: {
    cause: 'The bank has this question with a different answer',
    remedy: 'If the bank is wrong, correct the question there.',
  },
  imageNotFound: {
    cause: 'This image is missing',
    remedy: 'Put the sheet and its images together in one ZIP.',
  },
  ambiguousImage: {
    cause: 'Several images have this name',
    remedy: 'Add the folder, such as physics/1.png.',
  },
  invalidImage: {
    cause: 'This image can’t be used',
    remedy: 'Use a JPEG, PNG, WebP or GIF of up to 10 MB and 50 megapixels.',
  },
  invalidRichText: {
    cause: 'A formula, table or image can’t be drawn',
    remedy: 'Check that each $ and each brace has its pair.',
  },
};

/** What a column accepts, for a value that is unknown or outside its limit. */
const REMEDY_BY_COLUMN: Partial<Record<Column, string>> = {
  subject: 'Write Physics, Chemistry, Mathematics or Biology.',
  difficulty: 'Write simple, intermediate or difficult.',
  type: 'Write single, multi or numeric.',
  exams: 'Write JEE Main, JEE Advanced, NEET, MHT CET or Boards.',
  status: 'Write draft, or leave it empty.',
  source_year: 'Write a year such as 2024.',
  chapter: 'Keep it within 200 characters.',
  topic: 'Keep it within 200 characters.',
  answer: 'Use up to 10 ranges, and numbers of up to 9 digits before the point.',
};

export function describeRejection({ code, column, value, detail }: Rejection): RejectionWording {
  const wording = { ...WORDING_BY_CODE[code], excerpt: value };
  if (code === 'answerDiffersInFile') {
    return {
      ...wording,
      cause: `Row ${value} has this question with a different answer`,
      excerpt: '',
    };
  }
  // The typesetter's message is written for editors and quotes the formula.
  if (code === 'invalidRichText') return { ...wording, excerpt: detail };
  if (column && (code === 'unknownValue' || code === 'limitExceeded')) {
    return { ...wording, remedy: REMEDY_BY_COLUMN[column] ?? wording.remedy };
  }
  return wording;
}
