import { z } from 'zod';

import {
  difficultySchema,
  examSchema,
  questionTypeSchema,
  subjectSchema,
} from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { boundedText, dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

export const testKindSchema = z
  .enum(['chapter', 'subject', 'combination', 'mock', 'previousYear'])
  .meta({ id: 'TestKind' });

const difficultyMixSchema = z
  .object({ simple: z.int(), intermediate: z.int(), difficult: z.int() })
  .meta({ id: 'DifficultyMix', description: 'Question counts by difficulty' });
export type DifficultyMix = z.infer<typeof difficultyMixSchema>;

export const seriesQuerySchema = pageQuerySchema.extend({
  exam: examSchema.optional(),
  kind: testKindSchema.optional(),
  search: boundedText(0, 200).optional().describe('Matches series titles and test titles'),
});
export type SeriesQuery = z.infer<typeof seriesQuerySchema>;

const seriesSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    exam: examSchema,
    kind: testKindSchema,
    priceInr: z.int(),
    storeProductId: z.string().nullable(),
    productId: z.string().describe('The id in the stores: storeProductId, or else the default'),
    published: z.boolean(),
    isOwned: z.boolean().describe('The user has a paid purchase'),
    isLocked: z.boolean().describe('The user must buy it before starting a test'),
    testCount: z.int(),
    completedCount: z.int(),
    questionCount: z.int(),
    difficultyMix: difficultyMixSchema,
    mainSubject: subjectSchema.nullable().describe('Null unless one subject leads most tests'),
  })
  .meta({ id: 'SeriesSummary' });
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;
export const seriesPageSchema = createPageSchema(seriesSummarySchema);

export const testFactsSchema = z.object({
  id: idSchema,
  title: z.string(),
  kind: testKindSchema,
  exam: examSchema,
  durationMin: z.int(),
  published: z.boolean(),
  questionCount: z.int(),
  maxScore: z.number(),
  difficulty: difficultySchema,
  difficultyMix: difficultyMixSchema,
  subjects: z.array(subjectSchema),
});
export type TestFacts = z.infer<typeof testFactsSchema>;

const seriesTestSchema = testFactsSchema
  .extend({
    status: z.enum(['locked', 'available', 'inProgress', 'completed']).meta({ id: 'TestStatus' }),
    isLocked: z.boolean().describe('Also true for a completed test whose purchase was refunded'),
    attemptCount: z.int().describe('Includes discarded attempts; only the first is ranked'),
    inProgressAttemptId: idSchema.nullable(),
    inProgressEndsAt: dateTimeSchema.nullable(),
    lastAttemptId: idSchema.nullable().describe('The latest submitted attempt'),
    lastScore: z.number().nullable(),
  })
  .meta({ id: 'SeriesTest' });
export type SeriesTest = z.infer<typeof seriesTestSchema>;

export const seriesDetailSchema = seriesSummarySchema
  .extend({ tests: z.array(seriesTestSchema) })
  .meta({ id: 'SeriesDetail' });
export type SeriesDetail = z.infer<typeof seriesDetailSchema>;

export const sectionSchemeSchema = z
  .object({
    name: z.string().describe('Consecutive sections with one name share a tab'),
    questionType: questionTypeSchema,
    questionCount: z.int(),
    marksCorrect: z.number(),
    marksWrong: z.number(),
    hasPartialMarking: z.boolean(),
    maxAnsweredCount: z.int().nullable(),
    phaseIndex: z.int().nullable().describe('Index in phaseDurationsMin'),
  })
  .meta({ id: 'SectionScheme' });

export const testDetailSchema = seriesTestSchema
  .extend({
    seriesId: idSchema.nullable().describe('Null for a private practice test'),
    seriesTitle: z.string().nullable(),
    isNextAttemptRanked: z.boolean(),
    phaseDurationsMin: z.array(z.int()).describe('Empty when the test has no timed phases'),
    sections: z.array(sectionSchemeSchema),
  })
  .meta({ id: 'TestDetail' });
export type TestDetail = z.infer<typeof testDetailSchema>;
