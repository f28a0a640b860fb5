import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { TrendChart } from '@/components/charts/TrendChart';
import { ShareChangeBadge } from '@/components/reports/ShareChangeBadge';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate, formatDuration, formatNumber, formatPercent } from '@/lib/format';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

type ScoreTrend = Schemas['ScoreTrend'];

const SECONDS_PER_HOUR = 3600;

/** From 10 hours it drops the minutes, which would not fit in the tile. */
function formatPractisedTime(timeSec: number): string {
  const hours = timeSec / SECONDS_PER_HOUR;
  return formatDuration(hours < 10 ? timeSec : Math.round(hours) * SECONDS_PER_HOUR);
}

function describeTrend({ subject, points, bestShare }: ScoreTrend): string {
  const firstShare = formatPercent(points[0]?.scoreShare ?? null);
  const lastShare = formatPercent(points.at(-1)?.scoreShare ?? null);
  const name = subject ? `${subject} score trend` : 'Score trend';
  if (points.length === 1) return `${name}: ${lastShare} in 1 test`;
  return `${name}: from ${firstShare} to ${lastShare} in ${formatCount(points.length, 'test')}, best ${formatPercent(bestShare)}`;
}

export function ScoreTrendCard({ trend }: { trend: ScoreTrend }): ReactElement {
  const { subject, points, shareChange } = trend;
  const chartPoints = points.map(({ scoreShare, testTitle, score, maxScore, submittedAt }) => ({
    share: scoreShare,
    title: testTitle,
    valueText: `${formatNumber(score)}/${formatNumber(maxScore)}`,
    dateText: formatDate(submittedAt),
  }));
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1);
  const selected = chartPoints[selectedIndex];

  return (
    <Card>
      <View>
        <Text variant="meta" color="textMuted" numberOfLines={1}>
          Score trend · {selected?.dateText}
        </Text>
        <View style={styles.figures}>
          <Text variant="stat" isTabular>
            {formatPercent(selected?.share ?? null)}
          </Text>
          {shareChange !== null && (
            <ShareChangeBadge
              shareChange={shareChange}
              context={`in ${formatCount(points.length, 'test')}`}
            />
          )}
        </View>
      </View>
      <TrendChart
        points={chartPoints}
        tone={subject ? subjectTones[subject] : 'accent'}
        summary={describeTrend(trend)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <StatGrid>
        <StatTile label="Average" value={formatPercent(trend.averageShare)} />
        <StatTile label="Best" value={formatPercent(trend.bestShare)} />
        <StatTile label="Practised" value={formatPractisedTime(trend.timeSec)} />
      </StatGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
