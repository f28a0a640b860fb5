import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import type { ChartSelection } from '@/components/charts/ChartFrame';
import { ChartLegend } from '@/components/charts/ChartLegend';
import type { MarkerStyle } from '@/components/charts/ChartMarker';
import { QuadrantChart } from '@/components/charts/QuadrantChart';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Subject } from '@/lib/labels';

import { describeProgress, describeQuadrants, QUADRANTS } from './quadrants';

type Props = ChartSelection & { report: Schemas['KnowledgeReport'] };

const SECONDS_PER_MINUTE = 60;

const SUBJECT_MARKERS: Record<Subject, MarkerStyle & { label: Subject }> = {
  Physics: { label: 'Physics', tone: 'physics', shape: 'circle' },
  Chemistry: { label: 'Chemistry', tone: 'chemistry', shape: 'diamond' },
  Mathematics: { label: 'Mathematics', tone: 'mathematics', shape: 'square' },
  Biology: { label: 'Biology', tone: 'biology', shape: 'triangle' },
};

const CHART_LABELS = {
  topLeft: QUADRANTS.quickWins.label,
  topRight: QUADRANTS.effortPaidOff.label,
  bottomLeft: QUADRANTS.needsTime.label,
  bottomRight: QUADRANTS.changeApproach.label,
  valueAxis: 'Minutes practised',
};

export function KnowledgeGraphCard({ report, ...selection }: Props): ReactElement {
  const { topics, masteryThreshold, timeThresholdSec } = report;
  const points = topics.map((topic) => ({
    id: topic.id,
    value: topic.timeSec / SECONDS_PER_MINUTE,
    share: topic.mastery,
    weight: topic.answeredCount,
    markerStyle: SUBJECT_MARKERS[topic.subject],
    description: `${topic.name}, ${describeProgress(topic)}, ${QUADRANTS[topic.quadrant].label}`,
  }));
  const legendItems = Object.values(SUBJECT_MARKERS).filter(({ label }) =>
    topics.some(({ subject }) => subject === label),
  );
  return (
    <Card>
      <Text role="heading" variant="header">
        Mastery against time practised
      </Text>
      <QuadrantChart
        {...selection}
        points={points}
        thresholds={{ value: timeThresholdSec / SECONDS_PER_MINUTE, share: masteryThreshold }}
        labels={CHART_LABELS}
        summary={describeQuadrants(topics)}
      />
      <ChartLegend items={legendItems} />
    </Card>
  );
}
