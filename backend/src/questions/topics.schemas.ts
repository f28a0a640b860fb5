import { z } from 'zod';

import { examSchema, subjectSchema } from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { boundedText, idSchema } from '../common/validation/field-schemas.js';

export const topicLabelSchema = boundedText(1, 200);

export const topicInputSchema = z
  .object({
    exams: z.array(examSchema).min(1, 'must list at least one exam').max(examSchema.options.length),
    subject: subjectSchema,
    chapter: topicLabelSchema,
    name: topicLabelSchema,
  })
  .meta({ id: 'TopicInput' });
export type TopicInput = z.infer<typeof topicInputSchema>;

export const topicSchema = z
  .object({
    id: idSchema,
    exams: z.array(examSchema),
    subject: subjectSchema,
    chapter: z.string(),
    name: z.string(),
  })
  .meta({ id: 'Topic' });
export type Topic = z.infer<typeof topicSchema>;

const questionCountsShape = { questionCount: z.int(), publishedCount: z.int() };

const topicSummarySchema = topicSchema.extend(questionCountsShape).meta({ id: 'TopicSummary' });
export type TopicSummary = z.infer<typeof topicSummarySchema>;
export const topicPageSchema = createPageSchema(topicSummarySchema);

const chapterSummarySchema = z
  .object({ subject: subjectSchema, chapter: z.string(), ...questionCountsShape })
  .meta({ id: 'ChapterSummary' });
export type ChapterSummary = z.infer<typeof chapterSummarySchema>;
export const chapterPageSchema = createPageSchema(chapterSummarySchema);

export const topicQuerySchema = pageQuerySchema.extend({
  search: boundedText(0, 200).optional(),
  exam: examSchema.optional(),
  subject: subjectSchema.optional(),
  chapter: topicLabelSchema.optional(),
});
export type TopicQuery = z.infer<typeof topicQuerySchema>;

export const topicMergeSchema = z.object({ targetTopicId: idSchema });
export type TopicMerge = z.infer<typeof topicMergeSchema>;
