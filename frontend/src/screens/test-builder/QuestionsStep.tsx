import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/builder/Columns';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { getSubjectTone } from '@/lib/labels';
import { spacing } from '@/theme';

import { FillDrawer } from './FillDrawer';
import { ImportDrawer } from './ImportDrawer';
import { QuestionWarnings } from './QuestionWarnings';
import {
  getMissingCount,
  getSectionLabel,
  getTargetCount,
  listQuestionIds,
  type SectionDraft,
} from './testDraft';
import type { BuilderProps } from './TestDraftLoader';
import { useSelectionReview } from './useSelectionReview';

export function QuestionsStep({ builder }: BuilderProps): ReactElement {
  const { sections } = builder.values;
  const review = useSelectionReview(builder);
  const questionCount = listQuestionIds(sections).length;
  return (
    <Columns
      start={
        <>
          <QuestionSources builder={builder} />
          {review.data && <QuestionWarnings sections={sections} review={review.data} />}
        </>
      }
      end={
        <View style={styles.list}>
          <SectionHeader title={`${formatCount(questionCount, 'question')} added`} />
          {sections.length === 0 && (
            <Text color="textSecondary">
              The questions that you add are sorted into sections by subject and type.
            </Text>
          )}
          {sections.map((section) => (
            <SectionProgress key={section.key} draftId={builder.draftId} section={section} />
          ))}
        </View>
      }
    />
  );
}

function QuestionSources({ builder }: BuilderProps): ReactElement {
  const [openDrawer, setOpenDrawer] = useState<'fill' | 'import'>();
  const { sections } = builder.values;
  const missingCount = sections.reduce((sum, section) => sum + getMissingCount(section), 0);
  const drawerProps = { builder, onClose: () => setOpenDrawer(undefined) };
  return (
    <View>
      <RowGroup>
        {missingCount > 0 && (
          <ListRow
            icon={Shuffle}
            title="Fill all sections"
            subtitle={`${formatCount(missingCount, 'question')} by chapter and difficulty`}
            onPress={() => setOpenDrawer('fill')}
          />
        )}
        <ListRow
          icon={ListChecks}
          title="Pick by hand"
          subtitle="Search and filter the bank"
          onPress={() => router.navigate(`/editor/tests/${builder.draftId}/pick`)}
        />
        <ListRow
          icon={FileSpreadsheet}
          title="Take an import"
          subtitle="A whole paper, in the file’s order"
          onPress={() => setOpenDrawer('import')}
        />
      </RowGroup>
      <FillDrawer {...drawerProps} sections={sections} isOpen={openDrawer === 'fill'} />
      <ImportDrawer {...drawerProps} isOpen={openDrawer === 'import'} />
    </View>
  );
}

type ProgressProps = { draftId: string; section: SectionDraft };

function SectionProgress({ draftId, section }: ProgressProps): ReactElement {
  const label = getSectionLabel(section);
  const questionCount = section.questionIds.length;
  const targetCount = getTargetCount(section);
  return (
    <Card
      accessibilityLabel={`${label}: ${questionCount} of ${targetCount}`}
      onPress={() => router.navigate(`/editor/tests/${draftId}/section?sectionKey=${section.key}`)}
    >
      <View style={styles.heading}>
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="label"
          color={questionCount < targetCount ? 'textMuted' : 'success'}
          isTabular
        >
          {questionCount} of {targetCount}
        </Text>
        <Icon icon={ChevronRight} size={20} color="textMuted" />
      </View>
      <ProgressBar
        label={label}
        progress={questionCount / targetCount}
        tone={getSubjectTone(section.subject ?? section.name)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
