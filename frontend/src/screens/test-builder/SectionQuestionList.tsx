import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { moveItem } from '@/components/builder/moveItem';
import { PositionDrawer } from '@/components/builder/PositionDrawer';
import { ReorderableRow } from '@/components/builder/ReorderableRow';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { getQuestionTitle } from '@/components/questions/questionWording';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { difficultyLabels, difficultyTones } from '@/lib/labels';
import { layout, spacing } from '@/theme';

import { removeQuestion, saveSection } from './sectionEdits';
import type { SectionDraft } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';
import { useSelectionReview } from './useSelectionReview';
import { warningWording } from './warningWording';

type Props = BuilderProps & { section: SectionDraft };

export function SectionQuestionList({ builder, section }: Props): ReactElement {
  const { questionIds } = section;
  const { sections } = builder.values;
  const query = useSelectionReview(builder);
  const drawer = useDrawerItem<{ id: string; index: number }>();
  const { data: review, isPlaceholderData } = query;

  function moveQuestion(fromIndex: number, toIndex: number): void {
    const movedSection = { ...section, questionIds: moveItem(questionIds, fromIndex, toIndex) };
    builder.updateValues({ sections: saveSection(sections, movedSection) });
  }

  if (questionIds.length === 0) {
    return (
      <EmptyState
        illustration="tests"
        title="No questions yet"
        message="Pick them by hand, or fill the section from the bank."
      />
    );
  }
  if (!review) {
    return (
      <View style={styles.fallback}>
        <QueryFallback query={query} skeleton={<SkeletonList rowCount={5} rowHeight={104} />} />
      </View>
    );
  }
  const { item } = drawer;
  return (
    <>
      <FlashList
        data={questionIds}
        keyExtractor={(id) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item: id, index }) => (
          <View style={styles.item}>
            <ReorderableRow
              name={`question ${index + 1}`}
              index={index}
              count={questionIds.length}
              onMove={(toIndex) => moveQuestion(index, toIndex)}
              onPress={() => drawer.openDrawer({ id, index })}
            >
              <QuestionFacts {...{ id, index, section, review }} isLoading={isPlaceholderData} />
            </ReorderableRow>
          </View>
        )}
      />
      {item && (
        <PositionDrawer
          title={`Question ${item.index + 1}`}
          isOpen={drawer.isOpen}
          onClose={drawer.closeDrawer}
          count={questionIds.length}
          onMove={(toIndex) => moveQuestion(item.index, toIndex)}
        >
          <QuestionActions builder={builder} id={item.id} onClose={drawer.closeDrawer} />
        </PositionDrawer>
      )}
    </>
  );
}

type ActionsProps = BuilderProps & { id: string; onClose: () => void };

function QuestionActions({ builder, id, onClose }: ActionsProps): ReactElement {
  function openQuestion(): void {
    onClose();
    router.navigate(`/editor/questions/${id}`);
  }

  function removeFromTest(): void {
    onClose();
    builder.updateValues({ sections: removeQuestion(builder.values.sections, id) });
  }

  return (
    <RowGroup>
      <ListRow icon={Pencil} title="Open in the question editor" onPress={openQuestion} />
      <ListRow icon={Trash} title="Remove from this test" isDestructive onPress={removeFromTest} />
    </RowGroup>
  );
}

type FactsProps = {
  id: string;
  index: number;
  section: SectionDraft;
  review: Schemas['SelectionReview'];
  /** `review` is that of an earlier selection, so it may lack the question. */
  isLoading: boolean;
};

function QuestionFacts({ id, index, section, review, isLoading }: FactsProps): ReactElement {
  const question = review.questions.find((candidate) => candidate.id === id);
  if (!question && isLoading) return <Skeleton height={64} />;
  if (question?.type !== section.questionType) {
    return (
      <Text variant="row" color="error">
        {index + 1}. This question {question ? 'changed its type' : 'was deleted'}. Tap to remove
        it.
      </Text>
    );
  }
  const warnings = review.warnings.filter(({ questionId }) => questionId === id);
  return (
    <>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {index + 1} · {question.topic?.chapter ?? 'No topic'}
      </Text>
      <Text variant="row" numberOfLines={2}>
        {getQuestionTitle(question)}
      </Text>
      <View style={styles.badges}>
        <Badge
          label={difficultyLabels[question.difficulty]}
          tone={difficultyTones[question.difficulty]}
        />
        {warnings.map(({ code }) => (
          <Badge
            key={code}
            label={warningWording[code].badge}
            tone="warning"
            icon={TriangleAlert}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  fallback: { flex: 1, paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  item: { paddingBottom: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
