import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { numericRangesSchema, optionIndexesSchema } from '../questions/questions.schemas.js';

const keyChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('newKey'),
      correctOptions: optionIndexesSchema.describe('Empty for a numeric question'),
      numericRanges: numericRangesSchema.describe('Empty for a question with options'),
    }),
    z.object({ kind: z.literal('acceptedOptions'), options: optionIndexesSchema }),
    z.object({ kind: z.literal('fullMarksIfAnswered') }),
    z.object({ kind: z.literal('dropped') }),
  ])
  .meta({ id: 'KeyChange' });
export type KeyChange = z.infer<typeof keyChangeSchema>;

export const regradeInputSchema = z
  .object({
    change: keyChangeSchema,
    version: z.int32().describe('The version of the question that the editor loaded'),
  })
  .meta({ id: 'RegradeInput' });
export type RegradeInput = z.infer<typeof regradeInputSchema>;

export const regradePreviewSchema = z
  .object({
    attemptCount: z.int().describe('The submitted attempts that hold the question'),
    testCount: z.int().describe('The tests of those attempts'),
    raisedCount: z.int(),
    loweredCount: z.int(),
  })
  .meta({ id: 'RegradePreview' });
export type RegradePreview = z.infer<typeof regradePreviewSchema>;

export const regradeSchema = z
  .object({
    id: idSchema,
    questionId: idSchema,
    change: keyChangeSchema,
    status: z
      .enum(['running', 'delayed', 'completed'])
      .describe('delayed: running, with no progress in the last minute'),
    attemptCount: z.int(),
    processedCount: z.int(),
    changedCount: z.int().describe('The attempts whose marks for the question have changed'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Regrade' });
export type Regrade = z.infer<typeof regradeSchema>;

export const regradePageSchema = createPageSchema(regradeSchema);
