import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { topicMasterySchema } from '../reports/topics/topic-reports.schemas.js';

const testFields = { testId: idSchema, testTitle: z.string(), exam: examSchema };

const runningAttemptSchema = z
  .object({
    id: idSchema,
    ...testFields,
    startedAt: dateTimeSchema,
    endsAt: dateTimeSchema,
    answeredCount: z.int(),
    questionCount: z.int(),
  })
  .meta({ id: 'RunningAttempt' });
export type RunningAttempt = z.infer<typeof runningAttemptSchema>;

const lastScoreSchema = z
  .object({
    attemptId: idSchema,
    ...testFields,
    submittedAt: dateTimeSchema,
    score: z.number(),
    maxScore: z.number(),
    accuracy: z.number().nullable(),
    scoreShareChange: z
      .number()
      .nullable()
      .describe('score / maxScore, minus that of the previous attempt in the same exam'),
    recentScoreShares: z.array(z.number()).describe('In the same exam, oldest first'),
  })
  .meta({ id: 'LastScore' });
export type LastScore = z.infer<typeof lastScoreSchema>;

export const homeSchema = z
  .object({
    serverTime: dateTimeSchema,
    runningAttempts: z.array(runningAttemptSchema).describe('Soonest deadline first'),
    lastScore: lastScoreSchema.nullable(),
    weakTopics: z.array(topicMasterySchema).describe('Up to 3, lowest mastery first'),
    dueMistakeCount: z.int().describe('Counted up to 1,000'),
    streakDayCount: z.int().describe('In India Standard Time'),
    exams: z
      .array(z.object({ exam: examSchema, testCount: z.int() }))
      .describe('The number of distinct tests submitted, for each exam that has any'),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
