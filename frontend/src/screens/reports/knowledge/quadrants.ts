import type { Schemas } from '@/api/types';
import { formatMastery } from '@/components/reports/formatMastery';
import { formatCount, formatDuration } from '@/lib/format';

type KnowledgeTopic = Schemas['KnowledgeTopic'];

export const QUADRANTS: Record<KnowledgeTopic['quadrant'], { label: string; advice: string }> = {
  quickWins: {
    label: 'Quick wins',
    advice: 'Good results for little time. Light revision will do.',
  },
  effortPaidOff: { label: 'Effort paid off', advice: 'The time spent here is earning marks.' },
  needsTime: { label: 'Needs time', advice: 'Comparatively little practice. More should lift it.' },
  changeApproach: {
    label: 'Change approach',
    advice: 'Practice alone isn’t helping. Read the theory and the solutions first.',
  },
};

/** `32% mastery after 1 h 41 min`. */
export function describeProgress({ mastery, timeSec }: KnowledgeTopic): string {
  return `${formatMastery(mastery)} after ${formatDuration(timeSec)}`;
}

/** The text summary of the graph: the number of topics in each quadrant. */
export function describeQuadrants(topics: KnowledgeTopic[]): string {
  const counts = Object.entries(QUADRANTS).map(([quadrant, { label }]) => {
    const topicCount = topics.filter((topic) => topic.quadrant === quadrant).length;
    return `${label}: ${formatCount(topicCount, 'topic')}`;
  });
  return ['Knowledge graph', ...counts].join('. ');
}
