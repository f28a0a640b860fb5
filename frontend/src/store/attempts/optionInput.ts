import type { Schemas } from '@/api/types';

import type { AnswerValue } from './localAttempt';

/** Returns the answer after a press on an option. A multi-correct option toggles. */
export function applyOptionPress(
  type: Schemas['PaperQuestion']['type'],
  value: AnswerValue | undefined,
  optionIndex: number,
): AnswerValue {
  if (type === 'singleMCQ') return [optionIndex];
  const selected = Array.isArray(value) ? value : [];
  const toggled = selected.includes(optionIndex)
    ? selected.filter((index) => index !== optionIndex)
    : [...selected, optionIndex].sort((first, second) => first - second);
  return toggled.length > 0 ? toggled : null;
}
