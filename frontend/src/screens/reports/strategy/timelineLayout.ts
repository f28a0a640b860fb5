import type { Schemas } from '@/api/types';
import { formatCount, formatDuration } from '@/lib/format';

import { paceClasses, type PaceOutcome } from './paceClasses';

type Timeline = Schemas['AttemptTimeline'];

export type TimelineBar = { sectionIndex: number; outcome: PaceOutcome; x: number; width: number };

const MIN_BAR_WIDTH = 1;
const BAR_GAP = 0.75;
const MAX_TICK_COUNT = 4;
const TICK_STEPS_SEC = [1, 2, 5, 10, 15, 60, 120, 300, 600, 900, 1800, 3600];

/** Spans the whole test, unless the student left so early that the bars would be squeezed. */
export function getAxisEndSec({ durationSec, timeUsedSec, visits }: Timeline): number {
  const lastEndMs = visits.reduce((latest, { endMs }) => Math.max(latest, endMs), 0);
  const usedSec = Math.max(1, timeUsedSec, lastEndMs / 1000);
  return usedSec >= durationSec * 0.75 ? durationSec : usedSec;
}

export function listTicksSec(axisEndSec: number): number[] {
  const stepSec = TICK_STEPS_SEC.find((step) => axisEndSec / step <= MAX_TICK_COUNT) ?? axisEndSec;
  return Array.from(
    { length: Math.floor(axisEndSec / stepSec) + 1 },
    (_, index) => index * stepSec,
  );
}

/** Visits that start in one pixel column and look alike become one bar, which bounds the drawing. */
export function layoutBars(timeline: Timeline, chartWidth: number): TimelineBar[] {
  const widthPerMs = chartWidth / (getAxisEndSec(timeline) * 1000);
  const barsByCell = new Map<string, TimelineBar>();
  for (const { questionIndex, startMs, endMs } of timeline.visits) {
    const question = timeline.questions[questionIndex];
    if (!question) continue;
    const { sectionIndex } = question;
    const { outcome } = paceClasses[question.paceClass];
    const x = Math.min(startMs * widthPerMs, chartWidth - MIN_BAR_WIDTH);
    const width = Math.max(MIN_BAR_WIDTH, (endMs - startMs) * widthPerMs - BAR_GAP);
    const cell = `${sectionIndex} ${outcome} ${Math.floor(x)}`;
    if (width > (barsByCell.get(cell)?.width ?? 0)) {
      barsByCell.set(cell, { sectionIndex, outcome, x, width });
    }
  }
  return [...barsByCell.values()];
}

/** Returns the index of the visit that holds `timeMs`, or else of the nearest one. */
export function findVisitIndex({ visits }: Timeline, timeMs: number): number {
  const distancesMs = visits.map(({ startMs, endMs }) =>
    Math.max(startMs - timeMs, timeMs - endMs, 0),
  );
  return distancesMs.indexOf(distancesMs.reduce((least, next) => Math.min(least, next), Infinity));
}

export function summarizeTimeline({ visits, questions }: Timeline): string {
  const formatTimeOn = (outcome: PaceOutcome): string =>
    formatDuration(
      questions
        .filter(({ paceClass }) => paceClasses[paceClass].outcome === outcome)
        .reduce((sum, { timeSec }) => sum + timeSec, 0),
    );
  return (
    `${formatCount(visits.length, 'visit')}: ${formatTimeOn('correct')} on correct answers, ` +
    `${formatTimeOn('wrong')} on wrong ones and ${formatTimeOn('skipped')} on skipped questions.`
  );
}
