import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getCoverArt } from '@/components/illustrations/coverArt';
import { Motif } from '@/components/illustrations/Motif';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { examLabels, kindLabels } from '@/lib/labels';
import { spacing } from '@/theme';

import { DifficultyMixBar } from './DifficultyMixBar';
import { getPriceLabel } from './seriesStatus';

/** The cover and the facts of a series. */
export function SeriesOverview({ series }: { series: Schemas['SeriesSummary'] }): ReactElement {
  const { gradient, motif } = getCoverArt(series.mainSubject, series.kind);
  return (
    <>
      <HeroCard gradient={gradient} style={styles.cover}>
        <View style={styles.heading}>
          <Text variant="label" color="onHero">
            {examLabels[series.exam]} · {kindLabels[series.kind]}
          </Text>
          <Text role="heading" variant="heroTitle" color="onHero">
            {series.title}
          </Text>
        </View>
        <Motif name={motif} size={84} />
      </HeroCard>
      <Card>
        <StatGrid>
          <StatTile
            label="Tests done"
            value={formatNumber(series.completedCount)}
            unit={`/ ${formatNumber(series.testCount)}`}
          />
          <StatTile label="Questions" value={formatNumber(series.questionCount)} />
          <StatTile label="Price" value={getPriceLabel(series)} />
        </StatGrid>
        <DifficultyMixBar mix={series.difficultyMix} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', minHeight: 132 },
  heading: { flex: 1, gap: spacing.xs },
});
