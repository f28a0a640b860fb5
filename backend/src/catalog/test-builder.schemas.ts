import { z } from 'zod';

import {
  difficultySchema,
  examSchema,
  questionTypeSchema,
  subjectSchema,
} from '../common/enums.js';
import { boundedInteger, idSchema } from '../common/validation/field-schemas.js';
import { questionSchema } from '../questions/questions.schemas.js';
import { topicLabelSchema } from '../questions/topics.schemas.js';
import { sectionSchemeSchema } from './catalog.schemas.js';
import {
  builtSectionSchema,
  MAX_QUESTION_COUNT,
  MAX_SECTION_COUNT,
  questionIdsSchema,
  questionWarningSchema,
} from './tests.schemas.js';

const MAX_CHAPTER_COUNT = 200;
const MAX_ROW_NUMBER = 10_000_000;

const examPatternSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    exam: examSchema,
    durationMin: z.int(),
    phaseDurationsMin: z.array(z.int()),
    optionalNumericMarksWrong: z
      .number()
      .nullable()
      .describe('The marksWrong that a switch offers for the numeric sections'),
    sections: z.array(
      sectionSchemeSchema.extend({ subject: subjectSchema }).meta({ id: 'PatternSection' }),
    ),
  })
  .meta({ id: 'ExamPattern' });
export type ExamPattern = z.infer<typeof examPatternSchema>;

export const patternListSchema = z
  .object({
    items: z.array(examPatternSchema),
    nextCursor: z.null(),
    defaultMarks: z.array(
      z.object({
        exam: examSchema,
        questionType: questionTypeSchema,
        marksCorrect: z.number(),
        marksWrong: z.number(),
      }),
    ),
  })
  .meta({ id: 'ExamPatternList' });
export type PatternList = z.infer<typeof patternListSchema>;

const weightSchema = boundedInteger(0, 1000);

const fillSectionSchema = z
  .object({
    questionType: questionTypeSchema,
    questionCount: boundedInteger(1, MAX_QUESTION_COUNT),
    subject: subjectSchema.optional(),
    chapters: z
      .array(topicLabelSchema)
      .max(MAX_CHAPTER_COUNT, `must have at most ${MAX_CHAPTER_COUNT} items`)
      .optional(),
    difficultyMix: z
      .object({ simple: weightSchema, intermediate: weightSchema, difficult: weightSchema })
      .refine(
        (mix) => Object.values(mix).some((weight) => weight > 0),
        'must have a weight above 0',
      )
      .optional()
      .describe('Relative weights. Without them any difficulty qualifies.'),
  })
  .meta({ id: 'FillSection' });
export type FillSection = z.infer<typeof fillSectionSchema>;

export const fillRequestSchema = z
  .object({
    exam: examSchema.optional().describe('Admits only topics of this exam'),
    sections: z
      .array(fillSectionSchema)
      .min(1, 'must have at least 1 item')
      .max(MAX_SECTION_COUNT, `must have at most ${MAX_SECTION_COUNT} items`)
      .refine(
        (sections) =>
          sections.reduce((sum, section) => sum + section.questionCount, 0) <= MAX_QUESTION_COUNT,
        `must ask for at most ${MAX_QUESTION_COUNT} questions`,
      ),
    excludedQuestionIds: z
      .array(idSchema)
      .max(MAX_QUESTION_COUNT, `must have at most ${MAX_QUESTION_COUNT} items`)
      .default([])
      .describe('The questions that the test already has'),
  })
  .meta({ id: 'FillRequest' });
export type FillRequest = z.infer<typeof fillRequestSchema>;

const filledSectionSchema = z
  .object({
    questionIds: z.array(idSchema),
    shortfalls: z.array(
      z.object({
        difficulty: difficultySchema.nullable(),
        requestedCount: z.int(),
        qualifyingCount: z.int(),
      }),
    ),
  })
  .meta({ id: 'FilledSection' });
export type FilledSection = z.infer<typeof filledSectionSchema>;

export const selectionReviewSchema = z
  .object({ questions: z.array(questionSchema), warnings: z.array(questionWarningSchema) })
  .meta({ id: 'SelectionReview' });
export type SelectionReview = z.infer<typeof selectionReviewSchema>;

export const fillResultSchema = selectionReviewSchema
  .extend({ sections: z.array(filledSectionSchema) })
  .meta({ id: 'FillResult' });
export type FillResult = z.infer<typeof fillResultSchema>;

export const selectionSchema = z.object({
  questionIds: questionIdsSchema.overwrite((ids) => [...new Set(ids)]),
  testId: idSchema.optional().describe('The saved test being edited, which is not "another test"'),
});
export type Selection = z.infer<typeof selectionSchema>;

export const importSplitRequestSchema = z
  .object({
    exam: examSchema,
    importId: idSchema,
    firstRowNumber: boundedInteger(1, MAX_ROW_NUMBER).default(1),
    lastRowNumber: boundedInteger(1, MAX_ROW_NUMBER).default(MAX_ROW_NUMBER),
  })
  .meta({ id: 'ImportSplitRequest' });
export type ImportSplitRequest = z.infer<typeof importSplitRequestSchema>;

export const splitResultSchema = selectionReviewSchema
  .extend({
    sections: z.array(builtSectionSchema),
    isOrderKept: z.boolean().describe('False when grouping by subject and type moved a question'),
  })
  .meta({ id: 'SplitResult' });
export type SplitResult = z.infer<typeof splitResultSchema>;
