import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import {
  booleanParameterSchema,
  boundedInteger,
  boundedText,
  idSchema,
} from '../common/validation/field-schemas.js';
import { seriesQuerySchema, testKindSchema } from './catalog.schemas.js';

export const MAX_SERIES_TEST_COUNT = 500;

export const MAX_TITLE_LENGTH = 200;
export const titleSchema = boundedText(1, MAX_TITLE_LENGTH);

export const seriesInputSchema = z
  .object({
    title: titleSchema,
    exam: examSchema,
    kind: testKindSchema,
    priceInr: boundedInteger(0, 100_000),
    storeProductId: boundedText(1, 100)
      .regex(
        /^[a-z0-9][a-z0-9_.]*$/,
        'must start with a letter or digit and hold only a-z, 0-9, _ and .',
      )
      .nullable()
      .default(null),
    published: z.boolean().default(false),
    testIds: z
      .array(idSchema)
      .max(MAX_SERIES_TEST_COUNT, `must have at most ${MAX_SERIES_TEST_COUNT} items`)
      .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id')
      .optional()
      .describe('Every test of the series, in order. A test of another series moves to this one.'),
  })
  .meta({ id: 'SeriesInput' });
export type SeriesInput = z.infer<typeof seriesInputSchema>;

export const editorSeriesQuerySchema = seriesQuerySchema.extend({
  published: booleanParameterSchema,
});
export type EditorSeriesQuery = z.infer<typeof editorSeriesQuerySchema>;

export const publicationSchema = z.object({ published: z.boolean() }).meta({ id: 'Publication' });
export type Publication = z.infer<typeof publicationSchema>;
