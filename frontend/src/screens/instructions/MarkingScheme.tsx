import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { MarksBadges } from '@/components/attempt/MarksBadges';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { questionTypeLabels } from '@/lib/labels';
import { radii, spacing, useTheme } from '@/theme';

import { listSchemeNotes, listSharedSchemes } from './instructionWording';

export function MarkingScheme({
  sections,
}: {
  sections: Schemas['SectionScheme'][];
}): ReactElement {
  return (
    <Card>
      {listSharedSchemes(sections).map((scheme, schemeIndex) => (
        <View key={schemeIndex} style={styles.group}>
          <Text variant="header">{scheme.names.join(', ')}</Text>
          {scheme.sections.map((section, index) => (
            <SchemeTile key={index} section={section} isShared={scheme.names.length > 1} />
          ))}
        </View>
      ))}
      <Text variant="meta" color="textMuted">
        Marks for a correct and a wrong answer. A skipped question gets 0.
      </Text>
    </Card>
  );
}

type TileProps = { section: Schemas['SectionScheme']; isShared: boolean };

function SchemeTile({ section, isShared }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="row">{questionTypeLabels[section.questionType]}</Text>
          <Text variant="meta" color="textMuted">
            {formatCount(section.questionCount, 'question')}
            {isShared && ' in each'}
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
