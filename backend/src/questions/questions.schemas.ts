import { z } from 'zod';

import { difficultySchema, questionTypeSchema } from '../common/enums.js';
import {
  boundedHundredths,
  boundedInteger,
  boundedText,
  dateTimeSchema,
  idSchema,
} from '../common/validation/field-schemas.js';
import { glyphTableSchema, richDocumentSchema } from '../rich-text/rich-text.schemas.js';
import { topicSchema } from './topics.schemas.js';

export const OPTION_COUNT = 4;
const MAX_RANGE_COUNT = 10;
const MAX_NUMERIC_KEY = 999_999_999.99;

export const questionStatusSchema = z.enum(['draft', 'published']).meta({ id: 'QuestionStatus' });

export const missingFieldSchema = z
  .enum(['options', 'answer', 'explanation', 'topic'])
  .meta({ id: 'MissingField' });
export type MissingField = z.infer<typeof missingFieldSchema>;

export const sourceYearSchema = boundedInteger(1950, 2100);

const rangeBoundSchema = boundedHundredths(-MAX_NUMERIC_KEY, MAX_NUMERIC_KEY);
const numericRangeSchema = z
  .object({ min: rangeBoundSchema, max: rangeBoundSchema })
  .refine((range) => range.min <= range.max, { path: ['max'], error: 'must be at least min' })
  .meta({ id: 'NumericRange' });
export type NumericRange = z.infer<typeof numericRangeSchema>;

const gradingOverrideSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('acceptedOptions'), options: z.array(z.int()) }),
    z.object({ kind: z.literal('fullMarksIfAnswered') }),
    z.object({ kind: z.literal('dropped') }),
  ])
  .describe('Set by a regrade; takes precedence over the key');
export type GradingOverride = z.infer<typeof gradingOverrideSchema>;

export const optionIndexesSchema = z
  .array(boundedInteger(0, OPTION_COUNT - 1))
  .max(OPTION_COUNT, `must have at most ${OPTION_COUNT} items`)
  .overwrite((indexes) => [...new Set(indexes)].toSorted((left, right) => left - right))
  .default([]);

export const numericRangesSchema = z
  .array(numericRangeSchema)
  .max(MAX_RANGE_COUNT, `must have at most ${MAX_RANGE_COUNT} items`)
  .default([]);

const questionFieldsSchema = z.object({
  type: questionTypeSchema,
  text: boundedText(0, 20_000),
  imageUrl: z
    .string()
    .regex(/^\/uploads\/[0-9a-f-]{36}$/, 'must be the url of an upload')
    .nullable()
    .default(null),
  options: z
    .array(boundedText(0, 2000))
    .max(OPTION_COUNT, `must have at most ${OPTION_COUNT} items`)
    .default([]),
  correctOptions: optionIndexesSchema,
  numericRanges: numericRangesSchema,
  explanation: boundedText(0, 20_000).default(''),
  topicId: idSchema.nullable().default(null),
  difficulty: difficultySchema.default('intermediate'),
  sourceYear: sourceYearSchema.nullable().default(null),
  status: questionStatusSchema.default('draft'),
  isOpenForPractice: z.boolean().default(false),
});
export type QuestionInput = z.infer<typeof questionFieldsSchema>;

/** A draft may lack fields, but no question holds fields that contradict its type. */
function checkFieldsMatchType(input: QuestionInput, context: z.RefinementCtx): void {
  const foreignFields =
    input.type === 'numeric'
      ? (['options', 'correctOptions'] as const)
      : (['numericRanges'] as const);
  for (const field of foreignFields.filter((name) => input[name].length > 0)) {
    const message = `must be empty when type is ${input.type}`;
    context.addIssue({ code: 'custom', path: [field], message });
  }
  if (input.type === 'singleMCQ' && input.correctOptions.length > 1) {
    const message = `must have one item when type is singleMCQ, received ${input.correctOptions.length}`;
    context.addIssue({ code: 'custom', path: ['correctOptions'], message });
  }
  if (input.text === '' && input.imageUrl === null) {
    const message = 'must not be empty when there is no imageUrl';
    context.addIssue({ code: 'custom', path: ['text'], message });
  }
}

export const questionInputSchema = questionFieldsSchema.superRefine(checkFieldsMatchType);

export const newQuestionSchema = questionFieldsSchema
  .extend({
    id: idSchema.optional().describe('A request that repeats an id returns the stored question'),
  })
  .superRefine(checkFieldsMatchType)
  .meta({ id: 'QuestionInput' });
export type NewQuestion = z.infer<typeof newQuestionSchema>;

export const questionUpdateSchema = questionFieldsSchema
  .extend({ version: z.int32().describe('The version that the editor loaded') })
  .superRefine(checkFieldsMatchType)
  .meta({ id: 'QuestionUpdate' });
export type QuestionUpdate = z.infer<typeof questionUpdateSchema>;

export const questionSchema = z
  .object({
    id: idSchema,
    type: questionTypeSchema,
    text: z.string(),
    imageUrl: z.string().nullable(),
    options: z.array(z.string()),
    correctOptions: z.array(z.int()),
    numericRanges: z.array(numericRangeSchema),
    gradingOverride: gradingOverrideSchema.nullable(),
    explanation: z.string(),
    topicId: idSchema.nullable(),
    topic: topicSchema.nullable(),
    difficulty: difficultySchema,
    sourceYear: z.int().nullable(),
    status: questionStatusSchema,
    isOpenForPractice: z.boolean(),
    excerpt: z.string().describe('One line of plain text, for list rows'),
    missingFields: z.array(missingFieldSchema).describe('What prevents publishing'),
    testCount: z.int().describe('The tests that contain it, private practice tests aside'),
    version: z.int(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'Question' });
export type Question = z.infer<typeof questionSchema>;

export const questionDocumentsSchema = z.object({
  textDocument: richDocumentSchema,
  optionDocuments: z.array(richDocumentSchema),
  explanationDocument: richDocumentSchema,
});
export type QuestionDocuments = z.infer<typeof questionDocumentsSchema>;

export const questionDetailSchema = questionSchema
  .extend({
    ...questionDocumentsSchema.shape,
    glyphs: glyphTableSchema,
    isAttempted: z.boolean().describe('When true, type, key and option order are fixed'),
    tests: z.array(z.object({ id: idSchema, title: z.string(), published: z.boolean() })),
  })
  .meta({ id: 'QuestionDetail' });
export type QuestionDetail = z.infer<typeof questionDetailSchema>;

export const questionPreviewSchema = z
  .object({
    questions: z.array(
      questionSchema.extend(questionDocumentsSchema.shape).meta({ id: 'PreviewQuestion' }),
    ),
    glyphs: glyphTableSchema,
  })
  .meta({ id: 'QuestionPreview' });
export type QuestionPreview = z.infer<typeof questionPreviewSchema>;
