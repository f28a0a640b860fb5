import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Sparkline } from '@/components/charts/Sparkline';
import { ScoreText } from '@/components/reports/ScoreText';
import { ShareChangeBadge } from '@/components/reports/ShareChangeBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

type LastScore = NonNullable<Schemas['Home']['lastScore']>;

/** A tile that fills its row, or shares it with another. */
export function LastScoreCard({ lastScore }: { lastScore: LastScore }): ReactElement {
  const { attemptId, testTitle, submittedAt, score, maxScore, scoreShareChange } = lastScore;
  return (
    <Card style={styles.card} onPress={() => router.push(`/attempts/${attemptId}/result`)}>
      <Text variant="meta" color="textMuted">
        Last score
      </Text>
      <ScoreText score={score} maxScore={maxScore} variant="stat" />
      <Text variant="meta" color="textSecondary" numberOfLines={1}>
        {formatDate(submittedAt)} · {testTitle}
      </Text>
      {scoreShareChange !== null && (
        <View style={styles.trend}>
          <ShareChangeBadge shareChange={scoreShareChange} context="on the test before" isCompact />
          <Sparkline values={lastScore.recentScoreShares} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  trend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
});
