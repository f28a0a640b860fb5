import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { answerValueSchema, responseMarksSchema } from '../grading/grading.schemas.js';
import { attemptResultSchema } from '../results/results.schemas.js';
import { rejectedItemSchema } from './answers.schemas.js';

export const attemptStatusSchema = z
  .enum(['inProgress', 'submitted', 'abandoned'])
  .meta({ id: 'AttemptStatus' });

export const attemptStartSchema = z.object({ testId: idSchema }).meta({ id: 'AttemptStart' });
export type AttemptStart = z.infer<typeof attemptStartSchema>;

export const attemptAnswerSchema = z
  .object({
    questionId: idSchema,
    value: answerValueSchema,
    valueChangedAtMs: z.int().nullable(),
    marked: z.boolean(),
    markedChangedAtMs: z.int().nullable(),
    visited: z.boolean(),
    timeSec: z.int(),
  })
  .meta({ id: 'AttemptAnswer' });
export type AttemptAnswer = z.infer<typeof attemptAnswerSchema>;

export const attemptSchema = z
  .object({
    id: idSchema,
    testId: idSchema,
    testTitle: z.string(),
    exam: examSchema,
    seriesId: idSchema.nullable(),
    attemptNumber: z.int(),
    status: attemptStatusSchema,
    startedAt: dateTimeSchema,
    endsAt: dateTimeSchema,
    submittedAt: dateTimeSchema.nullable(),
    serverTime: dateTimeSchema,
    answers: z.array(attemptAnswerSchema).describe('The visited questions, in paper order'),
    responseMarks: z
      .array(responseMarksSchema)
      .nullable()
      .describe('Only on a running attempt at a test that the user has submitted'),
    result: attemptResultSchema.nullable(),
  })
  .meta({ id: 'Attempt' });
export type Attempt = z.infer<typeof attemptSchema>;

export const submittedAttemptSchema = attemptSchema
  .extend({ rejected: z.array(rejectedItemSchema) })
  .meta({ id: 'SubmittedAttempt' });
export type SubmittedAttempt = z.infer<typeof submittedAttemptSchema>;
