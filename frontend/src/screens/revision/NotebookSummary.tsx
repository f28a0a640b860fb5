import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardScope } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate, formatNumber } from '@/lib/format';
import { spacing } from '@/theme';

type Props = { summary: Schemas['RevisionSummary']; scope: CardScope };

export function NotebookSummary({ summary, scope }: Props): ReactElement {
  const { dueCount, scheduledCount, fixedCount, reservedCount, nextDueAt } = summary;
  const mistakeCount = dueCount + scheduledCount + fixedCount;
  const idleTitle = nextDueAt ? `Next on ${formatDate(nextDueAt)}` : 'All fixed';
  return (
    <>
      {mistakeCount > 0 && (
        <HeroCard hasMotif>
          <Text variant="label" color="gold">
            {dueCount > 0 ? 'Due for revision' : 'Nothing due'}
          </Text>
          <Text role="heading" variant="heroTitle" color="onHero">
            {dueCount > 0 ? formatCount(dueCount, 'mistake') : idleTitle}
          </Text>
          <View style={styles.footer}>
            <View style={styles.progress}>
              <Text variant="meta" color="onHeroMuted">
                {formatNumber(fixedCount)} of {formatNumber(mistakeCount)} fixed
              </Text>
              <ProgressBar progress={fixedCount / mistakeCount} label="Mistakes fixed" isOnHero />
            </View>
            {dueCount > 0 && (
              <Button
                label="Revise"
                variant="onHero"
                size="small"
                onPress={() => router.push({ pathname: '/revision/review', params: scope })}
              />
            )}
          </View>
        </HeroCard>
      )}
      {reservedCount > 0 && (
        <Banner
          tone="neutral"
          icon={Lock}
          title={`${formatCount(reservedCount, 'question')} hidden for now`}
          message="A question stays hidden while it is also in a test that you have yet to submit."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.xs },
  progress: { flex: 1, gap: spacing.sm },
});
