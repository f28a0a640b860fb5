import type { Schemas } from '@/api/types';
import type { SelectOption } from '@/components/ui/selectOption';
import { formatNumber } from '@/lib/format';
import { getOptionLetter } from '@/lib/labels';
import { formatNumericKey } from '@/screens/solutions/answerReview';

type KeyChange = Schemas['KeyChange'];

export const CHANGE_KIND_OPTIONS: SelectOption<KeyChange['kind']>[] = [
  {
    value: 'newKey',
    label: 'Change the answer',
    description: 'Everyone is marked again by the answer that you give.',
  },
  {
    value: 'acceptedOptions',
    label: 'Accept several options',
    description: 'Any of the options that you choose earns full marks.',
  },
  {
    value: 'fullMarksIfAnswered',
    label: 'Full marks for all who answered',
    description: 'Those who skipped it get 0. It no longer counts in accuracy.',
  },
  {
    value: 'dropped',
    label: 'Drop the question',
    description: 'Full marks for everyone. It no longer counts in accuracy.',
  },
];

/** `A`, `A or C`, `A, B and D`. */
function joinWords(words: string[], conjunction: 'and' | 'or'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

export function formatOptions(indexes: number[], conjunction: 'and' | 'or'): string {
  return joinWords(indexes.map(getOptionLetter), conjunction);
}

export function describeKeyChange(change: KeyChange): string {
  switch (change.kind) {
    case 'newKey': {
      const options = formatOptions(change.correctOptions, 'and');
      return `Answer: ${options || formatNumericKey(change.numericRanges)}`;
    }
    case 'acceptedOptions':
      return `Accepted: ${formatOptions(change.options, 'or')}`;
    case 'fullMarksIfAnswered':
      return 'Full marks for all who answered';
    case 'dropped':
      return 'Dropped: full marks for everyone';
  }
}

export function describeCurrentKey(question: Schemas['Question']): string {
  const { gradingOverride, correctOptions, numericRanges } = question;
  return describeKeyChange(gradingOverride ?? { kind: 'newKey', correctOptions, numericRanges });
}

/** Continues a sentence that starts with "Your score". */
export function describeScoreChange({ oldScore, newScore }: Schemas['ScoreChange']): string {
  if (oldScore === newScore) return `stayed at ${formatNumber(newScore)}`;
  return `changed from ${formatNumber(oldScore)} to ${formatNumber(newScore)}`;
}

/** `question 4`, `questions 4 and 9`. */
export function formatQuestionNumbers(questions: Schemas['ScoreChange']['questions']): string {
  const numbers = questions.map(({ number }) => String(number));
  return `${numbers.length === 1 ? 'question' : 'questions'} ${joinWords(numbers, 'and')}`;
}
