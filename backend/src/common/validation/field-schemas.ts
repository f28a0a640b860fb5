import { z } from 'zod';

/** PostgreSQL compares UUIDs without case; lower-casing makes JavaScript agree with it. */
export const idSchema = z.uuid({ error: 'must be a UUID' }).toLowerCase();

export const dateTimeSchema = z.iso.datetime();

export function countCodePoints(text: string): number {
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
