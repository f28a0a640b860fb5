import { describe, expect, it } from 'vitest';

import { buildKnowledgeGraph } from './knowledge-graph.js';
import type { TopicMastery } from './topic-reports.schemas.js';

function buildTopic(timeMin: number, mastery: number = 1): TopicMastery {
  const names = { id: 'id', name: 'Torque', chapter: 'Rotation', subject: 'Physics' } as const;
  return { ...names, mastery, isWeak: false, answeredCount: 1, timeSec: timeMin * 60 };
}

describe('buildKnowledgeGraph', () => {
  it.each([
    { timesMin: [200, 12, 30], expectedMin: 30 },
    { timesMin: [200, 12, 20, 30], expectedMin: 25 },
    { timesMin: [20.4], expectedMin: 20 },
    { timesMin: [1, 2, 3], expectedMin: 10 },
    { timesMin: [], expectedMin: 10 },
  ])('divides times of $timesMin minutes at $expectedMin', ({ timesMin, expectedMin }) => {
    const { timeThresholdSec } = buildKnowledgeGraph(timesMin.map((time) => buildTopic(time)));

    expect(timeThresholdSec).toBe(expectedMin * 60);
  });

  it.each([
    { timeMin: 10, mastery: 0.5, expected: 'quickWins' },
    { timeMin: 10.1, mastery: 0.5, expected: 'effortPaidOff' },
    { timeMin: 10, mastery: 0.49, expected: 'needsTime' },
    { timeMin: 10.1, mastery: 0.49, expected: 'changeApproach' },
  ])(
    'puts mastery $mastery after $timeMin minutes in $expected',
    ({ timeMin, mastery, expected }) => {
      const { topics } = buildKnowledgeGraph([buildTopic(timeMin, mastery)]);

      expect(topics[0]?.quadrant).toBe(expected);
    },
  );
});
