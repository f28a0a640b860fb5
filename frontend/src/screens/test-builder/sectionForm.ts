import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import {
  allowEmpty,
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
} from '@/components/builder/builderFields';
import type { Subject } from '@/lib/labels';

import { MAX_QUESTION_COUNT } from './draftProblems';
import type { Marks } from './sectionEdits';
import { getTargetCount, type SectionDraft } from './testDraft';

const MAX_NAME_LENGTH = 100;
const MAX_MARKS = 100;

const countSchema = createIntegerSchema(
  1,
  MAX_QUESTION_COUNT,
  `Enter 1 to ${MAX_QUESTION_COUNT} questions.`,
);

export const sectionFormSchema = z
  .object({
    name: createNameSchema(MAX_NAME_LENGTH, 'Enter a name.'),
    subject: z.custom<Subject | 'any'>(),
    questionType: z.custom<Schemas['QuestionType']>(),
    plannedCount: countSchema,
    maxAnsweredCount: allowEmpty(countSchema),
    marksCorrect: createDecimalSchema(0.01, MAX_MARKS, `Enter 0.01 to ${MAX_MARKS} marks.`),
    // Positive, because the decimal keypad of iOS has no minus sign.
    penalty: createDecimalSchema(0, MAX_MARKS, `Enter 0 to ${MAX_MARKS}, without a minus sign.`),
    hasPartialMarking: z.boolean(),
    phaseIndex: z.string(),
  })
  .refine((fields) => (fields.maxAnsweredCount ?? 0) <= fields.plannedCount, {
    path: ['maxAnsweredCount'],
    message: 'Enter no more than the number of questions.',
  });
export type SectionFormValues = z.input<typeof sectionFormSchema>;
export type SectionFormOutput = z.output<typeof sectionFormSchema>;

export function toMarksFields(marks: Marks): Pick<SectionFormValues, 'marksCorrect' | 'penalty'> {
  return { marksCorrect: String(marks.marksCorrect), penalty: String(Math.abs(marks.marksWrong)) };
}

export function toFormValues(section: SectionDraft): SectionFormValues {
  return {
    name: section.name,
    subject: section.subject ?? 'any',
    questionType: section.questionType,
    plannedCount: String(getTargetCount(section)),
    maxAnsweredCount: String(section.maxAnsweredCount ?? ''),
    ...toMarksFields(section),
    hasPartialMarking: section.hasPartialMarking,
    phaseIndex: String(section.phaseIndex),
  };
}

export function applyFormOutput(
  section: SectionDraft,
  { subject, penalty, phaseIndex, hasPartialMarking, ...fields }: SectionFormOutput,
): SectionDraft {
  return {
    ...section,
    ...fields,
    subject: subject === 'any' ? null : subject,
    marksWrong: penalty === 0 ? 0 : -penalty,
    maxAnsweredCount: fields.maxAnsweredCount ?? null,
    hasPartialMarking: hasPartialMarking && fields.questionType === 'multiMCQ',
    phaseIndex: Number(phaseIndex),
  };
}
