import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { boundedText, dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

export const reportReasonSchema = z
  .enum(['wrongKey', 'unclearQuestion', 'wrongExplanation', 'displayProblem', 'other'])
  .meta({ id: 'QuestionReportReason' });

export const reportStatusSchema = z
  .enum(['open', 'fixed', 'dismissed'])
  .meta({ id: 'QuestionReportStatus' });

export const reportInputSchema = z
  .object({ reason: reportReasonSchema, comment: boundedText(0, 1000).default('') })
  .meta({ id: 'QuestionReportInput' });
export type QuestionReportInput = z.infer<typeof reportInputSchema>;

const reportSchema = z
  .object({
    id: idSchema,
    reason: reportReasonSchema,
    comment: z.string(),
    status: reportStatusSchema,
    reporterName: z.string(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'QuestionReport' });
export type QuestionReport = z.infer<typeof reportSchema>;

export const reportPageSchema = createPageSchema(reportSchema);

export const reportQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'resolved'], 'must be open or resolved').default('open'),
});
export type QuestionReportQuery = z.infer<typeof reportQuerySchema>;

export const reportResolutionSchema = z
  .object({
    status: z.enum(['fixed', 'dismissed'], 'must be fixed or dismissed'),
    reportId: idSchema.optional().describe('Without it, every open report of the question'),
  })
  .meta({ id: 'QuestionReportResolution' });
export type QuestionReportResolution = z.infer<typeof reportResolutionSchema>;
