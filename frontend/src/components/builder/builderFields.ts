import { z } from 'zod/v3';

const MAX_TITLE_LENGTH = 200;

/** Counts code points after trimming, as the server does. */
export function createNameSchema(maxLength: number, emptyMessage: string): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine((text) => Array.from(text).length <= maxLength, `Use up to ${maxLength} characters.`);
}

export const titleSchema = createNameSchema(MAX_TITLE_LENGTH, 'Enter a title.');

type NumberSchema = z.ZodType<number, z.ZodTypeDef, string>;

function createNumberSchema(
  pattern: RegExp,
  [min, max]: [number, number],
  message: string,
): NumberSchema {
  return z
    .string()
    .trim()
    .regex(pattern, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

/** Parses the text of a field as a whole number from `min` to `max`. */
export function createIntegerSchema(min: number, max: number, message: string): NumberSchema {
  return createNumberSchema(/^\d+$/, [min, max], message);
}

/** Parses the text of a field as a number from `min` to `max` with up to 2 decimals. */
export function createDecimalSchema(min: number, max: number, message: string): NumberSchema {
  return createNumberSchema(/^(\d+\.?|\d*\.\d{1,2})$/, [min, max], message);
}

export function getFieldError(schema: z.ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

/** Parses an empty field as undefined, and any other text with `schema`. */
export function allowEmpty(
  schema: NumberSchema,
): z.ZodType<number | undefined, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional());
}
