import { z } from 'zod';

import {
  difficultySchema,
  examSchema,
  questionTypeSchema,
  subjectSchema,
} from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import {
  booleanParameterSchema,
  boundedText,
  idSchema,
} from '../common/validation/field-schemas.js';
import {
  missingFieldSchema,
  questionSchema,
  questionStatusSchema,
  sourceYearSchema,
} from './questions.schemas.js';
import { topicLabelSchema } from './topics.schemas.js';

const MAX_SELECTION_SIZE = 1000;

/** Strict, because a misspelled key would widen a bulk action to the whole bank. */
const questionFilterSchema = z
  .strictObject({
    search: boundedText(0, 200).describe('Every word must occur in the text or options'),
    exam: examSchema,
    subject: subjectSchema,
    chapter: topicLabelSchema,
    topicId: idSchema,
    difficulty: difficultySchema,
    type: questionTypeSchema,
    status: questionStatusSchema,
    sourceYear: sourceYearSchema,
    importId: idSchema,
    isUnused: z.boolean().describe('In no test of any series'),
    isOpenForPractice: z.boolean(),
    isIncomplete: z.boolean(),
  })
  .partial()
  .meta({ id: 'QuestionFilter' });
export type QuestionFilter = z.infer<typeof questionFilterSchema>;

export const questionFilterQuerySchema = z.object({
  ...questionFilterSchema.shape,
  sourceYear: z.coerce.number().pipe(sourceYearSchema).optional(),
  isUnused: booleanParameterSchema,
  isOpenForPractice: booleanParameterSchema,
  isIncomplete: booleanParameterSchema,
});

export const questionQuerySchema = questionFilterQuerySchema.extend(pageQuerySchema.shape);
export type QuestionQuery = z.infer<typeof questionQuerySchema>;

export const questionPageSchema = createPageSchema(questionSchema);

export const questionCountSchema = z
  .object({ count: z.int(), isCapped: z.boolean().describe('More than `count` questions match') })
  .meta({ id: 'QuestionCount' });
export type QuestionCount = z.infer<typeof questionCountSchema>;

export const bulkActionSchema = z
  .object({
    action: z.enum(['publish', 'openForPractice', 'closeForPractice']),
    questionIds: z
      .array(idSchema)
      .max(MAX_SELECTION_SIZE, `must have at most ${MAX_SELECTION_SIZE} items`)
      .optional(),
    filter: questionFilterSchema.optional(),
  })
  .refine(
    ({ questionIds, filter }) => (questionIds === undefined) !== (filter === undefined),
    'must set either questionIds or filter',
  )
  .meta({ id: 'BulkAction' });
export type BulkAction = z.infer<typeof bulkActionSchema>;

export const bulkActionResultSchema = z
  .object({
    changedCount: z.int(),
    hasMore: z.boolean().describe('Repeat the request until this is false'),
    blockedCount: z.int().describe('Selected drafts that are too incomplete to publish'),
    blocked: z
      .array(
        z.object({ id: idSchema, excerpt: z.string(), missingFields: z.array(missingFieldSchema) }),
      )
      .describe('The first 100 of them'),
  })
  .meta({ id: 'BulkActionResult' });
export type BulkActionResult = z.infer<typeof bulkActionResultSchema>;
