import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatClock, formatNumber, formatPercent } from '@/lib/format';

export function FigureTiles({ figures }: { figures: Schemas['StrategyFigures'] }): ReactElement {
  return (
    <Card>
      <StatGrid columnCount={2}>
        <StatTile label="Attempt rate" value={formatPercent(figures.attemptRate)} />
        <StatTile label="Accuracy" value={formatPercent(figures.accuracy)} />
        <StatTile label="Time per question" value={formatClock(figures.timePerQuestionSec)} />
        <StatTile
          label="Wrong answers cost"
          value={formatNumber(figures.penaltyMarks)}
          unit={figures.penaltyMarks === 1 ? 'mark' : 'marks'}
        />
      </StatGrid>
    </Card>
  );
}
