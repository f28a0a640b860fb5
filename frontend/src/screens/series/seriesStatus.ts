import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';

import type { Schemas } from '@/api/types';
import type { BadgeProps } from '@/components/ui/Badge';
import { formatPrice } from '@/lib/format';

type Series = Schemas['SeriesSummary'];
type SeriesTest = Schemas['SeriesTest'];

export function getPriceLabel({ isOwned, priceInr }: Series): string {
  return isOwned ? 'Owned' : formatPrice(priceInr);
}

export function getProgressBadge({ isLocked, completedCount, testCount }: Series): BadgeProps {
  if (isLocked) return { label: 'Locked', tone: 'warning', icon: Lock };
  if (completedCount === 0) return { label: 'Not started', tone: 'info' };
  return {
    label: `${completedCount} of ${testCount} done`,
    tone: completedCount === testCount ? 'success' : 'accent',
    icon: CircleCheck,
  };
}

/** Returns the running test, else the first one that is available and not completed. */
export function findNextTest(tests: SeriesTest[]): SeriesTest | undefined {
  return (
    tests.find((test) => test.status === 'inProgress') ??
    tests.find((test) => test.status === 'available')
  );
}
