import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQuestionCountQueryOptions, getQuestionListQueryOptions } from '@/api/questions';
import { ActiveFilterChips } from '@/components/questions/ActiveFilterChips';
import { type BankFilter, toQuestionFilter } from '@/components/questions/bankFilter';
import { QuestionFilterDrawer } from '@/components/questions/QuestionFilterDrawer';
import { QuestionRow } from '@/components/questions/QuestionRow';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { layout, spacing } from '@/theme';

import { BankHeader } from './BankHeader';
import { BulkActionBar } from './BulkActionBar';
import { BulkActionDrawers } from './BulkActionDrawers';
import { EmptyBank } from './EmptyBank';
import { FilterPanel } from './FilterPanel';
import { SelectionLine } from './SelectionLine';
import { useBulkAction } from './useBulkAction';
import { useQuestionSelection } from './useQuestionSelection';

type Props = { initialFilter: BankFilter; isTab: boolean };

export function QuestionBank({ initialFilter, isTab }: Props): ReactElement {
  const isWide = useIsWideScreen();
  const [bankFilter, setBankFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filter = toQuestionFilter({ ...bankFilter, search: search || undefined });
  const listQuery = useInfiniteQuery(getQuestionListQueryOptions(filter));
  const countQuery = useQuery(getQuestionCountQueryOptions(filter));
  const loadedIds = listQuery.data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? [];
  const selection = useQuestionSelection(filter, loadedIds);
  const bulkAction = useBulkAction(selection);
  useAndroidBack(selection.isActive ? selection.endSelection : undefined);

  function openQuestion(id: string): void {
    if (selection.isActive) selection.toggleQuestion(id);
    else router.push(`/editor/questions/${id}`);
  }

  return (
    <Screen
      header={<BankHeader isTab={isTab} filter={filter} />}
      footer={selection.isActive && <BulkActionBar selection={selection} bulkAction={bulkAction} />}
      isScrollable={false}
      isPadded={false}
      isWide={isWide}
      hasTabBar={isTab}
    >
      <View style={styles.columns}>
        {isWide && <FilterPanel filter={bankFilter} onChange={setBankFilter} />}
        <View style={styles.fill}>
          <View style={styles.searchLine}>
            <View style={styles.fill}>
              <SearchField placeholder="Search questions" onSearch={setSearch} />
            </View>
            {isTab && (
              <IconButton
                icon={Tags}
                label="Manage topics"
                onPress={() => router.push('/editor/topics')}
              />
            )}
          </View>
          {!isWide && !selection.isActive && (
            <ActiveFilterChips
              filter={bankFilter}
              onChange={setBankFilter}
              onOpenFilters={() => setIsFilterOpen(true)}
            />
          )}
          {loadedIds.length > 0 && (
            <SelectionLine matchCount={countQuery.data} selection={selection} />
          )}
          <PagedList
            // Each filter starts scrolled to the top.
            key={JSON.stringify(filter)}
            query={listQuery}
            gap={spacing.sm}
            getKey={(question) => question.id}
            renderItem={(question) => (
              <QuestionRow
                question={question}
                isSelected={selection.isActive ? selection.isSelected(question.id) : undefined}
                onPress={() => openQuestion(question.id)}
                onLongPress={() => selection.toggleQuestion(question.id)}
              />
            )}
            skeleton={<SkeletonList rowCount={5} rowHeight={124} />}
            empty={<EmptyBank filter={filter} onClearFilters={() => setBankFilter({})} />}
          />
        </View>
      </View>
      <QuestionFilterDrawer
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={bankFilter}
        lockedFilter={{ search: filter.search }}
        onApply={setBankFilter}
      />
      <BulkActionDrawers bulkAction={bulkAction} matchCount={countQuery.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.xs,
  },
});
