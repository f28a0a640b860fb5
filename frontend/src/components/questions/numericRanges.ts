import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';

/** A range of a numeric key as typed. An empty `max` means exactly `min`. */
export type RangeValues = { min: string; max: string };

export const EMPTY_RANGE: RangeValues = { min: '', max: '' };

const BOUND_PATTERN = /^$|^[-+]?(\d{1,9}(\.\d{0,2})?|\.\d{1,2})$/;

const boundSchema = z
  .string()
  .trim()
  .transform((text) => text.replace('−', '-'))
  .refine((text) => BOUND_PATTERN.test(text), 'Enter a number with up to 9 digits and 2 decimals.');

export const rangeSchema = z
  .object({ min: boundSchema, max: boundSchema })
  .refine(({ min, max }) => min !== '' || max === '', {
    path: ['min'],
    message: 'Enter the lowest value.',
  })
  .refine(({ min, max }) => max === '' || !(Number(max) < Number(min)), {
    path: ['max'],
    message: 'This cannot be below the answer.',
  });

/** Converts ranges that `rangeSchema` has parsed, and leaves out the empty ones. */
export function toNumericRanges(ranges: RangeValues[]): Schemas['NumericRange'][] {
  return ranges
    .filter(({ min }) => min !== '')
    .map(({ min, max }) => ({ min: Number(min), max: Number(max || min) }));
}
