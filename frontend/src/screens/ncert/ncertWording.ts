import type { NcertBook } from '@/api/ncert';
import { classLevelLabels } from '@/lib/labels';

export const ncertClassLabels = { XI: classLevelLabels.XI, XII: classLevelLabels.XII };

export function formatBook({ classLevel, subject }: NcertBook): string {
  return `${ncertClassLabels[classLevel]} ${subject}`;
}

/** `1.2` is "Exercise 1.2"; a name such as "Miscellaneous" stays as it is. */
export function formatExercise(exercise: string): string {
  return /^\d/.test(exercise) ? `Exercise ${exercise}` : exercise;
}

export function formatQuestionNo(questionNo: string): string {
  return /^\d/.test(questionNo) ? `Question ${questionNo}` : questionNo;
}

/** Splits "2. Laws of Motion" into its number and title. */
export function splitChapter(chapter: string): { number?: string; title: string } {
  const [, number, title] = /^(\d{1,2})[.:)]?\s+(\p{L}.*)$/u.exec(chapter) ?? [];
  return { number, title: title ?? chapter };
}
