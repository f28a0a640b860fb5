import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { getRegradeListQueryOptions } from '@/api/regrades';
import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount, formatDate } from '@/lib/format';
import { describeKeyChange } from '@/screens/regrade/regradeWording';

import { ShowMoreButton } from './ShowMoreButton';

export function RegradeHistory({ questionId }: { questionId: string }): ReactElement {
  const query = useInfiniteQuery(getRegradeListQueryOptions(questionId));
  return (
    <QueryView query={query} skeleton={null} isEmpty={({ pages }) => pages[0]?.items.length === 0}>
      {({ pages }) => (
        <>
          <SectionHeader title="Regrades" />
          <RowGroup>
            {pages
              .flatMap((page) => page.items)
              .map((regrade) => (
                <RegradeRow key={regrade.id} regrade={regrade} />
              ))}
          </RowGroup>
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}

function RegradeRow({ regrade }: { regrade: Schemas['Regrade'] }): ReactElement {
  const isCompleted = regrade.status === 'completed';
  const outcome = isCompleted ? `${formatCount(regrade.changedCount, 'score')} changed` : 'Running';
  return (
    <ListRow
      icon={isCompleted ? CircleCheck : RefreshCw}
      tone={isCompleted ? 'success' : 'info'}
      title={describeKeyChange(regrade.change)}
      subtitle={`${formatDate(regrade.createdAt)} · ${outcome}`}
      onPress={() => router.push(`/editor/regrades/${regrade.id}`)}
    />
  );
}
