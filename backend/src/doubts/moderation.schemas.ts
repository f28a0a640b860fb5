import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { postHeaderSchema } from './doubts.schemas.js';

export const reportReasonSchema = z
  .enum(
    ['abuse', 'personalDetails', 'spam', 'other'],
    'must be abuse, personalDetails, spam or other',
  )
  .meta({ id: 'DoubtReportReason' });
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportInputSchema = z
  .object({ reason: reportReasonSchema })
  .meta({ id: 'DoubtReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

const reportedPostSchema = postHeaderSchema
  .extend({
    threadId: idSchema.describe('Equals id for the opening post of a thread.'),
    threadTitle: z.string(),
    body: z.string().describe('The source text, as typed.'),
    reasons: z.array(reportReasonSchema).describe('One for each report that awaits review.'),
  })
  .meta({ id: 'ReportedDoubtPost' });
export type ReportedPost = z.infer<typeof reportedPostSchema>;

export const reportedPostPageSchema = createPageSchema(reportedPostSchema);

export const queueCountsSchema = z
  .object({ reportedCount: z.int(), unansweredCount: z.int() })
  .meta({ id: 'DoubtQueueCounts' });
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const blockSchema = z.object({ id: idSchema, displayName: z.string() }).meta({ id: 'DoubtBlock' });
export type Block = z.infer<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema);
