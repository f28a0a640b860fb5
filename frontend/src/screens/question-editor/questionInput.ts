import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import { rangeSchema, toNumericRanges } from '@/components/questions/numericRanges';
import { parseSourceYear, SOURCE_YEAR_ERROR } from '@/components/questions/sourceYear';
import { formatNumber } from '@/lib/format';

import type { QuestionValues } from './questionValues';

/** Messages by the server's field path, such as `options.1` or `numericRanges.0.max`. */
export type FieldErrors = Partial<Record<string, string>>;

const MAX_TEXT_LENGTH = 20_000;
const MAX_OPTION_LENGTH = 2000;

function createSourceSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      (source) => Array.from(source).length <= maxLength,
      `Shorten this to ${formatNumber(maxLength)} characters.`,
    );
}

const typedFieldsSchema = z
  .object({
    text: createSourceSchema(MAX_TEXT_LENGTH),
    imageUrl: z.string().nullable(),
    options: z.array(createSourceSchema(MAX_OPTION_LENGTH)),
    numericRanges: z.array(rangeSchema),
    explanation: createSourceSchema(MAX_TEXT_LENGTH),
    sourceYear: z
      .string()
      .refine((text) => text === '' || parseSourceYear(text) !== undefined, SOURCE_YEAR_ERROR),
  })
  .refine(({ text, imageUrl }) => text !== '' || imageUrl !== null, {
    path: ['text'],
    message: 'Type the question, or add an image of it.',
  });

type ParseResult = { input: Schemas['QuestionInput'] } | { fieldErrors: FieldErrors };

/** Checks the format of typed fields. The server decides what a published question must have. */
export function parseQuestionInput(values: QuestionValues): ParseResult {
  const isNumeric = values.type === 'numeric';
  const { data, error } = typedFieldsSchema.safeParse({
    ...values,
    ...(isNumeric ? { options: [] } : { numericRanges: [] }),
  });
  if (error) {
    const entries = error.issues.map(({ path, message }) => [path.join('.'), message]);
    return { fieldErrors: Object.fromEntries(entries) };
  }
  const input = {
    ...data,
    type: values.type,
    correctOptions: isNumeric ? [] : values.correctOptions,
    numericRanges: toNumericRanges(data.numericRanges),
    topicId: values.topic?.id ?? null,
    difficulty: values.difficulty,
    sourceYear: parseSourceYear(data.sourceYear) ?? null,
    status: values.status,
    isOpenForPractice: values.isOpenForPractice,
  };
  return { input };
}
