/** `right` includes a partly correct answer and an answer that a regrade gave full marks. */
export const TRACE_STATES = { right: 0, wrong: 1, skipped: 2, unseen: 3 } as const;

export interface TracedQuestion {
  state: (typeof TRACE_STATES)[keyof typeof TRACE_STATES];
  timeSec: number;
  paperTimeSec: number;
  /** What a correct answer would have added. Null when a regrade gave the question full marks. */
  missedMarks: number | null;
}

/**
 * One list per field, in the order of the paper. A report parses tens of thousands of questions,
 * and flat lists of numbers parse several times faster than an object or a tuple for each.
 */
type QuestionColumns = { [Field in keyof TracedQuestion]: TracedQuestion[Field][] };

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
  columns: QuestionColumns;
  habits: (TracedHabit & { questionIndex: number })[];
}

export function toQuestionColumns(questions: TracedQuestion[]): QuestionColumns {
  return {
    state: questions.map(({ state }) => state),
    timeSec: questions.map(({ timeSec }) => timeSec),
    paperTimeSec: questions.map(({ paperTimeSec }) => paperTimeSec),
    missedMarks: questions.map(({ missedMarks }) => missedMarks),
  };
}

export function listTracedQuestions({ columns }: AttemptTrace): TracedQuestion[] {
  return columns.state.map((state, index) => ({
    state,
    timeSec: columns.timeSec[index] ?? 0,
    paperTimeSec: columns.paperTimeSec[index] ?? 0,
    missedMarks: columns.missedMarks[index] ?? null,
  }));
}
