import { z } from 'zod';

import { classLevelSchema, examSchema } from '../../common/enums.js';
import { createPageSchema } from '../../common/pagination.js';
import { dateTimeSchema, idSchema } from '../../common/validation/field-schemas.js';
import { topicMasterySchema } from '../../reports/topics/topic-reports.schemas.js';
import { linkedUserSchema } from '../mentors.schemas.js';

export const studentSummarySchema = z
  .object({
    ...linkedUserSchema.shape,
    targetExam: examSchema.nullable(),
    classLevel: classLevelSchema.nullable(),
    lastActiveAt: dateTimeSchema.nullable().describe('The latest start or submit of an attempt'),
    attemptCount: z.int().describe('Submitted attempts'),
    averageShare: z.number().nullable().describe('The mean of score / maxScore over them'),
    weakTopics: z.array(topicMasterySchema).describe('Up to 3, lowest mastery first'),
  })
  .meta({ id: 'StudentSummary' });
export type StudentSummary = z.infer<typeof studentSummarySchema>;

export const studentPageSchema = createPageSchema(studentSummarySchema)
  .extend({
    linkedIds: z.array(idSchema).describe('Of every page; a client erases its copy of any other'),
  })
  .meta({ id: 'StudentPage' });
export type StudentPage = z.infer<typeof studentPageSchema>;

export const activityQuerySchema = z.object({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01'),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const dailyActivitySchema = z
  .object({ date: z.iso.date(), attemptCount: z.int(), timeUsedSec: z.int() })
  .meta({ id: 'DailyActivity' });
export type DailyActivity = z.infer<typeof dailyActivitySchema>;

export const activitySchema = z
  .object({ days: z.array(dailyActivitySchema) })
  .describe('The days of the month, in India Standard Time, that have a submitted attempt')
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;
