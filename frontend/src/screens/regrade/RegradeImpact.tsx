import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';

export function RegradeImpact({ preview }: { preview: Schemas['RegradePreview'] }): ReactElement {
  const { attemptCount, testCount, raisedCount, loweredCount } = preview;
  const changedCount = raisedCount + loweredCount;
  return (
    <Card>
      <Text role="heading" variant="heroTitle">
        {changedCount === 0 ? 'No score' : formatCount(changedCount, 'score')} will change
      </Text>
      <StatGrid columnCount={3}>
        <StatTile label="Go up" value={formatNumber(raisedCount)} tone="success" />
        <StatTile label="Go down" value={formatNumber(loweredCount)} tone="error" />
        <StatTile label="No change" value={formatNumber(attemptCount - changedCount)} />
      </StatGrid>
      <Text variant="meta" color="textMuted">
        {attemptCount === 0
          ? 'Nobody has submitted this question yet.'
          : `Of ${formatCount(attemptCount, 'submitted attempt')} in ${formatCount(testCount, 'test')}.`}{' '}
        Running and future attempts use the new marking too.
      </Text>
    </Card>
  );
}
