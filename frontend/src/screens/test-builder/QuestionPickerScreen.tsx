import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQuestionListQueryOptions } from '@/api/questions';
import type { Schemas } from '@/api/types';
import { ActiveFilterChips } from '@/components/questions/ActiveFilterChips';
import { toQuestionFilter, type BankFilter } from '@/components/questions/bankFilter';
import { QuestionFilterDrawer } from '@/components/questions/QuestionFilterDrawer';
import { QuestionRow } from '@/components/questions/QuestionRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatCount } from '@/lib/format';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';
import { layout, spacing } from '@/theme';

import { MAX_QUESTION_COUNT } from './draftProblems';
import { appendQuestions, placeQuestion, removeQuestion, saveSection } from './sectionEdits';
import { getSectionLabel, listQuestionIds, type SectionDraft } from './testDraft';
import { TestDraftLoader, type BuilderProps, type TestBuilder } from './TestDraftLoader';
import { useRouteSection } from './useRouteSection';

const TITLE = 'Pick questions';

/** Picks for the route's section, or for the whole test. Each tap changes the draft at once. */
export function QuestionPickerScreen(): ReactElement {
  return <TestDraftLoader title={TITLE} component={QuestionPicker} />;
}

function toggleQuestion(
  { values: { sections }, updateValues, getDefaultMarks }: TestBuilder,
  section: SectionDraft | undefined,
  question: Schemas['Question'],
): void {
  const questionIds = listQuestionIds(sections);
  if (questionIds.includes(question.id)) {
    updateValues({ sections: removeQuestion(sections, question.id) });
  } else if (questionIds.length >= MAX_QUESTION_COUNT) {
    showToast(`A test can have up to ${MAX_QUESTION_COUNT} questions`, 'error');
  } else if (section) {
    updateValues({ sections: saveSection(sections, appendQuestions(section, [question.id])) });
  } else {
    updateValues({ sections: placeQuestion(sections, question, getDefaultMarks) });
  }
}

function QuestionPicker({ builder }: BuilderProps): ReactElement {
  const { exam, sections } = builder.values;
  const section = useRouteSection(builder);
  const [filter, setFilter] = useState<BankFilter>({
    exam,
    subject: section?.subject ?? undefined,
  });
  const [search, setSearch] = useState('');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const lockedFilter = section && { type: section.questionType };
  const questionFilter = toQuestionFilter({
    ...filter,
    ...lockedFilter,
    search: search || undefined,
  });
  const query = useInfiniteQuery(getQuestionListQueryOptions(questionFilter));
  const selectedIds = new Set(listQuestionIds(sections));
  const progress = section?.plannedCount
    ? `${section.questionIds.length} of ${section.plannedCount}`
    : formatCount(selectedIds.size, 'question');

  const header = (
    <>
      <ScreenHeader title={section ? getSectionLabel(section) : TITLE} />
      <View style={styles.search}>
        <SearchField placeholder="Search the bank" onSearch={setSearch} />
      </View>
      <ActiveFilterChips
        filter={filter}
        onChange={setFilter}
        onOpenFilters={() => setIsFilterOpen(true)}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={<Button label={`Done · ${progress}`} onPress={navigateBack} />}
      isScrollable={false}
      isPadded={false}
      isWide
    >
      <PagedList
        key={JSON.stringify(questionFilter)}
        query={query}
        getKey={(question) => question.id}
        renderItem={(question) => (
          <QuestionRow
            question={question}
            isSelected={selectedIds.has(question.id)}
            onPress={() => toggleQuestion(builder, section, question)}
          />
        )}
        skeleton={<SkeletonList rowCount={5} rowHeight={104} />}
        empty={
          <EmptyState
            illustration="search"
            title="No questions match"
            message="Remove a filter, or write the question that you need."
            action={{
              label: 'Write a question',
              onPress: () => router.navigate('/editor/questions/new'),
            }}
          />
        }
      />
      <QuestionFilterDrawer
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={{ ...filter, search: questionFilter.search }}
        lockedFilter={lockedFilter}
        onApply={setFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xs },
});
