import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Cover } from '@/components/illustrations/Cover';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatNumber } from '@/lib/format';

import { DifficultyMixBar } from './DifficultyMixBar';
import { getPriceLabel } from './seriesStatus';

/** The cover and the facts of a series. */
export function SeriesOverview({ series }: { series: Schemas['SeriesSummary'] }): ReactElement {
  return (
    <>
      <Cover item={series} subject={series.mainSubject} />
      <Card>
        <StatGrid>
          <StatTile
            label="Tests done"
            value={formatNumber(series.completedCount)}
            unit={`/ ${formatNumber(series.testCount)}`}
          />
          <StatTile label="Questions" value={formatNumber(series.questionCount)} />
          <StatTile label="Price" value={getPriceLabel(series)} />
        </StatGrid>
        <DifficultyMixBar mix={series.difficultyMix} />
      </Card>
    </>
  );
}
