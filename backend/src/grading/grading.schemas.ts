import { z } from 'zod';

import { idSchema } from '../common/validation/field-schemas.js';

export const answerValueSchema = z
  .union([z.array(z.int()), z.string(), z.null()], {
    error: 'must be option indexes, a decimal string or null',
  })
  .describe('Option indexes from 0, a decimal string, or null for no answer')
  .meta({ id: 'AnswerValue' });
export type AnswerValue = z.infer<typeof answerValueSchema>;

export const outcomeSchema = z
  .enum(['correct', 'partial', 'wrong', 'skipped', 'bonus', 'overLimit'])
  .describe('bonus: full marks by a regrade. overLimit: answered past maxAnsweredCount')
  .meta({ id: 'Outcome' });
export type Outcome = z.infer<typeof outcomeSchema>;

export const scoreSummarySchema = z.object({
  score: z.number(),
  maxScore: z.number(),
  questionCount: z.int(),
  correctCount: z.int().describe('Includes partialCount'),
  partialCount: z.int(),
  wrongCount: z.int(),
  skippedCount: z.int().describe('Includes answers past maxAnsweredCount'),
  bonusCount: z.int(),
  accuracy: z.number().nullable().describe('From 0 to 1; null when nothing was answered'),
  timeSec: z.int(),
});
export type ScoreSummary = z.infer<typeof scoreSummarySchema>;

export const responseMarksSchema = z
  .object({
    questionId: idSchema,
    skippedMarks: z.number(),
    choices: z.array(z.object({ options: z.array(z.int()), marks: z.number() })),
    ranges: z.array(z.object({ min: z.number(), max: z.number(), marks: z.number() })),
    otherMarks: z.number().describe('For an answer that matches no choice and no range'),
  })
  .meta({ id: 'ResponseMarks' });
export type ResponseMarks = z.infer<typeof responseMarksSchema>;
