import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import {
  booleanParameterSchema,
  boundedHundredths,
  boundedInteger,
  boundedText,
  idSchema,
} from '../common/validation/field-schemas.js';
import { questionSchema } from '../questions/questions.schemas.js';
import { sectionSchemeSchema, testFactsSchema, testKindSchema } from './catalog.schemas.js';
import { titleSchema } from './series.schemas.js';

export const MAX_QUESTION_COUNT = 300;
export const MAX_SECTION_COUNT = 20;
const MAX_MARKS = 100;

const durationSchema = boundedInteger(1, 240);

export const questionIdsSchema = z
  .array(idSchema)
  .min(1, 'must have at least 1 item')
  .max(MAX_QUESTION_COUNT, `must have at most ${MAX_QUESTION_COUNT} items`);

const sectionInputSchema = z
  .object({
    name: boundedText(1, 100),
    questionIds: questionIdsSchema,
    marksCorrect: boundedHundredths(0.01, MAX_MARKS)
      .optional()
      .describe('Defaults by exam and question type'),
    marksWrong: boundedHundredths(-MAX_MARKS, 0)
      .optional()
      .describe('Defaults by exam and question type'),
    hasPartialMarking: z.boolean().default(false).describe('Applies to multiMCQ sections only'),
    maxAnsweredCount: boundedInteger(1, MAX_QUESTION_COUNT).nullable().default(null),
    phaseIndex: boundedInteger(0, MAX_SECTION_COUNT - 1)
      .nullable()
      .default(null),
  })
  .meta({ id: 'SectionInput' });
export type SectionInput = z.infer<typeof sectionInputSchema>;

const testFieldsSchema = z.object({
  seriesId: idSchema,
  title: titleSchema,
  kind: testKindSchema,
  exam: examSchema,
  durationMin: durationSchema,
  phaseDurationsMin: z
    .array(durationSchema)
    .max(MAX_SECTION_COUNT, `must have at most ${MAX_SECTION_COUNT} items`)
    .default([]),
  published: z.boolean().default(false),
  sections: z
    .array(sectionInputSchema)
    .min(1, 'must have at least 1 item')
    .max(MAX_SECTION_COUNT, `must have at most ${MAX_SECTION_COUNT} items`),
});
export type TestInput = z.infer<typeof testFieldsSchema>;

function checkQuestionIds({ sections }: TestInput, context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  sections.forEach(({ questionIds, maxAnsweredCount }, sectionIndex) => {
    questionIds.forEach((id, index) => {
      if (seenIds.has(id)) {
        const message = `must not repeat question ${id}`;
        context.addIssue({
          code: 'custom',
          path: ['sections', sectionIndex, 'questionIds', index],
          message,
        });
      }
      seenIds.add(id);
    });
    if (maxAnsweredCount !== null && maxAnsweredCount > questionIds.length) {
      const message = `must be at most the section's ${questionIds.length} questions, received ${maxAnsweredCount}`;
      context.addIssue({
        code: 'custom',
        path: ['sections', sectionIndex, 'maxAnsweredCount'],
        message,
      });
    }
  });
  if (seenIds.size > MAX_QUESTION_COUNT) {
    const message = `must hold at most ${MAX_QUESTION_COUNT} questions, received ${seenIds.size}`;
    context.addIssue({ code: 'custom', path: ['sections'], message });
  }
}

function checkPhases(
  { durationMin, phaseDurationsMin, sections }: TestInput,
  context: z.RefinementCtx,
): void {
  const totalMin = phaseDurationsMin.reduce((sum, minutes) => sum + minutes, 0);
  if (phaseDurationsMin.length > 0 && totalMin !== durationMin) {
    const message = `must add up to durationMin ${durationMin}, received ${totalMin}`;
    context.addIssue({ code: 'custom', path: ['phaseDurationsMin'], message });
  }
  const actualIndexes = sections
    .map((section) => section.phaseIndex)
    .filter((phaseIndex, index, all) => index === 0 || phaseIndex !== all[index - 1]);
  const expectedIndexes = phaseDurationsMin.length > 0 ? [...phaseDurationsMin.keys()] : [null];
  if (sections.length > 0 && !isDeepStrictEqual(actualIndexes, expectedIndexes)) {
    const message = `must have the phaseIndex values ${JSON.stringify(expectedIndexes)} in order, received ${JSON.stringify(actualIndexes)}`;
    context.addIssue({ code: 'custom', path: ['sections'], message });
  }
}

export const testInputSchema = testFieldsSchema
  .superRefine(checkQuestionIds)
  .superRefine(checkPhases)
  .meta({ id: 'TestInput' });

export const testUpdateSchema = testInputSchema
  .safeExtend({ version: z.int32().describe('The version that the editor loaded') })
  .meta({ id: 'TestUpdate' });
export type TestUpdate = z.infer<typeof testUpdateSchema>;

export const questionWarningSchema = z
  .object({
    questionId: idSchema,
    code: z.enum(['draft', 'openForPractice', 'inAnotherTest', 'regraded']),
  })
  .meta({ id: 'QuestionWarning' });
export type QuestionWarning = z.infer<typeof questionWarningSchema>;

export const editorTestSummarySchema = testFactsSchema
  .extend({
    seriesId: idSchema,
    seriesTitle: z.string(),
    isSeriesPublished: z
      .boolean()
      .describe('Students see a test only when its series is published too'),
    isAttempted: z.boolean().describe('When true, exam, duration, phases and sections are fixed'),
  })
  .meta({ id: 'EditorTestSummary' });
export type EditorTestSummary = z.infer<typeof editorTestSummarySchema>;
export const editorTestPageSchema = createPageSchema(editorTestSummarySchema);

export const builtSectionSchema = sectionSchemeSchema
  .extend({ questionIds: z.array(idSchema) })
  .meta({ id: 'BuiltSection' });
export type BuiltSection = z.infer<typeof builtSectionSchema>;

export const editorTestSchema = editorTestSummarySchema
  .extend({
    version: z.int(),
    phaseDurationsMin: z.array(z.int()),
    sections: z.array(builtSectionSchema),
    questions: z.array(questionSchema).describe('In paper order'),
    warnings: z.array(questionWarningSchema),
  })
  .meta({ id: 'EditorTest' });
export type EditorTest = z.infer<typeof editorTestSchema>;

export const editorTestQuerySchema = pageQuerySchema.extend({
  search: boundedText(0, 200).optional(),
  seriesId: idSchema.optional(),
  exam: examSchema.optional(),
  published: booleanParameterSchema,
});
export type EditorTestQuery = z.infer<typeof editorTestQuerySchema>;
