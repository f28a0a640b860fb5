import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/format';

export type BulkActionName = Schemas['BulkAction']['action'];

export const bulkActionWording = {
  publish: {
    label: 'Publish',
    outcome: 'published',
    effect:
      'Every complete draft is published. Incomplete ones stay drafts and are listed for you.',
  },
  openForPractice: {
    label: 'Open for practice',
    outcome: 'opened for practice',
    effect:
      'Any student can practise the published ones and read their solutions, and new tests are no longer filled with them.',
  },
  closeForPractice: {
    label: 'Close for practice',
    outcome: 'closed for practice',
    effect: 'Students can then practise them only after sitting a test that has them.',
  },
} satisfies Record<BulkActionName, unknown>;

export function formatBulkOutcome(action: BulkActionName, changedCount: number): string {
  return `${formatCount(changedCount, 'question')} ${bulkActionWording[action].outcome}`;
}
