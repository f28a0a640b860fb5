import { MASTERY_THRESHOLD } from './mastery-thresholds.js';
import type { KnowledgeQuadrant, KnowledgeReport, TopicMastery } from './topic-reports.schemas.js';

/** Without a minimum, a few minutes in a first test would count as a large effort. */
const MIN_TIME_THRESHOLD_MIN = 10;
const SECONDS_PER_MINUTE = 60;

export function buildKnowledgeGraph(topics: TopicMastery[]): Omit<KnowledgeReport, 'attemptCount'> {
  const medianMin = getMedian(topics.map(({ timeSec }) => timeSec)) / SECONDS_PER_MINUTE;
  const timeThresholdSec =
    Math.max(MIN_TIME_THRESHOLD_MIN, Math.round(medianMin)) * SECONDS_PER_MINUTE;
  return {
    masteryThreshold: MASTERY_THRESHOLD,
    timeThresholdSec,
    topics: topics.map((topic) => ({ quadrant: getQuadrant(topic, timeThresholdSec), ...topic })),
  };
}

function getQuadrant(
  { mastery, timeSec }: TopicMastery,
  timeThresholdSec: number,
): KnowledgeQuadrant {
  const isMastered = mastery >= MASTERY_THRESHOLD;
  if (timeSec > timeThresholdSec) {
    return isMastered ? 'effortPaidOff' : 'changeApproach';
  }
  return isMastered ? 'quickWins' : 'needsTime';
}

/** Returns 0 for an empty list. */
function getMedian(values: number[]): number {
  const sorted = values.toSorted((left, right) => left - right);
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? 0) + (sorted[Math.ceil(middleIndex)] ?? 0)) / 2;
}
