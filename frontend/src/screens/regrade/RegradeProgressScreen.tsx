import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { invalidateQuality } from '@/api/questionQuality';
import { getRegradeQueryOptions } from '@/api/regrades';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatDate, formatNumber } from '@/lib/format';
import { navigateBack } from '@/lib/navigateBack';
import { spacing } from '@/theme';

import { describeKeyChange } from './regradeWording';

export function RegradeProgressScreen(): ReactElement {
  const { regradeId } = useLocalSearchParams<{ regradeId: string }>();
  const query = useQuery(getRegradeQueryOptions(regradeId));
  const isCompleted = getVisibleData(query)?.status === 'completed';

  useEffect(() => {
    if (isCompleted) void invalidateQuality();
  }, [isCompleted]);

  return (
    <Screen
      header={<ScreenHeader title="Regrade" />}
      footer={isCompleted && <Button label="Done" onPress={navigateBack} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} rowHeight={140} />}>
        {(regrade) => <RegradeProgress regrade={regrade} />}
      </QueryView>
    </Screen>
  );
}

function RegradeProgress({ regrade }: { regrade: Schemas['Regrade'] }): ReactElement {
  const { status, attemptCount, processedCount, changedCount } = regrade;
  const isCompleted = status === 'completed';
  return (
    <>
      <HeroCard>
        <View style={styles.heading}>
          <Text role="heading" aria-live="polite" variant="heroTitle" color="onHero">
            {isCompleted ? 'Regrade complete' : 'Regrading…'}
          </Text>
          <Text variant="meta" color="onHeroMuted">
            {describeKeyChange(regrade.change)} · {formatDate(regrade.createdAt)}
          </Text>
        </View>
        <ProgressBar
          isOnHero
          label="Attempts checked"
          progress={isCompleted ? 1 : processedCount / Math.max(attemptCount, 1)}
        />
      </HeroCard>
      {status === 'delayed' && (
        <Banner
          tone="warning"
          title="This is taking longer than usual"
          message="Nothing is lost. The server keeps trying, and continues from where it stopped."
        />
      )}
      <Card>
        <StatGrid columnCount={2}>
          <StatTile
            label="Attempts checked"
            value={formatNumber(processedCount)}
            unit={`of ${formatNumber(attemptCount)}`}
          />
          <StatTile label="Scores changed" value={formatNumber(changedCount)} />
        </StatGrid>
        <Text variant="meta" color="textMuted">
          {isCompleted
            ? 'Ranks and topic statistics are up to date. Each affected student sees the old and new score on their result.'
            : 'You can leave this screen. The regrade continues on the server.'}
        </Text>
      </Card>
      <Banner
        tone="accent"
        icon={Pencil}
        title="Check the explanation"
        message="It may still argue for the old answer."
        onPress={() => router.push(`/editor/questions/${regrade.questionId}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
