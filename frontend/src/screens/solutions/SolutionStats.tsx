import type { ReactElement } from 'react';

import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatClock, formatNumber, formatPercent, formatSignedNumber } from '@/lib/format';
import { outcomeTones } from '@/lib/labels';

import type { SolutionEntry } from './solutionEntries';

export function SolutionStats({ entry }: { entry: SolutionEntry }): ReactElement {
  const { question, response, cohort } = entry;
  return (
    <StatGrid columnCount={2}>
      <StatTile
        label="Marks"
        value={formatSignedNumber(response.marks)}
        unit={`/ ${formatNumber(question.marksCorrect)}`}
        tone={outcomeTones[response.outcome]}
      />
      <StatTile
        label="Your time"
        value={response.visited ? formatClock(response.timeSec) : 'Not opened'}
      />
      {cohort && <StatTile label="Got it right" value={formatPercent(cohort.correctShare)} />}
      {cohort && <StatTile label="Others’ time" value={formatClock(cohort.medianTimeSec)} />}
    </StatGrid>
  );
}
