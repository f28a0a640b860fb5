import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ChipRow } from '@/components/ui/ChipRow';

import { ScoreTrendCard } from './ScoreTrendCard';

type ScoreTrend = Schemas['ScoreTrend'];

function getTrendName({ subject }: ScoreTrend): string {
  return subject ?? 'Overall';
}

/** The overall trend, or that of the chosen subject. */
export function ScoreTrends({ trends }: { trends: ScoreTrend[] }): ReactElement | null {
  const [chosenName, setChosenName] = useState<string>();
  const trend = trends.find((candidate) => getTrendName(candidate) === chosenName) ?? trends[0];
  if (!trend) return null;
  // With one subject, its trend is the overall one.
  const hasSeveralSubjects = trends.filter(({ subject }) => subject !== null).length > 1;
  return (
    <>
      {hasSeveralSubjects && (
        <ChipRow
          isInsideGutter
          options={trends.map(getTrendName).map((name) => ({ value: name, label: name }))}
          value={getTrendName(trend)}
          onChange={setChosenName}
        />
      )}
      {/* Another subject or a new attempt selects the latest point again. */}
      <ScoreTrendCard key={`${trend.subject} ${trend.points.length}`} trend={trend} />
    </>
  );
}
