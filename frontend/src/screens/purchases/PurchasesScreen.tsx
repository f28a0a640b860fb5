import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { getPurchaseListQueryOptions } from '@/api/purchases';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { restorePurchases } from '@/store/purchases/receiptSubmission';

import { PurchaseCard } from './PurchaseCard';
import { describeRestore, STORE_UNREACHABLE_NOTICE } from './restoreWording';

export function PurchasesScreen(): ReactElement {
  const query = useInfiniteQuery(getPurchaseListQueryOptions());
  return (
    <Screen
      header={<ScreenHeader title="Purchases" />}
      footer={<RestoreControls />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        getKey={(purchase) => purchase.id}
        renderItem={(purchase) => <PurchaseCard purchase={purchase} />}
        skeleton={<SkeletonList rowCount={3} rowHeight={112} />}
        empty={
          <EmptyState
            illustration="tests"
            title="No purchases yet"
            message="Series that you buy will appear here."
            action={{ label: 'Browse series', onPress: () => router.dismissTo('/series') }}
          />
        }
      />
    </Screen>
  );
}

function RestoreControls(): ReactElement {
  const restore = useMutation({ mutationFn: restorePurchases });
  const notice = restore.isError
    ? STORE_UNREACHABLE_NOTICE
    : restore.data && describeRestore(restore.data);
  return (
    <>
      {notice ? (
        <Banner {...notice} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          Paid for a series that is still locked?
        </Text>
      )}
      <Button
        label="Restore purchases"
        variant="secondary"
        icon={RotateCcw}
        isLoading={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
