import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { MarksBadges } from '@/components/attempt/MarksBadges';
import { groupSections } from '@/components/attempt/sectionGroups';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { getSubjectTone, questionTypeLabels } from '@/lib/labels';
import { radii, spacing, useTheme } from '@/theme';

import { listSchemeNotes } from './instructionWording';

export function MarkingScheme({
  sections,
}: {
  sections: Schemas['SectionScheme'][];
}): ReactElement {
  return (
    <Card>
      {groupSections(sections).map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          <Text variant="header" tone={getSubjectTone(group.name)}>
            {group.name}
          </Text>
          {group.sections.map((section, index) => (
            <SchemeTile key={index} section={section} />
          ))}
        </View>
      ))}
      <Text variant="meta" color="textMuted">
        Marks for a correct and a wrong answer. A skipped question gets 0.
      </Text>
    </Card>
  );
}

function SchemeTile({ section }: { section: Schemas['SectionScheme'] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="row">{questionTypeLabels[section.questionType]}</Text>
          <Text variant="meta" color="textMuted">
            {formatCount(section.questionCount, 'question')}
          </Text>
        </View>
        <MarksBadges section={section} />
      </View>
      {listSchemeNotes(section).map((note) => (
        <Text key={note} variant="meta" color="textSecondary">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  tile: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.tile },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
