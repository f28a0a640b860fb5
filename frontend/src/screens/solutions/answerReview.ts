import type { OptionState } from '@/components/ui/OptionRow';

import type { SolutionEntry } from './solutionEntries';

/** The fields that compare an answer with the key. */
export type ReviewedEntry = {
  question: Pick<
    SolutionEntry['question'],
    'type' | 'options' | 'correctOptions' | 'numericRanges'
  >;
  response: Pick<SolutionEntry['response'], 'value' | 'outcome'>;
};

type OptionReview = { state: OptionState; note?: string };

/** Compares one option with the key. The marks come from the server, never from this comparison. */
export function reviewOption(
  { question, response }: ReviewedEntry,
  optionIndex: number,
): OptionReview {
  const isChosen = Array.isArray(response.value) && response.value.includes(optionIndex);
  const isInKey = question.correctOptions.includes(optionIndex);
  if (isInKey)
    return { state: 'correct', note: isChosen ? 'Your answer · Correct' : 'Correct answer' };
  if (!isChosen) return { state: 'idle' };
  return { state: response.outcome === 'wrong' ? 'wrong' : 'selected', note: 'Your answer' };
}

/** Writes a decimal as it was entered, with a typographic minus and no digit grouping. */
export function formatDecimal(value: string | number): string {
  return String(value).replace('-', '−');
}

/** `5`, `1.2 to 1.3`, `−2 or 2`. */
export function formatNumericKey(ranges: SolutionEntry['question']['numericRanges']): string {
  return ranges
    .map(({ min, max }) =>
      min === max ? formatDecimal(min) : `${formatDecimal(min)} to ${formatDecimal(max)}`,
    )
    .join(' or ');
}
