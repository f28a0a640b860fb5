import { z } from 'zod';

import { testKindSchema } from '../../catalog/catalog.schemas.js';
import { subjectSchema } from '../../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { dateTimeSchema, idSchema } from '../../common/validation/field-schemas.js';
import { reportQuerySchema } from '../report-query.schemas.js';

const scoreFields = {
  testTitle: z.string(),
  submittedAt: dateTimeSchema,
  score: z.number(),
  maxScore: z.number(),
};

const scorePointSchema = z
  .object({ ...scoreFields, scoreShare: z.number().describe('score / maxScore; can be negative') })
  .meta({ id: 'ScorePoint' });

const scoreTrendSchema = z
  .object({
    subject: subjectSchema.nullable().describe('Null for whole tests'),
    points: z.array(scorePointSchema).describe('One for each attempt, oldest first; never empty'),
    bestShare: z.number(),
    averageShare: z.number(),
    shareChange: z.number().nullable().describe('Last share minus first; null for one point'),
    timeSec: z.int(),
  })
  .meta({ id: 'ScoreTrend' });
export type ScoreTrend = z.infer<typeof scoreTrendSchema>;

export const performanceReportSchema = z
  .object({
    trends: z
      .array(scoreTrendSchema)
      .describe('Whole tests, then each subject that they contain; empty without attempts'),
  })
  .meta({ id: 'PerformanceReport' });
export type PerformanceReport = z.infer<typeof performanceReportSchema>;

export const reportAttemptsQuerySchema = reportQuerySchema.extend(pageQuerySchema.shape);
export type ReportAttemptsQuery = z.infer<typeof reportAttemptsQuerySchema>;

const reportAttemptSchema = z
  .object({
    attemptId: idSchema,
    ...scoreFields,
    kind: testKindSchema,
    mainSubject: subjectSchema.nullable(),
    rank: z.int().nullable().describe('Null for an unranked attempt'),
  })
  .meta({ id: 'ReportAttempt' });
export type ReportAttempt = z.infer<typeof reportAttemptSchema>;

export const reportAttemptPageSchema = createPageSchema(reportAttemptSchema);

export const reportAttemptSortKeySchema = z.tuple([dateTimeSchema, idSchema]);
export type ReportAttemptSortKey = z.infer<typeof reportAttemptSortKeySchema>;
