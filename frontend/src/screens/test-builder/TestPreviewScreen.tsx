import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getSelectionPreviewQueryOptions } from '@/api/testBuilder';
import { groupSections } from '@/components/attempt/sectionGroups';
import { QuestionWithKey } from '@/components/questions/QuestionWithKey';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Tabs } from '@/components/ui/Tabs';
import { navigateBack } from '@/lib/navigateBack';
import { QuestionHeading } from '@/screens/player/QuestionHeading';
import { layout, spacing } from '@/theme';

import { listQuestionIds, toTestDraft, type SectionDraft } from './testDraft';
import { TestDraftLoader, type BuilderProps } from './TestDraftLoader';

const TITLE = 'Preview';
const ARROW_SIZE = 50;

/** Shows the draft, or with `source=saved` the saved test. It starts no attempt. */
export function TestPreviewScreen(): ReactElement {
  return <TestDraftLoader title={TITLE} component={TestPreview} />;
}

function listEntries(
  sections: SectionDraft[],
): { id: string; section: SectionDraft; tabIndex: number }[] {
  return groupSections(sections).flatMap((group, tabIndex) =>
    group.sections.flatMap((section) =>
      section.questionIds.map((id) => ({ id, section, tabIndex })),
    ),
  );
}

function TestPreview({ builder: { values, savedTest } }: BuilderProps): ReactElement {
  const { source } = useLocalSearchParams<{ source?: string }>();
  const draft = source === 'saved' && savedTest ? toTestDraft(savedTest) : values;
  const sections = draft.sections.filter(({ questionIds }) => questionIds.length > 0);
  const entries = listEntries(sections);
  const [index, setIndex] = useState(0);
  const [isKeyShown, setIsKeyShown] = useState(false);
  const entry = entries[index];
  const query = useQuery({
    ...getSelectionPreviewQueryOptions(listQuestionIds(sections)),
    enabled: entries.length > 0,
  });

  if (!entry) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          illustration="tests"
          title="No questions to preview"
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  const header = (
    <>
      <ScreenHeader title={TITLE} />
      <Tabs
        options={groupSections(sections).map(({ name }, tabIndex) => ({
          value: String(tabIndex),
          label: name,
        }))}
        value={String(entry.tabIndex)}
        onChange={(value) =>
          setIndex(entries.findIndex(({ tabIndex }) => String(tabIndex) === value))
        }
      />
    </>
  );
  const footer = (
    <Pager index={index} count={entries.length} onChange={setIndex}>
      <Button
        variant="secondary"
        label={isKeyShown ? 'Hide answer' : 'Show answer'}
        onPress={() => setIsKeyShown(!isKeyShown)}
        style={styles.toggle}
      />
    </Pager>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} isPadded={false}>
      <ScrollView key={entry.id} contentContainerStyle={styles.content}>
        <QuestionHeading
          question={{ number: index + 1, type: entry.section.questionType, section: entry.section }}
          questionCount={entries.length}
        />
        <QueryView query={query} skeleton={<SkeletonList rowCount={5} rowHeight={56} />}>
          {({ questions, glyphs }) => {
            const question = questions.find(({ id }) => id === entry.id);
            if (!question)
              return <Banner tone="error" title="This question was deleted from the bank." />;
            return <QuestionWithKey question={question} glyphs={glyphs} isKeyShown={isKeyShown} />;
          }}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

type PagerProps = {
  index: number;
  count: number;
  onChange: (index: number) => void;
  children: ReactNode;
};

function Pager({ index, count, onChange, children }: PagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous question"
        size={ARROW_SIZE}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      {children}
      <IconButton
        variant="primary"
        icon={ChevronRight}
        label="Next question"
        size={ARROW_SIZE}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.lg,
  },
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggle: { flex: 1 },
});
