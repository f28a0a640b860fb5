import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { BarRow } from '@/components/charts/BarRow';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber, formatPercent } from '@/lib/format';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

type Props = Pick<Schemas['TopicReport'], 'coverage' | 'subjects'>;

function describeCoverage({ coveredCount, topicCount }: Schemas['Coverage']): string {
  return `${formatNumber(coveredCount)} of ${formatCount(topicCount, 'topic')}`;
}

export function CoverageCard({ coverage, subjects }: Props): ReactElement {
  const percentText = formatPercent(coverage.coveredShare);
  return (
    <Card>
      <View style={styles.summary}>
        <ProgressRing progress={coverage.coveredShare} label={`Covered: ${percentText}`} size={76}>
          <Text variant="label" maxFontSizeMultiplier={1.3} isTabular>
            {percentText}
          </Text>
        </ProgressRing>
        <View style={styles.text}>
          <Text variant="header">{describeCoverage(coverage)}</Text>
          <Text variant="meta" color="textMuted">
            A topic counts once it has an answered question.
          </Text>
        </View>
      </View>
      {subjects.map(({ subject, coverage: subjectCoverage }) => (
        <BarRow
          key={subject}
          title={subject}
          valueText={describeCoverage(subjectCoverage)}
          share={subjectCoverage.coveredShare}
          tone={subjectTones[subject]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
