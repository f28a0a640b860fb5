import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { openAttemptReport } from '@/lib/attemptNavigation';
import { formatCount } from '@/lib/format';

type Props = { attemptId: string; withinReach: Schemas['ResultInsights']['withinReach'] };

export function WithinReachCard({ attemptId, withinReach }: Props): ReactElement | null {
  const { marks, rushedCount, changedCount } = withinReach;
  if (marks === 0) return null;

  const causes = [
    rushedCount > 0 && formatCount(rushedCount, 'rushed answer'),
    changedCount > 0 && `${formatCount(changedCount, 'answer')} changed from right to wrong`,
  ];
  return (
    <Banner
      tone="warning"
      icon={Lightbulb}
      title={`${formatCount(marks, 'mark was', 'marks were')} within reach`}
      message={`${causes.filter(Boolean).join(' and ')}.`}
      onPress={() => openAttemptReport(attemptId)}
    />
  );
}
