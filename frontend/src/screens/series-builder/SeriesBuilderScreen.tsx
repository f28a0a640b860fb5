import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { createSeries, updateSeries } from '@/api/catalogEditor';
import { ApiError, hasErrorCode } from '@/api/errors';
import { invalidatePaths } from '@/api/queryClient';
import { getSeriesQueryOptions } from '@/api/series';
import type { Schemas } from '@/api/types';
import { BuilderFallback } from '@/components/builder/BuilderFallback';
import { BuilderWizard } from '@/components/builder/BuilderWizard';
import { ErrorBanner } from '@/components/builder/ErrorBanner';
import { useWizardSteps } from '@/components/builder/useWizardSteps';
import { getVisibleData } from '@/components/ui/queryState';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { NEW_DRAFT_ID, useDraft, type Draft } from '@/store/draftStore';

import {
  getStepErrors,
  reconcileTests,
  SERIES_STEPS,
  seriesDraftStore,
  toSeriesDraft,
  toSeriesInput,
  type SeriesDraft,
} from './seriesDraft';
import { SeriesDetailsStep, SeriesPriceStep, SeriesReviewStep } from './SeriesSteps';
import { SeriesTestsStep } from './SeriesTestsStep';

const TITLE = 'Series builder';

const stepHeadings = {
  details: {
    title: 'Name the series',
    description: 'Students filter the catalogue by exam and kind.',
  },
  tests: { title: 'Tests and their order', description: 'Students see the tests in this order.' },
  price: { title: 'Set a price', description: 'One payment unlocks every test of the series.' },
  review: { title: 'Review' },
};

export function SeriesBuilderScreen(): ReactElement {
  const { seriesId = NEW_DRAFT_ID } = useLocalSearchParams<{ seriesId?: string }>();
  const isNew = seriesId === NEW_DRAFT_ID;
  const query = useQuery({ ...getSeriesQueryOptions(seriesId), enabled: !isNew });
  const series = getVisibleData(query);
  const savedValues = toSeriesDraft(series);
  const draft = useDraft(seriesDraftStore, seriesId, savedValues);

  if (!isNew && !series) return <BuilderFallback title={TITLE} query={query} />;
  if (!draft.isRestored) return <BuilderFallback title={TITLE} />;
  const values = {
    ...draft.values,
    tests: reconcileTests(draft.values.tests, savedValues.tests),
    published: draft.values.published ?? series?.published ?? false,
  };
  return <SeriesWizard draft={{ ...draft, values }} series={series} />;
}

type Props = { draft: Draft<SeriesDraft>; series: Schemas['SeriesDetail'] | undefined };

function isProductIdTaken(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.fieldErrors.some(({ code }) => code === 'storeProductIdTaken')
  );
}

function useSaveSeries({
  draft,
  series,
}: Props): UseMutationResult<Schemas['SeriesDetail'], unknown, Schemas['SeriesInput']> {
  return useMutation({
    mutationFn: (input: Schemas['SeriesInput']) =>
      series ? updateSeries(series.id, input) : createSeries(input),
    onSuccess: ({ id }) => {
      playHaptic('success');
      showToast('Series saved', 'success');
      if (series) router.dismissTo(`/editor/series/${id}`);
      else router.replace(`/editor/series/${id}`);
      draft.discardDraft();
    },
    onError: async (error) => {
      playHaptic('error');
      if (isProductIdTaken(error)) draft.setStepIndex(SERIES_STEPS.indexOf('price'));
      if (hasErrorCode(error, 'seriesTestsChanged')) await invalidatePaths('/series/{id}');
    },
  });
}

function SeriesWizard({ draft, series }: Props): ReactElement {
  const { values } = draft;
  const { step, stepIndex, isErrorShown, validateSteps, goToNextStep } = useWizardSteps(
    SERIES_STEPS,
    draft,
    (name) => !Object.values(getStepErrors(name, values)).some(Boolean),
  );
  const save = useSaveSeries({ draft, series });
  const isTaken = isProductIdTaken(save.error);
  const errors = isErrorShown ? getStepErrors(step, values) : {};
  if (isTaken && save.variables?.storeProductId === values.storeProductId.trim()) {
    errors.storeProductId = 'Another series already uses this product id.';
  }

  function submitSeries(): void {
    if (validateSteps()) save.mutate(toSeriesInput(values));
  }

  return (
    <BuilderWizard
      draft={draft}
      stepIndex={stepIndex}
      stepCount={SERIES_STEPS.length}
      {...stepHeadings[step]}
      nextLabel={step === 'review' ? 'Save series' : undefined}
      isNextLoading={save.isPending}
      onNext={step === 'review' ? submitSeries : goToNextStep}
      footer={step === 'review' && !isTaken && <ErrorBanner error={save.error} />}
    >
      {step === 'details' && <SeriesDetailsStep draft={draft} errors={errors} />}
      {step === 'tests' && <SeriesTestsStep draft={draft} />}
      {step === 'price' && <SeriesPriceStep draft={draft} errors={errors} />}
      {step === 'review' && <SeriesReviewStep draft={draft} savedSeries={series} />}
    </BuilderWizard>
  );
}
