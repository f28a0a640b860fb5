import { z } from 'zod';

/** PostgreSQL compares UUIDs without case; lower-casing makes JavaScript agree with it. */
export const idSchema = z.uuid({ error: 'must be a UUID' }).toLowerCase();

/** ISO 8601 has a year 0000, which PostgreSQL refuses. */
export const dateTimeSchema = z.iso
  .datetime('must be an ISO 8601 time in UTC')
  .refine((text) => !text.startsWith('0000'), 'must be after the year 0000');

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

/** Trimmed text whose length in Unicode code points is within the bounds. */
export function boundedText(minLength: number, maxLength: number): z.ZodString {
  return z
    .string({ error: 'must be a string' })
    .trim()
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < minLength || length > maxLength) {
        const message = `must have ${minLength} to ${maxLength} characters, received ${length}`;
        context.addIssue({ code: 'custom', message });
      } else if (!isStorableText(text)) {
        context.addIssue({ code: 'custom', message: 'must be valid Unicode without NUL' });
      }
    })
    .meta({ minLength, maxLength });
}

export function boundedInteger(min: number, max: number): z.ZodInt {
  const error = (issue: { input?: unknown }): string =>
    `must be between ${min} and ${max}, received ${String(issue.input)}`;
  return z.int({ error: 'must be an integer' }).min(min, { error }).max(max, { error });
}

/** A number within the bounds that has at most 2 decimals. */
export function boundedHundredths(min: number, max: number): z.ZodNumber {
  const error = (issue: { input?: unknown }): string =>
    `must be between ${min} and ${max} with at most 2 decimals, received ${String(issue.input)}`;
  return z
    .number({ error: 'must be a number' })
    .min(min, { error })
    .max(max, { error })
    .refine((value) => Number(value.toFixed(2)) === value, { error });
}

/** An optional boolean in a query string. */
export const booleanParameterSchema = z
  .enum(['true', 'false'], 'must be true or false')
  .transform((value) => value === 'true')
  .optional();
