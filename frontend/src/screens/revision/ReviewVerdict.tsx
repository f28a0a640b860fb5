import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/lib/format';
import { outcomeLabels, outcomeTones } from '@/lib/labels';

export function ReviewVerdict({
  solution,
}: {
  solution: Schemas['RevisionSolution'];
}): ReactElement {
  const { dueAt, correctStreak, requiredStreak } = solution.card;
  const { outcome } = solution.response;
  if (dueAt === null) {
    const message = `Right ${requiredStreak} times in a row. It will not be asked again.`;
    return <Banner tone="success" icon={CircleCheck} title="Mistake fixed" message={message} />;
  }
  const nextReview = `You will meet it again on ${formatDate(dueAt)}.`;
  if (outcome === 'correct') {
    const title = `Correct · ${correctStreak} of ${requiredStreak} to fix it`;
    return <Banner tone="success" icon={CircleCheck} title={title} message={nextReview} />;
  }
  const title = outcome === 'skipped' ? 'Here is the answer' : outcomeLabels[outcome];
  return (
    <Banner tone={outcomeTones[outcome]} icon={RotateCcw} title={title} message={nextReview} />
  );
}
