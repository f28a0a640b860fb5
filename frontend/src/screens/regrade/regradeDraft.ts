import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import {
  rangeSchema,
  type RangeValues,
  toNumericRanges,
} from '@/components/questions/numericRanges';

export interface RegradeDraft {
  kind: Schemas['KeyChange']['kind'];
  options: number[];
  numericRanges: RangeValues[];
}

/** Messages by field path: `options`, `numericRanges` or `numericRanges.0.max`. */
export type DraftErrors = Partial<Record<string, string>>;

type ParseResult = { change: Schemas['KeyChange'] } | { errors: DraftErrors };

const rangesSchema = z.object({ numericRanges: z.array(rangeSchema) });

export function parseRegradeDraft(draft: RegradeDraft, type: Schemas['QuestionType']): ParseResult {
  const { kind, options } = draft;
  if (kind === 'fullMarksIfAnswered' || kind === 'dropped') return { change: { kind } };
  if (kind === 'acceptedOptions') {
    return options.length < 2
      ? { errors: { options: 'Choose at least two options.' } }
      : { change: { kind, options } };
  }
  if (type === 'numeric') return parseNumericKey(draft);
  return options.length === 0
    ? { errors: { options: 'Choose the correct answer.' } }
    : { change: { kind, correctOptions: options, numericRanges: [] } };
}

function parseNumericKey(draft: RegradeDraft): ParseResult {
  const { data, error } = rangesSchema.safeParse(draft);
  if (error) {
    return {
      errors: Object.fromEntries(
        error.issues.map(({ path, message }) => [path.join('.'), message]),
      ),
    };
  }
  const numericRanges = toNumericRanges(data.numericRanges);
  return numericRanges.length === 0
    ? { errors: { numericRanges: 'Enter the correct answer.' } }
    : { change: { kind: 'newKey', correctOptions: [], numericRanges } };
}
