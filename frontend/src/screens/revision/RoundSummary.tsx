import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CardScope, getRevisionSummaryQueryOptions } from '@/api/revision';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatDate, formatNumber } from '@/lib/format';
import type { Outcome } from '@/lib/labels';
import { navigateBack } from '@/lib/navigateBack';

type Props = { outcomes: Outcome[]; scope: CardScope; onContinue: () => Promise<void> };

export function RoundSummary({ outcomes, scope, onContinue }: Props): ReactElement {
  const summary = useQuery(getRevisionSummaryQueryOptions(scope)).data;
  const correctCount = outcomes.filter((outcome) => outcome === 'correct').length;
  const hasMoreDue = summary?.dueCount !== 0;
  const nextDueAt = hasMoreDue ? null : summary.nextDueAt;
  return (
    <Screen
      header={<ScreenHeader title="Revision" />}
      footer={
        <>
          {hasMoreDue && <Button label="Keep revising" onPress={onContinue} />}
          <Button
            label="Done"
            variant={hasMoreDue ? 'secondary' : 'primary'}
            onPress={navigateBack}
          />
        </>
      }
    >
      <View style={styles.content}>
        <View>
          <EmptyState
            illustration="done"
            title={hasMoreDue ? 'Round complete' : 'You are all caught up'}
            message={nextDueAt ? `Your next revision is on ${formatDate(nextDueAt)}.` : undefined}
          />
        </View>
        <Card>
          <StatGrid columnCount={3}>
            <StatTile label="Correct" value={formatNumber(correctCount)} tone="success" />
            <StatTile
              label="Missed"
              value={formatNumber(outcomes.length - correctCount)}
              tone="error"
            />
            <StatTile label="Still due" value={formatNumber(summary?.dueCount ?? null)} />
          </StatGrid>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
