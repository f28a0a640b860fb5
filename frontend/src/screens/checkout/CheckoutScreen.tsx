import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getSeriesQueryOptions } from '@/api/series';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

import { CheckoutActions } from './CheckoutActions';
import { OrderDetails } from './OrderDetails';
import { PaymentStatus } from './PaymentStatus';
import { useCheckout } from './useCheckout';

export function CheckoutScreen(): ReactElement {
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
  const query = useQuery(getSeriesQueryOptions(seriesId));
  const checkout = useCheckout(seriesId, getVisibleData(query));

  return (
    <Screen
      header={<ScreenHeader title="Checkout" />}
      footer={checkout && <CheckoutActions checkout={checkout} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CheckoutSkeleton />}>
        {(series) =>
          checkout && checkout.view.kind !== 'order' ? (
            <PaymentStatus series={series} view={checkout.view} />
          ) : (
            <OrderDetails series={series} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CheckoutSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={172} radius={radii.card} />
      <Skeleton height={240} radius={radii.card} />
    </>
  );
}
