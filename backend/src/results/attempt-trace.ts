/** `right` includes a partly correct answer and an answer that a regrade gave full marks. */
export const TRACE_STATES = { right: 0, wrong: 1, skipped: 2, unseen: 3 } as const;

/**
 * A tuple of numbers, because one report parses tens of thousands of them. `missedMarks` is what a
 * correct answer would have added to the score; it is null for a question that a regrade gave full
 * marks, which no habit is to blame for.
 */
export type TracedQuestion = [
  state: (typeof TRACE_STATES)[keyof typeof TRACE_STATES],
  timeSec: number,
  paperTimeSec: number,
  missedMarks: number | null,
];

export type Habit = 'rightToWrong' | 'wrongToRight' | 'unsaved';

export interface TracedHabit {
  habit: Habit;
  /** Zero or positive: lost by `rightToWrong`, gained by `wrongToRight`, at risk by `unsaved`. */
  marks: number;
}

/** What the strategy report needs of one attempt. Nothing in it depends on other students. */
export interface AttemptTrace {
  /** The questions that could be answered for marks. */
  answerableCount: number;
  /** The negative marks, as a positive number. */
  penaltyMarks: number;
  /** In the order of the paper. */
  questions: TracedQuestion[];
  habits: (TracedHabit & { questionIndex: number })[];
}
