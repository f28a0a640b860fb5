import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getBlockListQueryOptions, removeBlock } from '@/api/doubts';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { useDoubtAction } from './useDoubtAction';

export function BlockedUsersScreen(): ReactElement {
  const query = useInfiniteQuery(getBlockListQueryOptions());
  return (
    <Screen header={<ScreenHeader title="Blocked users" />} isScrollable={false} isPadded={false}>
      <PagedList
        query={query}
        gap={0}
        getKey={(block) => block.id}
        renderItem={(block) => <BlockRow key={block.id} block={block} />}
        skeleton={<SkeletonList />}
        empty={
          <EmptyState
            illustration="people"
            title="You have not blocked anyone"
            message="If someone bothers you in Doubts, block them from the menu on their post."
          />
        }
      />
    </Screen>
  );
}

function BlockRow({ block: { id, displayName } }: { block: Schemas['DoubtBlock'] }): ReactElement {
  const action = useDoubtAction();
  return (
    <ListRow
      title={displayName}
      leading={<Avatar name={displayName} size={40} />}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label="Unblock"
          accessibilityLabel={`Unblock ${displayName}`}
          isLoading={action.isPending}
          onPress={() =>
            action.mutate({
              sendRequest: () => removeBlock(id),
              successMessage: `${displayName} is unblocked`,
            })
          }
        />
      }
    />
  );
}
