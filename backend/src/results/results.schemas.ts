import { z } from 'zod';

import { subjectSchema } from '../common/enums.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { outcomeSchema, scoreSummarySchema } from '../grading/grading.schemas.js';

export const unrankedReasonSchema = z
  .enum(['retake', 'editor', 'lateSubmission', 'practice'])
  .meta({ id: 'UnrankedReason' });
export type UnrankedReason = z.infer<typeof unrankedReasonSchema>;

export const submissionKindSchema = z
  .enum(['student', 'timer', 'server', 'late'])
  .describe(
    'timer: by the device at zero. server: expired, and no device has submitted. ' +
      'late: the submit changed an answer after the grace period or the solutions',
  )
  .meta({ id: 'SubmissionKind' });

const sectionResultSchema = scoreSummarySchema
  .extend({ name: z.string(), subject: subjectSchema.nullable().describe('Null when mixed') })
  .meta({ id: 'SectionResult' });
export type SectionResult = z.infer<typeof sectionResultSchema>;

const standingSchema = z.object({
  rank: z.int().describe('For an unranked attempt, the rank that its score would take'),
  rankedCount: z.int().describe('The cohort of rank'),
  percentile: z.number().nullable().describe('From 0 to 100; null when attemptCount is 0'),
  attemptCount: z.int().describe('The cohort of percentile'),
});
export type Standing = z.infer<typeof standingSchema>;

const difficultQuestionSchema = z
  .object({
    questionId: idSchema,
    number: z.int(),
    sectionName: z.string(),
    topicName: z.string(),
    excerpt: z.string(),
    outcome: outcomeSchema,
    marks: z.number(),
  })
  .meta({ id: 'DifficultQuestion' });

const scoreChangeSchema = z
  .object({
    oldScore: z.number(),
    newScore: z.number(),
    questions: z.array(z.object({ id: idSchema, number: z.int() })),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'ScoreChange' });

export const attemptResultSchema = scoreSummarySchema
  .extend({
    ...standingSchema.shape,
    isRanked: z.boolean(),
    unrankedReason: unrankedReasonSchema.nullable(),
    submissionKind: submissionKindSchema,
    durationSec: z.int(),
    timeUsedSec: z.int(),
    sections: z.array(sectionResultSchema).describe('One per tab of the player'),
    difficultQuestions: z.array(difficultQuestionSchema),
    scoreChanges: z.array(scoreChangeSchema).describe('Made by regrades, oldest first'),
  })
  .meta({ id: 'AttemptResult' });
export type AttemptResult = z.infer<typeof attemptResultSchema>;
