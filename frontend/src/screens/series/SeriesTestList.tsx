import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { difficultyLabels, toSelectOptions, type Difficulty } from '@/lib/labels';
import { navigateBack } from '@/lib/navigateBack';
import { spacing } from '@/theme';

import { TestCard } from './TestCard';

type SeriesTest = Schemas['SeriesTest'];
type Level = Difficulty | 'all';
type Props = { tests: SeriesTest[]; onOpenTest: (test: SeriesTest) => void };

function filterTests(tests: SeriesTest[], level: Level): SeriesTest[] {
  return tests.filter((test) => level === 'all' || test.difficulty === level);
}

export function SeriesTestList({ tests, onOpenTest }: Props): ReactElement {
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

  if (tests.length === 0) {
    return (
      <EmptyState
        illustration="tests"
        title="No tests yet"
        message="Tests appear here as soon as they are published."
        action={{ label: 'See other series', onPress: navigateBack }}
      />
    );
  }
  return (
    <View style={styles.list}>
      <SectionHeader title="Tests" />
      {hasSeveralLevels && (
        <ChipRow options={levelOptions} value={level} onChange={setChosenLevel} isInsideGutter />
      )}
      {filterTests(tests, level).map((test) => (
        <TestCard key={test.id} test={test} onOpen={() => onOpenTest(test)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
