import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PaletteLegend } from '@/components/attempt/PaletteLegend';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { difficultyLabels, examLabels } from '@/lib/labels';
import { spacing } from '@/theme';

import { listPhases, listRules } from './instructionWording';
import { MarkingScheme } from './MarkingScheme';

type Props = { test: Schemas['TestDetail'] };

export function InstructionsContent({ test }: Props): ReactElement {
  return (
    <>
      <HeroCard hasMotif style={styles.hero}>
        <Text variant="label" color="gold">
          {examLabels[test.exam]} · {difficultyLabels[test.difficulty]}
        </Text>
        <Text role="heading" variant="heroTitle" color="onHero">
          {test.title}
        </Text>
        {test.seriesTitle ? (
          <Text variant="meta" color="onHeroMuted">
            {test.seriesTitle}
          </Text>
        ) : null}
      </HeroCard>
      <Card style={styles.facts}>
        <StatGrid>
          <StatTile label="Duration" value={`${test.durationMin} min`} />
          <StatTile label="Questions" value={formatNumber(test.questionCount)} />
          <StatTile label="Marks" value={formatNumber(test.maxScore)} />
        </StatGrid>
      </Card>
      <RankingNote test={test} />
      <TimedParts test={test} />
      <SectionHeader title="Marking scheme" />
      <MarkingScheme sections={test.sections} />
      <SectionHeader title="Question palette" />
      <Card>
        <PaletteLegend />
      </Card>
      <SectionHeader title="Before you start" />
      {listRules(test).map((rule) => (
        <View key={rule} style={styles.rule}>
          <Icon icon={Check} size={20} color="accentText" />
          <Text color="textSecondary" style={styles.ruleText}>
            {rule}
          </Text>
        </View>
      ))}
    </>
  );
}

function RankingNote({ test }: Props): ReactElement | null {
  if (test.isNextAttemptRanked || test.status === 'inProgress') return null;
  return (
    <Banner
      title="This attempt won’t be ranked"
      message={
        test.attemptCount > 0 && test.seriesId !== null
          ? 'Only a first attempt is ranked. You still get your score and solutions.'
          : 'You still get your score and solutions.'
      }
    />
  );
}

function TimedParts({ test }: Props): ReactElement | null {
  const phases = listPhases(test);
  if (phases.length === 0) return null;
  return (
    <>
      <SectionHeader title="Timed parts" />
      <RowGroup>
        {phases.map(({ title, sectionNames }) => (
          <ListRow key={title} icon={Timer} title={title} subtitle={sectionNames} />
        ))}
      </RowGroup>
      <Text variant="meta" color="textSecondary">
        Each part opens only in its own time. You can’t move on early or go back, and unused time
        does not carry over.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingRight: 2 * spacing.xxxl },
  facts: { padding: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.md },
  ruleText: { flex: 1 },
});
