import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber, formatPercentile } from '@/lib/format';
import { spacing } from '@/theme';

import { describeRank } from './resultWording';

type Props = { testTitle: string; result: Schemas['AttemptResult'] };

const RING_SIZE = 120;
const MIN_FACTS_WIDTH = 100;
const MAX_RING_SCALE = 1.4;
const MAX_LARGE_SCORE_LENGTH = 4;

export function ScoreHero({ testTitle, result }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const score = formatNumber(result.score);
  const maxScore = formatNumber(result.maxScore);
  return (
    <HeroCard style={styles.hero}>
      <ProgressRing
        isOnHero
        size={RING_SIZE * Math.min(Math.max(fontScale, 1), MAX_RING_SCALE)}
        progress={result.score / result.maxScore}
        label={`Score: ${score} of ${maxScore}`}
      >
        <Text
          variant={score.length > MAX_LARGE_SCORE_LENGTH ? 'heroTitle' : 'score'}
          color="onHero"
          isTabular
        >
          {score}
        </Text>
        <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={MAX_RING_SCALE}>
          of {maxScore}
        </Text>
      </ProgressRing>
      <View style={[styles.facts, { flexBasis: MIN_FACTS_WIDTH * fontScale }]}>
        <Text role="heading" variant="header" color="onHero">
          {testTitle}
        </Text>
        {result.unrankedReason === 'practice' ? (
          <Standing
            label="Correct"
            value={formatNumber(result.correctCount)}
            cohort={`of ${formatCount(result.questionCount, 'question')}`}
          />
        ) : (
          <>
            <Standing {...describeRank(result)} />
            <Standing
              label="Percentile"
              value={formatPercentile(result.percentile)}
              cohort={`in ${formatCount(result.attemptCount, 'attempt')}`}
            />
          </>
        )}
      </View>
    </HeroCard>
  );
}

function Standing({
  label,
  value,
  cohort,
}: {
  label: string;
  value: string;
  cohort: string;
}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value} ${cohort}`}>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="section" color="onHero" isTabular>
          {value}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {cohort}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  facts: { flexGrow: 1, gap: 6 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
