import { isAnswered, type Answers, type LocalAnswer } from '@/store/attempts/localAttempt';

export const paletteStateLabels = {
  answered: 'Answered',
  notAnswered: 'Not answered',
  notVisited: 'Not visited',
  marked: 'Marked',
  answeredAndMarked: 'Answered & marked',
};

export type PaletteState = keyof typeof paletteStateLabels;
export type PaletteCounts = Record<PaletteState, number>;

export const PALETTE_STATES = Object.keys(paletteStateLabels) as PaletteState[];

/** `answer` is undefined for a question that was never opened. */
export function getPaletteState(answer: LocalAnswer | undefined): PaletteState {
  if (!answer) return 'notVisited';
  if (answer.marked) return isAnswered(answer) ? 'answeredAndMarked' : 'marked';
  return isAnswered(answer) ? 'answered' : 'notAnswered';
}

export function countPaletteStates(questions: { id: string }[], answers: Answers): PaletteCounts {
  const counts = { answered: 0, notAnswered: 0, notVisited: 0, marked: 0, answeredAndMarked: 0 };
  for (const { id } of questions) counts[getPaletteState(answers[id])] += 1;
  return counts;
}

export function countAnswered(questions: { id: string }[], answers: Answers): number {
  return questions.filter(({ id }) => isAnswered(answers[id])).length;
}
