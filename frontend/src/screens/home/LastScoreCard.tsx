import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate, formatNumber, formatSignedNumber } from '@/lib/format';
import { spacing } from '@/theme';

import { Sparkline } from './Sparkline';

type LastScore = NonNullable<Schemas['Home']['lastScore']>;

/** Tests differ in their maximum, so the change is in percentage points of it. */
function ScoreChangeBadge({ shareChange }: { shareChange: number }): ReactElement {
  const points = Math.round(shareChange * 100);
  if (points === 0) return <Badge label="Same as the test before" />;
  return (
    <Badge
      label={`${formatSignedNumber(points)}% on the test before`}
      tone={points > 0 ? 'success' : 'error'}
      icon={points > 0 ? TrendingUp : TrendingDown}
    />
  );
}

export function LastScoreCard({ lastScore }: { lastScore: LastScore }): ReactElement {
  const { attemptId, testTitle, submittedAt, score, maxScore, scoreShareChange } = lastScore;
  return (
    <Card style={styles.card} onPress={() => router.push(`/attempts/${attemptId}/result`)}>
      <View style={styles.row}>
        <Text variant="meta" color="textMuted">
          Last score · {formatDate(submittedAt)}
        </Text>
        <Icon icon={ChevronRight} size={20} color="textMuted" />
      </View>
      <View style={styles.row}>
        <Text variant="stat" isTabular>
          {formatNumber(score)}
          <Text variant="meta" color="textMuted">
            {` / ${formatNumber(maxScore)}`}
          </Text>
        </Text>
        {lastScore.recentScoreShares.length > 1 && (
          <Sparkline values={lastScore.recentScoreShares} />
        )}
      </View>
      <Text variant="row" numberOfLines={2}>
        {testTitle}
      </Text>
      {scoreShareChange !== null && <ScoreChangeBadge shareChange={scoreShareChange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
