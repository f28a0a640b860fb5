import { z } from 'zod';

import {
  difficultySchema,
  examSchema,
  questionTypeSchema,
  subjectSchema,
} from '../common/enums.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { outcomeSchema } from '../grading/grading.schemas.js';
import { glyphTableSchema, richDocumentSchema } from '../rich-text/rich-text.schemas.js';
import { attemptAnswerSchema } from './attempts.schemas.js';

const paperQuestionSchema = z
  .object({
    id: idSchema,
    number: z.int().describe('From 1, across the paper'),
    type: questionTypeSchema,
    subject: subjectSchema,
    text: richDocumentSchema,
    options: z.array(richDocumentSchema),
  })
  .meta({ id: 'PaperQuestion' });
export type PaperQuestion = z.infer<typeof paperQuestionSchema>;

const paperSectionSchema = z
  .object({
    name: z.string().describe('Consecutive sections with the same name share one tab'),
    subject: subjectSchema.nullable().describe('Null when mixed'),
    questionType: questionTypeSchema,
    marksCorrect: z.number(),
    marksWrong: z.number(),
    hasPartialMarking: z.boolean(),
    maxAnsweredCount: z.int().nullable(),
    phaseIndex: z.int(),
    questions: z.array(paperQuestionSchema),
  })
  .meta({ id: 'PaperSection' });

export const paperSchema = z
  .object({
    testId: idSchema,
    title: z.string(),
    exam: examSchema,
    durationMin: z.int(),
    maxScore: z.number(),
    phases: z.array(z.object({ startMs: z.int(), endMs: z.int() })).describe('At least one'),
    sections: z.array(paperSectionSchema),
    imageUrls: z.array(z.string()),
    glyphs: glyphTableSchema,
  })
  .meta({ id: 'Paper' });
export type Paper = z.infer<typeof paperSchema>;

const solutionQuestionSchema = paperQuestionSchema
  .extend({
    sectionName: z.string(),
    topicId: idSchema,
    topicName: z.string(),
    chapter: z.string(),
    difficulty: difficultySchema,
    marksCorrect: z.number(),
    correctOptions: z.array(z.int()),
    numericRanges: z.array(z.object({ min: z.number(), max: z.number() })),
    explanation: richDocumentSchema,
  })
  .meta({ id: 'SolutionQuestion' });

const solutionResponseSchema = attemptAnswerSchema
  .omit({ valueChangedAtMs: true, markedChangedAtMs: true })
  .extend({ outcome: outcomeSchema, marks: z.number() })
  .meta({ id: 'SolutionResponse' });

const solutionsCohortSchema = z
  .object({
    studentCount: z.int(),
    correctShares: z.array(z.number().nullable()).describe('From 0 to 1; null after full marks'),
    medianTimesSec: z.array(z.number().nullable()).describe('Null when nobody spent time on it'),
  })
  .describe('The ranked attempts of the test. The lists are in the order of questions')
  .meta({ id: 'SolutionsCohort' });

export const solutionsSchema = z
  .object({
    testId: idSchema,
    title: z.string(),
    questions: z.array(solutionQuestionSchema),
    glyphs: glyphTableSchema,
    responses: z.array(solutionResponseSchema).describe('In the order of questions'),
    cohort: solutionsCohortSchema.nullable().describe('Null until 10 students have submitted'),
  })
  .meta({ id: 'Solutions' });
export type Solutions = z.infer<typeof solutionsSchema>;
