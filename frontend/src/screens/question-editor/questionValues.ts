import type { Schemas } from '@/api/types';
import { EMPTY_RANGE, type RangeValues } from '@/components/questions/numericRanges';
import { getOptionLetter, questionTypeLabels } from '@/lib/labels';

/** A question as typed. It keeps the fields of every type, so that changing the type loses none. */
export interface QuestionValues extends Pick<
  Schemas['Question'],
  | 'type'
  | 'text'
  | 'imageUrl'
  | 'options'
  | 'correctOptions'
  | 'explanation'
  | 'topic'
  | 'difficulty'
  | 'status'
  | 'isOpenForPractice'
> {
  numericRanges: RangeValues[];
  sourceYear: string;
}

export const EMPTY_VALUES: QuestionValues = {
  type: 'singleMCQ',
  text: '',
  imageUrl: null,
  options: ['', '', '', ''],
  correctOptions: [],
  numericRanges: [EMPTY_RANGE],
  explanation: '',
  topic: null,
  difficulty: 'intermediate',
  sourceYear: '',
  status: 'published',
  isOpenForPractice: false,
};

export function toQuestionValues(question: Schemas['Question']): QuestionValues {
  const ranges = question.numericRanges.map(({ min, max }) => ({
    min: String(min),
    max: max === min ? '' : String(max),
  }));
  return {
    type: question.type,
    text: question.text,
    imageUrl: question.imageUrl,
    options: EMPTY_VALUES.options.map((_, index) => question.options[index] ?? ''),
    correctOptions: question.correctOptions,
    numericRanges: ranges.length > 0 ? ranges : [EMPTY_RANGE],
    explanation: question.explanation,
    topic: question.topic,
    difficulty: question.difficulty,
    sourceYear: question.sourceYear?.toString() ?? '',
    status: question.status,
    isOpenForPractice: question.isOpenForPractice,
  };
}

/** Returns an empty question with the settings of `values`, for "Save and add another". */
export function getNextValues(values: QuestionValues): QuestionValues {
  const { type, topic, difficulty, sourceYear, status, isOpenForPractice } = values;
  return { ...EMPTY_VALUES, type, topic, difficulty, sourceYear, status, isOpenForPractice };
}

export function toggleCorrectOption(values: QuestionValues, index: number): number[] {
  const { type, correctOptions } = values;
  if (correctOptions.includes(index)) return correctOptions.filter((item) => item !== index);
  return type === 'multiMCQ' ? [...correctOptions, index].sort() : [index];
}

/** `5`, `1.2 to 1.3`, `-2 or 2`. */
export function formatRanges(ranges: RangeValues[]): string {
  return ranges
    .map(({ min, max }) => [min.trim(), max.trim()].filter(Boolean).join(' to '))
    .filter(Boolean)
    .join(' or ');
}

/** `Single correct: B`, `Numeric: 1.2 to 1.3`. */
export function formatAnswer({ type, correctOptions, numericRanges }: QuestionValues): string {
  const key =
    type === 'numeric'
      ? formatRanges(numericRanges)
      : correctOptions.map(getOptionLetter).join(', ');
  return `${questionTypeLabels[type]}: ${key || 'no answer'}`;
}
