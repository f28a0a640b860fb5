import type { Schemas } from '@/api/types';
import { formatCount, formatNumber } from '@/lib/format';
import type { Subject } from '@/lib/labels';

export const questionStatusLabels = { published: 'Published', draft: 'Draft' };

export const subjectLabels: Record<Subject, string> = {
  Physics: 'Physics',
  Chemistry: 'Chemistry',
  Mathematics: 'Mathematics',
  Biology: 'Biology',
};

/** `Needs answer, topic`. */
export function formatMissingFields(missingFields: Schemas['MissingField'][]): string {
  return `Needs ${missingFields.join(', ')}`;
}

/** `1 question`, or `1,000+ questions` when the server stopped counting. */
export function formatQuestionCount({ count, isCapped }: Schemas['QuestionCount']): string {
  return isCapped ? `${formatNumber(count)}+ questions` : formatCount(count, 'question');
}

export function getQuestionTitle({ excerpt }: { excerpt: string }): string {
  return excerpt || 'Question with only an image';
}
