import type { Difficulty, QuestionType } from '../../../src/common/enums.js';
import type { Random } from '../random.js';

/** Tags a template literal so that its TeX backslashes need no escaping. */
export const tex = String.raw;

export const OPTION_COUNT = 4;

export interface QuestionContent {
  text: string;
  explanation: string;
  options?: string[];
  correctOptions?: number[];
  numericAnswer?: number;
}

/** A match list is stored as a `singleMCQ`, but exam patterns ask for it separately. */
export type QuestionFormat = QuestionType | 'matchList';

export interface QuestionTemplate {
  difficulty: Difficulty;
  formats: QuestionFormat[];
  /** Returns undefined when the drawn parameters give no valid question. */
  generate: (random: Random, format: QuestionFormat) => QuestionContent | undefined;
}

export interface SampleTopic {
  chapter: string;
  name: string;
  templates: QuestionTemplate[];
}

/** Returns one of its arguments at random. */
export type PickValue = <const Value>(...values: Value[]) => Value;

export function createPicker(random: Random): PickValue {
  return (...values) => random.pickItem(values);
}

/** Shuffles `answer` among the first three distinct `distractors`; undefined if there are fewer. */
export function buildOptions(
  random: Random,
  answer: string,
  distractors: readonly string[],
): Required<Pick<QuestionContent, 'options' | 'correctOptions'>> | undefined {
  const distinctOptions = [...new Set([answer, ...distractors])].slice(0, OPTION_COUNT);
  if (distinctOptions.length < OPTION_COUNT) {
    return undefined;
  }
  const options = random.shuffleItems(distinctOptions);
  return { options, correctOptions: [options.indexOf(answer)] };
}
