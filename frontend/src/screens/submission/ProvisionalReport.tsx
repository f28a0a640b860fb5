import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatDuration, formatNumber } from '@/lib/format';
import { getSubjectTone } from '@/lib/labels';
import { spacing, typography } from '@/theme';

import type { ProvisionalSummary } from './provisionalSummary';

type Props = { title: string; summary: ProvisionalSummary; notice: ReactNode };

export function ProvisionalReport({ title, summary, notice }: Props): ReactElement {
  return (
    <>
      <HeroCard hasMotif>
        <Text variant="header" color="onHero" style={styles.title}>
          {title}
        </Text>
        <Text role="heading" variant="header" color="onHeroMuted" style={styles.scoreLine}>
          <Text variant="header" color="gold" style={styles.scoreLine}>
            {'Provisional:\n'}
          </Text>
          {!summary.isExact && 'up to '}
          <Text variant="score" color="onHero">
            {formatNumber(summary.score)}
          </Text>
          {` of ${formatNumber(summary.maxScore)}`}
        </Text>
        <Text variant="meta" color="onHeroMuted">
          {summary.isExact
            ? 'Your full result and solutions need a connection.'
            : 'Marking needs a connection. This is your score if every answer is right.'}
        </Text>
      </HeroCard>
      {notice}
      <Card>
        <StatGrid>
          <StatTile label="Answered" value={formatNumber(summary.answeredCount)} />
          <StatTile label="Skipped" value={formatNumber(summary.skippedCount)} />
          <StatTile label="Marked" value={formatNumber(summary.markedCount)} />
        </StatGrid>
        {summary.sections.map((section, index) => (
          <SectionRow key={index} {...section} />
        ))}
      </Card>
    </>
  );
}

function SectionRow(section: ProvisionalSummary['sections'][number]): ReactElement {
  const { name, answeredCount, questionCount, timeSec } = section;
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeading}>
        <Text variant="row">{name}</Text>
        <Text variant="meta" color="textMuted">
          {formatDuration(timeSec)} · {answeredCount} of {questionCount} answered
        </Text>
      </View>
      <ProgressBar
        progress={answeredCount / questionCount}
        label={`${name} answered`}
        tone={getSubjectTone(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: 2 * spacing.xxxl },
  // A nested line height would replace that of the whole text on iOS.
  scoreLine: { lineHeight: typography.score.lineHeight },
  section: { gap: spacing.xs },
  sectionHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
