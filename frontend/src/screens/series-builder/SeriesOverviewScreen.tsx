import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteSeries, setSeriesPublished } from '@/api/catalogEditor';
import { getSeriesQueryOptions } from '@/api/series';
import type { Schemas } from '@/api/types';
import { BuilderFallback } from '@/components/builder/BuilderFallback';
import { Columns } from '@/components/builder/Columns';
import { DeleteRow } from '@/components/builder/DeleteRow';
import { PublicationSwitch } from '@/components/builder/PublicationSwitch';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getVisibleData } from '@/components/ui/queryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { Text } from '@/components/ui/Text';
import { EMPTY_TEST_DRAFT, testDraftStore } from '@/screens/test-builder/testDraft';
import { NEW_DRAFT_ID, useDraft } from '@/store/draftStore';
import { spacing } from '@/theme';

import { BuyerWarning } from './BuyerWarning';
import { EditorTestCard } from './CatalogCards';
import { SERIES_STEPS, seriesDraftStore, toSeriesDraft, type SeriesStep } from './seriesDraft';
import { SeriesFacts } from './SeriesFacts';

const EDIT_ROWS = [
  { step: 'details', title: 'Title, exam and kind', icon: Pencil },
  { step: 'tests', title: 'Tests and their order', icon: ListOrdered },
  { step: 'price', title: 'Price', icon: IndianRupee },
] as const;

type Props = { series: Schemas['SeriesDetail'] };

/** A saved series: its state, its tests and the ways to change it. */
export function SeriesOverviewScreen(): ReactElement {
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
  const query = useQuery(getSeriesQueryOptions(seriesId));
  const publication = useMutation({
    mutationFn: (published: boolean) => setSeriesPublished(seriesId, published),
  });
  const series = getVisibleData(query);
  if (!series) return <BuilderFallback title="Series" query={query} />;

  return (
    <Screen
      isWide
      header={<ScreenHeader title="Series" />}
      footer={<NewTestButton series={series} />}
      onRefresh={query.refetch}
    >
      {query.error ? <StaleDataBanner query={query} /> : null}
      <Columns
        start={
          <>
            <SeriesFacts
              series={series}
              productId={series.productId}
              subject={series.mainSubject}
            />
            <PublicationSwitch
              noun="series"
              isPublished={series.published}
              mutation={publication}
              warning={series.priceInr > 0 && <BuyerWarning />}
            />
            <SeriesActions series={series} />
          </>
        }
        end={
          <View style={styles.list}>
            <SectionHeader title="Tests" />
            {series.tests.length === 0 && (
              <Text color="textSecondary">This series has no tests yet. Build its first one.</Text>
            )}
            {series.tests.map((test) => (
              <EditorTestCard key={test.id} test={test} />
            ))}
          </View>
        }
      />
    </Screen>
  );
}

function NewTestButton({ series: { id, title, exam, kind } }: Props): ReactElement {
  const draft = useDraft(testDraftStore, NEW_DRAFT_ID, EMPTY_TEST_DRAFT);

  function startTest(): void {
    const series = { id, title, isNew: false };
    // An unfinished draft is resumed, and joins this series only if it is for the same exam.
    if (!draft.isEdited) draft.updateValues({ series, exam, kind });
    else if (draft.values.exam === exam) draft.updateValues({ series });
    router.push('/editor/tests/new');
  }

  return <Button icon={Plus} label="New test" isDisabled={!draft.isRestored} onPress={startTest} />;
}

function SeriesActions({ series }: Props): ReactElement {
  const draft = useDraft(seriesDraftStore, series.id, toSeriesDraft(series));

  function openStep(step: SeriesStep): void {
    draft.setStepIndex(SERIES_STEPS.indexOf(step));
    router.navigate(`/editor/series/${series.id}/edit`);
  }

  async function deleteWithDraft(): Promise<void> {
    await deleteSeries(series.id);
    draft.discardDraft();
  }

  return (
    <>
      {draft.isEdited && (
        <Banner title="You have unsaved changes" onPress={() => openStep('review')} />
      )}
      <RowGroup>
        {EDIT_ROWS.map(({ step, ...rowProps }) => (
          <ListRow key={step} {...rowProps} onPress={() => openStep(step)} />
        ))}
        {series.tests.length === 0 && (
          <DeleteRow noun="series" message="This cannot be undone." onDelete={deleteWithDraft} />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
