import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { CardScope } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ProgressHero } from '@/components/ui/ProgressHero';
import { formatCount, formatDate, formatNumber } from '@/lib/format';

type Props = { summary: Schemas['RevisionSummary']; scope: CardScope };

export function NotebookSummary({ summary, scope }: Props): ReactElement {
  const { dueCount, scheduledCount, fixedCount, reservedCount, nextDueAt } = summary;
  const mistakeCount = dueCount + scheduledCount + fixedCount;
  const idleTitle = nextDueAt ? `Next on ${formatDate(nextDueAt)}` : 'All fixed';
  const reviseAction = {
    label: 'Revise',
    onPress: () => router.push({ pathname: '/revision/review', params: scope }),
  };
  return (
    <>
      {mistakeCount > 0 && (
        <ProgressHero
          overline={dueCount > 0 ? 'Due for revision' : 'Nothing due'}
          title={dueCount > 0 ? formatCount(dueCount, 'mistake') : idleTitle}
          status={`${formatNumber(fixedCount)} of ${formatNumber(mistakeCount)} fixed`}
          progress={fixedCount / mistakeCount}
          progressLabel="Mistakes fixed"
          action={dueCount > 0 ? reviseAction : undefined}
        />
      )}
      {reservedCount > 0 && (
        <Banner
          tone="neutral"
          icon={Lock}
          title={`${formatCount(reservedCount, 'question')} hidden for now`}
          message="A question stays hidden while it is also in a test that you have yet to submit."
        />
      )}
    </>
  );
}
