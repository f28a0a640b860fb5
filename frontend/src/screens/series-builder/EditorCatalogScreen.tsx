import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CatalogFilter } from '@/api/catalogEditor';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { PickerPill } from '@/components/ui/PickerPill';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tabs } from '@/components/ui/Tabs';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { examLabels, parseLabelKey, toSelectOptions } from '@/lib/labels';
import { layout, spacing } from '@/theme';

import { SeriesList, TestList } from './CatalogLists';

const listLabels = { series: 'Series', tests: 'Tests' };
const examFilterLabels = { all: 'All exams', ...examLabels };
const statusFilterLabels = { all: 'Any status', true: 'Published', false: 'Drafts' };

const lists = {
  series: { component: SeriesList, createLabel: 'New series', createUrl: '/editor/series/new' },
  tests: { component: TestList, createLabel: 'New test', createUrl: '/editor/tests/new' },
} as const;
type ListName = keyof typeof lists;

/** The editor's series and tests: one list at a time on a phone, both on a tablet. */
export function EditorCatalogScreen(): ReactElement {
  const params = useLocalSearchParams<{ list?: string }>();
  const currentList = parseLabelKey(listLabels, params.list) ?? 'series';
  const isWide = useIsWideScreen();
  const [search, setSearch] = useState('');
  const [exam, setExam] = useState<keyof typeof examFilterLabels>('all');
  const [status, setStatus] = useState<keyof typeof statusFilterLabels>('all');
  const filter: CatalogFilter = {
    search: search || undefined,
    exam: exam === 'all' ? undefined : exam,
    published: status === 'all' ? undefined : status,
  };

  const header = (
    <>
      <PageTitle title="Catalogue" trailing={!isWide && <CreateButton list={currentList} />} />
      <View style={styles.filters}>
        <View style={isWide ? styles.fill : styles.fullLine}>
          <SearchField placeholder="Search series and tests" onSearch={setSearch} />
        </View>
        <PickerPill
          title="Exam"
          options={toSelectOptions(examFilterLabels)}
          value={exam}
          onChange={setExam}
        />
        <PickerPill
          title="Status"
          options={toSelectOptions(statusFilterLabels)}
          value={status}
          onChange={setStatus}
        />
      </View>
      {!isWide && (
        <Tabs
          options={toSelectOptions(listLabels)}
          value={currentList}
          onChange={(list) => router.setParams({ list })}
        />
      )}
    </>
  );
  const shownLists: ListName[] = isWide ? ['series', 'tests'] : [currentList];

  return (
    <Screen header={header} isScrollable={false} isPadded={false} isWide hasTabBar>
      <View style={styles.lists}>
        {shownLists.map((list) => {
          const List = lists[list].component;
          return (
            <View key={list} style={styles.fill}>
              {isWide && (
                <View style={styles.listHeader}>
                  <View style={styles.fill}>
                    <SectionHeader title={listLabels[list]} />
                  </View>
                  <CreateButton list={list} />
                </View>
              )}
              <List key={JSON.stringify(filter)} filter={filter} />
            </View>
          );
        })}
      </View>
    </Screen>
  );
}

function CreateButton({ list }: { list: ListName }): ReactElement {
  const { createLabel, createUrl } = lists[list];
  return (
    <Button
      size="small"
      icon={Plus}
      label={createLabel}
      onPress={() => router.navigate(createUrl)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullLine: { width: '100%' },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
  },
  lists: { flex: 1, flexDirection: 'row', paddingTop: spacing.xs },
  listHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.md,
  },
});
