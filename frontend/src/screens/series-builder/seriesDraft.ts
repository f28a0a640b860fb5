import { z } from 'zod/v3';

import type { Schemas } from '@/api/types';
import {
  createIntegerSchema,
  getFieldError,
  titleSchema,
} from '@/components/builder/builderFields';
import type { Exam, Kind } from '@/lib/labels';
import { createDraftStore, type Draft } from '@/store/draftStore';

export const SERIES_STEPS = ['details', 'tests', 'price', 'review'] as const;
export type SeriesStep = (typeof SERIES_STEPS)[number];

export interface SeriesTestDraft {
  id: string;
  title: string;
  /** The title of the series that the test leaves. Null for a test of this series. */
  movedFrom: string | null;
}

export interface SeriesDraft {
  title: string;
  exam: Exam;
  kind: Kind;
  tests: SeriesTestDraft[];
  /** As typed. */
  priceInr: string;
  storeProductId: string;
  /** Null follows the saved series. */
  published: boolean | null;
}

export type SeriesStepProps = { draft: Draft<SeriesDraft>; errors: SeriesErrors };
export type SeriesErrors = Partial<Record<'title' | 'priceInr' | 'storeProductId', string>>;

export const seriesDraftStore = createDraftStore<SeriesDraft>('kasoti.seriesDrafts');

export const priceSchema = createIntegerSchema(
  0,
  100_000,
  'Enter whole rupees, from 0 to 1,00,000.',
);

const productIdSchema = z
  .string()
  .trim()
  .max(100, 'Use up to 100 characters.')
  .regex(
    /^([a-z0-9][a-z0-9_.]*)?$/,
    'Use small letters, digits, _ and full stops, starting with a letter or digit.',
  );

export function toSeriesDraft(series: Schemas['SeriesDetail'] | undefined): SeriesDraft {
  return {
    title: series?.title ?? '',
    exam: series?.exam ?? 'jeeMain',
    kind: series?.kind ?? 'mock',
    tests: (series?.tests ?? []).map(({ id, title }) => ({ id, title, movedFrom: null })),
    priceInr: String(series?.priceInr ?? 0),
    storeProductId: series?.storeProductId ?? '',
    published: null,
  };
}

/** Keeps the draft's order, drops the tests that have left the series and appends its new ones. */
export function reconcileTests(
  draftTests: SeriesTestDraft[],
  savedTests: SeriesTestDraft[],
): SeriesTestDraft[] {
  const keptTests = draftTests.flatMap((test) => {
    const savedTest = savedTests.find(({ id }) => id === test.id);
    return savedTest ?? (test.movedFrom === null ? [] : test);
  });
  return [...keptTests, ...savedTests.filter((test) => !keptTests.includes(test))];
}

export function getStepErrors(step: SeriesStep, draft: SeriesDraft): SeriesErrors {
  if (step === 'details') return { title: getFieldError(titleSchema, draft.title) };
  if (step !== 'price') return {};
  return {
    priceInr: getFieldError(priceSchema, draft.priceInr),
    storeProductId: getFieldError(productIdSchema, draft.storeProductId),
  };
}

export function toSeriesInput(draft: SeriesDraft): Schemas['SeriesInput'] {
  return {
    title: draft.title.trim(),
    exam: draft.exam,
    kind: draft.kind,
    priceInr: priceSchema.parse(draft.priceInr),
    storeProductId: draft.storeProductId.trim() || null,
    published: draft.published ?? false,
    testIds: draft.tests.map(({ id }) => id),
  };
}
