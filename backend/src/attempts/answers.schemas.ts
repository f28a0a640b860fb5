import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { answerValueSchema } from '../grading/grading.schemas.js';

const MAX_BATCH_ITEM_COUNT = 20_000;

const stampSchema = z.number({ error: 'must be a number' }).describe('Milliseconds from startedAt');

export const answerChangeSchema = z
  .object({
    questionId: idSchema,
    value: answerValueSchema.optional(),
    marked: z.boolean({ error: 'must be a boolean' }).optional(),
    changedAtMs: stampSchema,
  })
  .meta({ id: 'AnswerChange' });
export type AnswerChange = z.infer<typeof answerChangeSchema>;

export const exitActionSchema = z
  .enum(['suspend', 'navigate', 'submit', 'markAndNext', 'saveAndNext'])
  .meta({ id: 'ExitAction' });
export type ExitAction = z.infer<typeof exitActionSchema>;

export const visitSchema = z
  .object({
    questionId: idSchema,
    startMs: stampSchema,
    endMs: stampSchema,
    exitAction: exitActionSchema.optional(),
  })
  .refine(({ startMs, endMs }) => startMs <= endMs, {
    path: ['endMs'],
    error: 'must not be less than startMs',
  })
  .meta({ id: 'Visit' });
export type Visit = z.infer<typeof visitSchema>;

const answerBatchSchema = z
  .object({ answers: z.array(answerChangeSchema), visits: z.array(visitSchema) })
  .meta({ id: 'AnswerBatch' });
export type AnswerBatch = z.infer<typeof answerBatchSchema>;

const submissionSchema = answerBatchSchema
  .extend({
    submittedAtMs: stampSchema
      .optional()
      .describe('When the device submitted, from startedAt. Defaults to the time of arrival'),
  })
  .meta({ id: 'Submission' });

const itemsSchema = z
  .array(z.unknown(), { error: 'must be an array' })
  .max(MAX_BATCH_ITEM_COUNT, `must have at most ${MAX_BATCH_ITEM_COUNT} items`)
  .default([]);

const batchEnvelopeSchema = z.object({ answers: itemsSchema, visits: itemsSchema });
export type BatchEnvelope = z.infer<typeof batchEnvelopeSchema>;

const submissionEnvelopeSchema = batchEnvelopeSchema
  .extend({ submittedAtMs: stampSchema.optional().catch(undefined) })
  .prefault({});
export type SubmissionEnvelope = z.infer<typeof submissionEnvelopeSchema>;

/** Documents the items in OpenAPI, but checks only the envelope; `parseBatch` checks each item. */
function createBodySchema(
  documented: z.ZodType,
  envelope: z.ZodType,
): Pick<z.ZodType, '~standard'> {
  return { '~standard': { ...documented['~standard'], validate: envelope['~standard'].validate } };
}

export const batchBodySchema = createBodySchema(answerBatchSchema, batchEnvelopeSchema);
export const submissionBodySchema = createBodySchema(submissionSchema, submissionEnvelopeSchema);

export const rejectedItemSchema = z
  .object({
    list: z.enum(['answers', 'visits']),
    index: z.int(),
    code: z.enum(['malformed', 'unknownQuestion', 'invalidValue', 'outsideWindow']),
    message: z.string(),
  })
  .meta({ id: 'RejectedItem' });
export type RejectedItem = z.infer<typeof rejectedItemSchema>;

export const saveReceiptSchema = z
  .object({ serverTime: dateTimeSchema, rejected: z.array(rejectedItemSchema) })
  .meta({ id: 'SaveReceipt' });
export type SaveReceipt = z.infer<typeof saveReceiptSchema>;
