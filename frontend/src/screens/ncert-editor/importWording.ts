import type { Schemas } from '@/api/types';
import {
  describeRejection,
  type RejectionWording,
} from '@/screens/question-import/rejectionWording';

type Column = Schemas['NcertColumn'];

export const ncertColumnLabels: Record<Column, string> = {
  class: 'Class',
  subject: 'Subject',
  chapter: 'Chapter',
  exercise: 'Exercise',
  question_no: 'Question no.',
  question: 'Question',
  solution: 'Solution',
  image: 'Image',
};

export const NCERT_FILE_GUIDE = {
  'Every row needs': {
    'class, subject': 'XI or XII; Physics, Chemistry, Mathematics or Biology',
    chapter: 'Start with its number: 4. Laws of Motion',
    'exercise, question_no': 'Exercise 1.10 and Q3. With the letters, Excel keeps 1.10 as it is',
    solution: 'Put formulas between dollar signs: $v = u + at$',
  },
  Optional: {
    question: 'Shown above the solution',
    image: 'The name of a picture in the same ZIP',
  },
};

/** What a column accepts, for a value that is unknown or outside its limit. */
const REMEDY_BY_COLUMN: Partial<Record<Column, string>> = {
  class: 'Write XI or XII.',
  subject: 'Write Physics, Chemistry, Mathematics or Biology.',
  chapter: 'Keep it within 120 characters.',
  exercise: 'Keep it within 40 characters.',
  question_no: 'Keep it within 20 characters.',
  solution: 'Keep it within 20,000 characters.',
};

export function describeNcertRejection(rejection: Schemas['NcertRejection']): RejectionWording {
  const { code, column, value } = rejection;
  if (code === 'numberCell') {
    return {
      cause: 'The spreadsheet may have changed this number',
      excerpt: value,
      remedy: 'It saves 1.10 as 1.1. Type it with letters, like Exercise 1.10 or Q1.10.',
    };
  }
  if (code === 'solutionDiffersInFile') {
    return {
      cause: `Row ${value} has a different solution for this question`,
      excerpt: '',
      remedy: 'Keep one. Check also that 1.10 has not become 1.1.',
    };
  }
  if (code === 'solutionDiffers') {
    return {
      cause: 'This question already has a different solution',
      excerpt: '',
      remedy: 'An import never replaces one. Edit it in the app, or delete it first.',
    };
  }
  const wording = describeRejection({ ...rejection, code, column: null });
  const isValueFault = code === 'unknownValue' || code === 'limitExceeded';
  const remedy = column && isValueFault ? REMEDY_BY_COLUMN[column] : undefined;
  return { ...wording, remedy: remedy ?? wording.remedy };
}
