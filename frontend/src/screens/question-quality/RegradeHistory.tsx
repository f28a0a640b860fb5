import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { getRegradeListQueryOptions } from '@/api/regrades';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatCount, formatDate } from '@/lib/format';
import { describeKeyChange } from '@/screens/regrade/regradeWording';

export function RegradeHistory({ questionId }: { questionId: string }): ReactElement {
  const query = useInfiniteQuery(getRegradeListQueryOptions(questionId));
  return (
    <PagedList
      query={query}
      getKey={(regrade) => regrade.id}
      renderItem={(regrade) => <RegradeRow regrade={regrade} />}
      skeleton={<SkeletonList rowCount={2} rowHeight={64} />}
      empty={
        <EmptyState
          illustration="tests"
          title="Never regraded"
          message="If the answer is wrong, a regrade corrects it and every score that depends on it."
        />
      }
    />
  );
}

function RegradeRow({ regrade }: { regrade: Schemas['Regrade'] }): ReactElement {
  const isCompleted = regrade.status === 'completed';
  const outcome = isCompleted ? `${formatCount(regrade.changedCount, 'score')} changed` : 'Running';
  return (
    <RowGroup>
      <ListRow
        icon={isCompleted ? CircleCheck : RefreshCw}
        tone={isCompleted ? 'success' : 'info'}
        title={describeKeyChange(regrade.change)}
        subtitle={`${formatDate(regrade.createdAt)} · ${outcome}`}
        onPress={() => router.push(`/editor/regrades/${regrade.id}`)}
      />
    </RowGroup>
  );
}
