import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { getSeriesQueryOptions } from '@/api/series';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { formatPrice } from '@/lib/format';
import { radii } from '@/theme';

import { SeriesOverview } from './SeriesOverview';
import { findNextTest } from './seriesStatus';
import { SeriesTestList } from './SeriesTestList';

export function SeriesDetailScreen(): ReactElement {
  const { seriesId } = useLocalSearchParams<{ seriesId: string }>();
  const query = useQuery(getSeriesQueryOptions(seriesId));
  const visibleSeries = getVisibleData(query);
  const nextTest = findNextTest(visibleSeries?.tests ?? []);

  function openCheckout(): void {
    router.navigate(`/checkout/${seriesId}`);
  }

  function openTest(test: Schemas['SeriesTest']): void {
    // A running attempt can be finished even after a refund has locked the series.
    if (test.isLocked && test.status !== 'inProgress') openCheckout();
    else router.navigate(`/tests/${test.id}`);
  }

  return (
    <Screen
      header={<ScreenHeader title="Series" />}
      footer={
        nextTest ? (
          <Button
            label={nextTest.status === 'inProgress' ? 'Resume test' : 'Take the next test'}
            onPress={() => openTest(nextTest)}
          />
        ) : (
          visibleSeries?.isLocked && (
            <Button
              label={`Buy for ${formatPrice(visibleSeries.priceInr)}`}
              onPress={openCheckout}
            />
          )
        )
      }
      isScrollable={!visibleSeries}
      isPadded={!visibleSeries}
      onRefresh={query.refetch}
    >
      {visibleSeries ? (
        <SeriesTestList
          tests={visibleSeries.tests}
          header={
            <>
              {query.error ? <StaleDataBanner query={query} /> : null}
              <SeriesOverview series={visibleSeries} />
              {visibleSeries.isLocked && (
                <Banner
                  tone="warning"
                  icon={Lock}
                  title="This is a paid series"
                  message={`One payment of ${formatPrice(visibleSeries.priceInr)} unlocks every test.`}
                />
              )}
            </>
          }
          onOpenTest={openTest}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SeriesDetailSkeleton />} />
      )}
    </Screen>
  );
}

function SeriesDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={132} radius={radii.card} />
      <Skeleton height={134} radius={radii.card} />
      <SkeletonList rowCount={4} rowHeight={72} />
    </>
  );
}
