import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount } from '@/lib/format';
import { examLabels, kindLabels } from '@/lib/labels';
import { radii, spacing } from '@/theme';

import { DifficultyMixBar } from './DifficultyMixBar';
import { getPriceLabel, getProgressBadge } from './seriesStatus';

type Props = { series: Schemas['SeriesSummary']; isExamShown: boolean };

const COMPACT_WINDOW_WIDTH = 360;

/** A smaller cover leaves room for the badge and the price on one line of a narrow screen. */
function useCoverSize(): number {
  return useWindowDimensions().width < COMPACT_WINDOW_WIDTH ? 56 : 80;
}

export function SeriesCard({ series, isExamShown }: Props): ReactElement {
  const coverSize = useCoverSize();
  const isLargeText = useIsLargeText();
  const facts = [kindLabels[series.kind], formatCount(series.testCount, 'test')];
  if (isExamShown) facts.unshift(examLabels[series.exam]);
  return (
    <Card onPress={() => router.navigate(`/series/${series.id}`)}>
      <View style={styles.summary}>
        {!isLargeText && (
          <SubjectCover subject={series.mainSubject} kind={series.kind} size={coverSize} />
        )}
        <View style={styles.details}>
          <Text variant="header" numberOfLines={3}>
            {series.title}
          </Text>
          <Text variant="meta" color="textMuted">
            {facts.join(' · ')}
          </Text>
          <View style={styles.status}>
            <Badge {...getProgressBadge(series)} />
            <Text variant="header">{getPriceLabel(series)}</Text>
          </View>
        </View>
      </View>
      <DifficultyMixBar mix={series.difficultyMix} />
    </Card>
  );
}

export function SeriesCardSkeleton(): ReactElement {
  const coverSize = useCoverSize();
  return (
    <Card>
      <View style={styles.summary}>
        <Skeleton width={coverSize} height={coverSize} radius={radii.input} />
        <View style={styles.skeletonLines}>
          <Skeleton width="80%" height={16} />
          <Skeleton width="50%" height={12} />
          <Skeleton width="40%" height={24} />
        </View>
      </View>
      <Skeleton height={6} />
      <Skeleton width="75%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
  skeletonLines: { flex: 1, justifyContent: 'space-around' },
});
