import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { HeroCard } from '@/components/ui/HeroCard';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';
import { spacing } from '@/theme';

export function ContentCounts({ counts }: { counts: Schemas['ContentCounts'] }): ReactElement {
  const { questionCount, draftQuestionCount, incompleteQuestionCount } = counts;
  return (
    <>
      <HeroCard hasMotif style={styles.card}>
        <View accessible>
          <Text variant="label" color="gold">
            Questions in the bank
          </Text>
          <Text variant="display" color="onHero">
            {formatNumber(questionCount)}
          </Text>
          <Text variant="meta" color="onHeroMuted">
            {formatNumber(questionCount - draftQuestionCount)} published ·{' '}
            {formatCount(draftQuestionCount, 'draft')}
          </Text>
        </View>
        <View style={styles.tiles}>
          <StatTile label="Live tests" value={formatNumber(counts.visibleTestCount)} />
          <StatTile label="Series" value={formatNumber(counts.seriesCount)} />
          <StatTile label="Topics" value={formatNumber(counts.topicCount)} />
        </View>
      </HeroCard>
      {incompleteQuestionCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(incompleteQuestionCount, 'draft is', 'drafts are')} incomplete`}
          message="Missing an answer, options, an explanation or a topic."
          onPress={() => router.push('/editor/questions?isIncomplete=true')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
