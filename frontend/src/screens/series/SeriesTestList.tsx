import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { difficultyLabels, toSelectOptions, type Difficulty } from '@/lib/labels';
import { navigateBack } from '@/lib/navigateBack';
import { layout, spacing } from '@/theme';

import { TestCard } from './TestCard';

type SeriesTest = Schemas['SeriesTest'];
type Level = Difficulty | 'all';
type Props = {
  tests: SeriesTest[];
  /** Scrolls with the tests. */
  header: ReactNode;
  onOpenTest: (test: SeriesTest) => void;
  onRefresh: () => Promise<unknown>;
};

function filterTests(tests: SeriesTest[], level: Level): SeriesTest[] {
  return tests.filter((test) => level === 'all' || test.difficulty === level);
}

export function SeriesTestList({ tests, header, onOpenTest, onRefresh }: Props): ReactElement {
  const [chosenLevel, setChosenLevel] = useState<Level>('all');
  const levelOptions = toSelectOptions<Level>({ all: 'All', ...difficultyLabels }).flatMap(
    ({ value, label }) => {
      const testCount = filterTests(tests, value).length;
      return testCount === 0 ? [] : [{ value, label: `${label} ${testCount}` }];
    },
  );
  // A refetch can remove the last test of the chosen level.
  const level = levelOptions.some((option) => option.value === chosenLevel) ? chosenLevel : 'all';
  const hasSeveralLevels = new Set(tests.map((test) => test.difficulty)).size > 1;

  return (
    <FlashList
      data={filterTests(tests, level)}
      keyExtractor={(test) => test.id}
      getItemType={(test) => (test.lastAttemptId === null ? 'new' : 'attempted')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TestCard test={item} onOpen={() => onOpenTest(item)} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {tests.length > 0 && (
            <View style={styles.controls}>
              <SectionHeader title="Tests" />
              {hasSeveralLevels && (
                <ChipRow
                  options={levelOptions}
                  value={level}
                  onChange={setChosenLevel}
                  isInsideGutter
                />
              )}
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="tests"
          title="No tests yet"
          message="Tests appear here as soon as they are published."
          action={{ label: 'See other series', onPress: navigateBack }}
        />
      }
      // Keeping the first visible item in position would move the list when the level changes.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  controls: { gap: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
