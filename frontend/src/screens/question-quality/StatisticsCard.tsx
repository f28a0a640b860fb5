import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatClock, formatCount, formatPercent } from '@/lib/format';

type Props = { statistics: Schemas['QuestionStatistics'] };

export function StatisticsCard({ statistics }: Props): ReactElement {
  const { attemptCount, answeredCount, correctShare, medianTimeSec } = statistics;
  if (attemptCount === 0) {
    return (
      <Card>
        <Text color="textSecondary">
          Figures appear once a student submits a first attempt with this question.
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <StatGrid columnCount={3}>
        <StatTile label="Answered" value={formatPercent(answeredCount / attemptCount)} />
        <StatTile label="Correct" value={formatPercent(correctShare)} />
        <StatTile label="Median time" value={formatClock(medianTimeSec)} />
      </StatGrid>
      <Text variant="meta" color="textMuted">
        From {formatCount(attemptCount, 'first attempt')}. Correct is the share of those who
        answered.
      </Text>
    </Card>
  );
}
