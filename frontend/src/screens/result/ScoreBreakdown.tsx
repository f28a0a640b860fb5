import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatNumber, formatPercent } from '@/lib/format';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

import { describeCounts } from './resultWording';

type AttemptResult = Schemas['AttemptResult'];

/** The totals of an attempt, then each section's score, accuracy and time. */
export function ScoreBreakdown({ result }: { result: AttemptResult }): ReactElement {
  return (
    <Card style={styles.card}>
      <StatGrid>
        <StatTile label="Accuracy" value={formatPercent(result.accuracy)} />
        <StatTile
          label="Attempted"
          value={formatNumber(result.correctCount + result.wrongCount)}
          unit={`/ ${formatNumber(result.questionCount)}`}
        />
        <StatTile label="Time" value={formatDuration(result.timeUsedSec)} />
      </StatGrid>
      {result.sections.map((section, index) => (
        <SectionScore key={index} section={section} />
      ))}
    </Card>
  );
}

function SectionScore({ section }: { section: AttemptResult['sections'][number] }): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.line}>
        <Text variant="row" style={styles.name}>
          {section.name}
        </Text>
        <Text variant="row" isTabular>
          {formatNumber(section.score)}
          <Text variant="meta" color="textMuted">{` / ${formatNumber(section.maxScore)}`}</Text>
        </Text>
      </View>
      <ProgressBar
        label={`${section.name} score`}
        progress={section.score / section.maxScore}
        tone={section.subject ? subjectTones[section.subject] : 'accent'}
      />
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary">
          Accuracy {formatPercent(section.accuracy)} · {formatDuration(section.timeSec)}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeCounts(section)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  section: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flex: 1 },
});
