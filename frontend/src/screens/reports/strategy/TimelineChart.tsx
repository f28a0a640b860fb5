import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { ChartLayer, DrawInLayer } from '@/components/charts/ChartLayer';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { formatClock, formatDuration } from '@/lib/format';
import { outcomeLabels, outcomeTones } from '@/lib/labels';
import { useTheme } from '@/theme';

import { paceClasses, type PaceOutcome } from './paceClasses';
import {
  findVisitIndex,
  getAxisEndSec,
  layoutBars,
  listTicksSec,
  summarizeTimeline,
  type TimelineBar,
} from './timelineLayout';

type Timeline = Schemas['AttemptTimeline'];
type Props = {
  timeline: Timeline;
  selectedIndex: number | null;
  onSelect: (visitIndex: number) => void;
};

const NAME_HEIGHT = 20;
const TRACK_HEIGHT = 28;
const LANE_HEIGHT = NAME_HEIGHT + TRACK_HEIGHT + 2;
const AXIS_HEIGHT = 20;
const EDGE_LABEL_MARGIN = 20;
const MAX_NAME_LENGTH = 22;

/** In drawing order. Each outcome has its own height, so that colour is not the only cue. */
const OUTCOMES: PaceOutcome[] = ['correct', 'skipped', 'wrong'];
const barHeights: Record<PaceOutcome, number> = { correct: 20, skipped: 12, wrong: TRACK_HEIGHT };

export function TimelineChart({ timeline, selectedIndex, onSelect }: Props): ReactElement {
  const axisEndSec = getAxisEndSec(timeline);
  const plotHeight = timeline.sectionNames.length * LANE_HEIGHT;
  return (
    <>
      <ChartFrame
        height={plotHeight + AXIS_HEIGHT}
        summary={`Timeline. ${summarizeTimeline(timeline)}`}
        itemCount={timeline.visits.length}
        selectedIndex={selectedIndex ?? -1}
        selectionText={describeVisit(timeline, selectedIndex)}
        onSelect={onSelect}
        findIndex={({ x }, width) => findVisitIndex(timeline, (x / width) * axisEndSec * 1000)}
      >
        {(width) => (
          <>
            <DrawInLayer width={width} height={plotHeight}>
              <Lanes timeline={timeline} width={width} />
            </DrawInLayer>
            {selectedIndex !== null && (
              <ChartLayer width={width} height={plotHeight}>
                <Highlight timeline={timeline} visitIndex={selectedIndex} width={width} />
              </ChartLayer>
            )}
            <Labels timeline={timeline} width={width} />
          </>
        )}
      </ChartFrame>
      <ChartLegend
        items={(['correct', 'wrong', 'skipped'] as const).map((outcome) => ({
          label: outcomeLabels[outcome],
          tone: outcomeTones[outcome],
        }))}
      />
    </>
  );
}

type LayerProps = { timeline: Timeline; width: number };

/** Draws one path per outcome, however many visits there are. */
function Lanes({ timeline, width }: LayerProps): ReactElement {
  const { colors, tones } = useTheme();
  const bars = layoutBars(timeline, width);
  return (
    <>
      {timeline.sectionNames.map((_name, index) => (
        <Rect
          key={index}
          y={getTrackTop(index)}
          width={width}
          height={TRACK_HEIGHT}
          rx={4}
          fill={colors.surface}
        />
      ))}
      {OUTCOMES.map((outcome) => (
        <Path
          key={outcome}
          fill={tones[outcomeTones[outcome]].foreground}
          d={bars
            .filter((bar) => bar.outcome === outcome)
            .map(buildBarPath)
            .join('')}
        />
      ))}
    </>
  );
}

function Highlight(props: LayerProps & { visitIndex: number }): ReactElement | null {
  const { timeline, visitIndex, width } = props;
  const { colors } = useTheme();
  const visit = timeline.visits[visitIndex];
  const question = visit && timeline.questions[visit.questionIndex];
  if (!visit || !question) return null;

  const widthPerMs = width / (getAxisEndSec(timeline) * 1000);
  const left = Math.max(1, visit.startMs * widthPerMs - 1.5);
  const right = Math.min(width - 1, visit.endMs * widthPerMs + 1.5);
  return (
    <Rect
      x={left}
      y={getTrackTop(question.sectionIndex) - 1}
      width={right - left}
      height={TRACK_HEIGHT + 2}
      rx={2}
      fill="none"
      stroke={colors.text}
      strokeWidth={2}
    />
  );
}

function Labels({ timeline, width }: LayerProps): ReactElement {
  const axisEndSec = getAxisEndSec(timeline);
  const axisY = timeline.sectionNames.length * LANE_HEIGHT + AXIS_HEIGHT / 2 + 2;
  return (
    <>
      {timeline.sectionNames.map((name, index) => (
        <ChartLabel
          key={index}
          x={0}
          y={getTrackTop(index) - NAME_HEIGHT / 2}
          align="left"
          color="textSecondary"
          text={name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name}
        />
      ))}
      {listTicksSec(axisEndSec).map((tickSec) => {
        const x = (tickSec / axisEndSec) * width;
        const align = x > width - EDGE_LABEL_MARGIN ? 'right' : 'center';
        return tickSec === 0 ? (
          <ChartLabel key={tickSec} x={0} y={axisY} align="left" text="0" />
        ) : (
          <ChartLabel key={tickSec} x={x} y={axisY} align={align} text={formatDuration(tickSec)} />
        );
      })}
    </>
  );
}

function getTrackTop(sectionIndex: number): number {
  return sectionIndex * LANE_HEIGHT + NAME_HEIGHT;
}

function buildBarPath({ sectionIndex, outcome, x, width }: TimelineBar): string {
  const height = barHeights[outcome];
  const y = getTrackTop(sectionIndex) + (TRACK_HEIGHT - height) / 2;
  return `M${x.toFixed(1)} ${y}h${width.toFixed(1)}v${height}h-${width.toFixed(1)}z`;
}

function describeVisit({ visits, questions }: Timeline, visitIndex: number | null): string {
  const visit = visitIndex === null ? undefined : visits[visitIndex];
  const question = visit && questions[visit.questionIndex];
  if (!visit || !question) return 'No visit selected';
  const { label } = paceClasses[question.paceClass];
  return `Question ${question.number} at ${formatClock(visit.startMs / 1000)}, ${label}`;
}
