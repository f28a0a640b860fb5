import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSeriesListQueryOptions } from '@/api/series';
import { ChipRow } from '@/components/ui/ChipRow';
import { PagedList } from '@/components/ui/PagedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { PickerPill } from '@/components/ui/PickerPill';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { examFilterLabels, kindLabels, parseLabelKey, toSelectOptions } from '@/lib/labels';
import { useCurrentUser } from '@/store/authStore';
import { layout, spacing } from '@/theme';

import { EmptyCatalog } from './EmptyCatalog';
import { SeriesCard, SeriesCardSkeleton } from './SeriesCard';

const kindFilterLabels = { all: 'All', ...kindLabels };

/** The exam and kind filters are route parameters, so that other screens can link to them. */
export function SeriesCatalogScreen(): ReactElement {
  const { targetExam } = useCurrentUser();
  const params = useLocalSearchParams<{ exam?: string; kind?: string }>();
  const [searchText, setSearchText] = useState('');
  const exam = parseLabelKey(examFilterLabels, params.exam) ?? targetExam ?? 'all';
  const kind = parseLabelKey(kindFilterLabels, params.kind) ?? 'all';
  const filter = {
    exam: exam === 'all' ? undefined : exam,
    kind: kind === 'all' ? undefined : kind,
    search: searchText === '' ? undefined : searchText,
  };
  const query = useInfiniteQuery(getSeriesListQueryOptions(filter));

  const header = (
    <>
      <PageTitle
        title="Test series"
        trailing={
          <PickerPill
            title="Exam"
            options={toSelectOptions(examFilterLabels)}
            value={exam}
            onChange={(value) => router.setParams({ exam: value })}
          />
        }
      />
      <View style={styles.search}>
        <SearchField placeholder="Search series and tests" onSearch={setSearchText} />
      </View>
      <ChipRow
        options={toSelectOptions(kindFilterLabels)}
        value={kind}
        onChange={(value) => router.setParams({ kind: value })}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false} hasTabBar>
      <PagedList
        // Each filter starts scrolled to the top.
        key={JSON.stringify(filter)}
        query={query}
        getKey={(series) => series.id}
        renderItem={(series) => <SeriesCard series={series} isExamShown={exam === 'all'} />}
        skeleton={[0, 1, 2].map((index) => (
          <SeriesCardSkeleton key={index} />
        ))}
        empty={
          <EmptyCatalog
            filter={filter}
            onClearFilters={() => router.setParams({ exam: 'all', kind: 'all' })}
            onRefresh={query.refetch}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
