import type { SelectOption } from '@/components/ui/selectOption';
import type { Tone } from '@/theme';

export const examLabels = {
  jeeMain: 'JEE Main',
  jeeAdvanced: 'JEE Advanced',
  neet: 'NEET',
  mhtCet: 'MHT CET',
  boards: 'Boards',
};
export type Exam = keyof typeof examLabels;

export const examFilterLabels = { ...examLabels, all: 'All exams' };

export const classLevelLabels = { XI: 'Class XI', XII: 'Class XII', dropper: 'Dropper' };

export const roleLabels = { student: 'Student', mentor: 'Mentor', editor: 'Editor' };

export const kindLabels = {
  chapter: 'Chapter',
  subject: 'Subject',
  combination: 'Combination',
  mock: 'Mock',
  previousYear: 'Previous year',
};
export type Kind = keyof typeof kindLabels;

export const difficultyLabels = {
  simple: 'Simple',
  intermediate: 'Intermediate',
  difficult: 'Difficult',
};
export type Difficulty = keyof typeof difficultyLabels;

export const difficultyTones: Record<Difficulty, Tone> = {
  simple: 'success',
  intermediate: 'warning',
  difficult: 'error',
};

export const questionTypeLabels = {
  singleMCQ: 'Single correct',
  multiMCQ: 'One or more correct',
  numeric: 'Numeric',
};

export const outcomeLabels = {
  correct: 'Correct',
  partial: 'Partly correct',
  wrong: 'Wrong',
  skipped: 'Skipped',
  bonus: 'Bonus marks',
  overLimit: 'Not counted',
};
export type Outcome = keyof typeof outcomeLabels;

export const outcomeTones: Record<Outcome, Tone> = {
  correct: 'success',
  partial: 'warning',
  wrong: 'error',
  skipped: 'neutral',
  bonus: 'info',
  overLimit: 'neutral',
};

export const subjectTones = {
  Physics: 'physics',
  Chemistry: 'chemistry',
  Mathematics: 'mathematics',
  Biology: 'biology',
} as const satisfies Record<string, Tone>;
export type Subject = keyof typeof subjectTones;

/** Returns the tone of the subject that `name` mentions ("Physics B"), or `accent` for none. */
export function getSubjectTone(name: string): Tone {
  const entry = Object.entries(subjectTones).find(([subject]) => name.includes(subject));
  return entry?.[1] ?? 'accent';
}

/** Returns `A` for `optionIndex` 0, `B` for 1, and so on. */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** Converts a label table to the `options` of a choice control, in declaration order. */
export function toSelectOptions<Value extends string>(
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Narrows untrusted text, such as a route parameter, to a key of `labels`. */
export function parseLabelKey<Key extends string>(
  labels: Record<Key, string>,
  text: string | undefined,
): Key | undefined {
  return toSelectOptions(labels).find((option) => option.value === text)?.value;
}
