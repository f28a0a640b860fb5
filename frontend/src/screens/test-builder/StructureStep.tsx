import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarksBadges } from '@/components/attempt/MarksBadges';
import { Columns } from '@/components/builder/Columns';
import { ReorderableRow } from '@/components/builder/ReorderableRow';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { getSubjectTone, questionTypeLabels } from '@/lib/labels';
import { spacing } from '@/theme';

import { MAX_SECTION_COUNT } from './draftProblems';
import { SectionDrawer } from './SectionDrawer';
import { createSection, moveSection } from './sectionEdits';
import { getSectionLabel, getTargetCount, type SectionDraft } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';
import { TestSettings } from './TestSettings';

const NEW_SECTION_QUESTION_COUNT = 10;

export function StructureStep({ builder }: BuilderProps): ReactElement {
  return (
    <Columns start={<TestSettings builder={builder} />} end={<SectionList builder={builder} />} />
  );
}

function SectionList({ builder }: BuilderProps): ReactElement {
  const { sections, durationsMin } = builder.values;
  const drawer = useDrawerItem<SectionDraft>();

  function openNewSection(): void {
    const fields = { subject: null, questionType: 'singleMCQ' } as const;
    const section = createSection(sections, fields, builder.getDefaultMarks);
    const phaseIndex = durationsMin.length - 1;
    drawer.openDrawer({ ...section, phaseIndex, plannedCount: NEW_SECTION_QUESTION_COUNT });
  }

  return (
    <View style={styles.list}>
      <SectionHeader title="Sections" />
      {sections.length === 0 && (
        <Text color="textSecondary">
          Add a section to have it filled from the bank. Or just continue: questions that you pick
          or import get their own sections.
        </Text>
      )}
      {sections.map((section, index) => (
        <ReorderableRow
          key={section.key}
          name={getSectionLabel(section)}
          index={index}
          count={sections.length}
          onPress={() => drawer.openDrawer(section)}
          onMove={(toIndex) =>
            builder.updateValues({ sections: moveSection(sections, index, toIndex) })
          }
        >
          <SectionFacts section={section} hasPhases={durationsMin.length > 1} />
        </ReorderableRow>
      ))}
      {sections.length < MAX_SECTION_COUNT && (
        <Button variant="secondary" icon={Plus} label="Add a section" onPress={openNewSection} />
      )}
      <SectionDrawer builder={builder} drawer={drawer} />
    </View>
  );
}

type FactsProps = { section: SectionDraft; hasPhases: boolean };

function SectionFacts({ section, hasPhases }: FactsProps): ReactElement {
  return (
    <>
      <Text variant="header" tone={getSubjectTone(section.subject ?? section.name)}>
        {section.name}
      </Text>
      <Text variant="meta" color="textMuted">
        {formatCount(getTargetCount(section), 'question')} ·{' '}
        {questionTypeLabels[section.questionType]}
      </Text>
      <View style={styles.badges}>
        <MarksBadges section={section} />
        {hasPhases && <Badge label={`Part ${section.phaseIndex + 1}`} tone="accent" />}
        {section.hasPartialMarking && <Badge label="Partial marks" tone="accent" />}
        {section.maxAnsweredCount !== null && (
          <Badge label={`Answer any ${section.maxAnsweredCount}`} tone="accent" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
