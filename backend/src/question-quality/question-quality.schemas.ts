import { z } from 'zod';

import { subjectSchema } from '../common/enums.js';
import { createPageSchema } from '../common/pagination.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { answerValueSchema } from '../grading/grading.schemas.js';

const questionStatisticsSchema = z
  .object({
    attemptCount: z.int().describe('The ranked attempts that hold the question'),
    answeredCount: z.int(),
    correctShare: z.number().nullable().describe('From 0 to 1, among answers graded by a key'),
    medianTimeSec: z.int().nullable().describe('Among the attempts that opened the question'),
    optionCounts: z.array(z.int()).describe('By option index; empty for a numeric question'),
    commonValues: z
      .array(z.object({ value: z.string(), count: z.int(), isInKey: z.boolean() }))
      .describe('Most frequent first; empty for a question with options'),
  })
  .meta({ id: 'QuestionStatistics' });
export type QuestionStatistics = z.infer<typeof questionStatisticsSchema>;

const keyFlagSchema = z
  .object({
    testTitle: z.string(),
    value: answerValueSchema.describe('What most high scorers answered, which the key marks wrong'),
    chosenCount: z.int(),
    answeredCount: z.int().describe('The high scorers who answered the question'),
  })
  .meta({ id: 'KeyFlag' });
export type KeyFlag = z.infer<typeof keyFlagSchema>;

export const questionQualitySchema = z
  .object({
    statistics: questionStatisticsSchema,
    keyFlag: keyFlagSchema.nullable(),
    openReportCount: z.int(),
  })
  .meta({ id: 'QuestionQuality' });
export type QuestionQuality = z.infer<typeof questionQualitySchema>;

const attentionItemSchema = z
  .object({
    questionId: idSchema,
    excerpt: z.string(),
    subject: subjectSchema.nullable(),
    topicName: z.string().nullable(),
    isKeyFlagged: z.boolean(),
    openReportCount: z.int(),
  })
  .meta({ id: 'AttentionItem' });
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const attentionPageSchema = createPageSchema(attentionItemSchema);
