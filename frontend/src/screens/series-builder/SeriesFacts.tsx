import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Cover } from '@/components/illustrations/Cover';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatPrice } from '@/lib/format';
import type { Subject } from '@/lib/labels';

type Props = {
  series: Pick<
    Schemas['SeriesSummary'],
    'title' | 'exam' | 'kind' | 'priceInr' | 'storeProductId' | 'testCount'
  >;
  subject?: Subject | null;
};

/** The cover, size and price of a series. */
export function SeriesFacts({ series, subject }: Props): ReactElement {
  const { priceInr, storeProductId } = series;
  return (
    <>
      <Cover item={series} subject={subject} />
      <Card>
        <StatGrid columnCount={2}>
          <StatTile label="Tests" value={formatNumber(series.testCount)} />
          <StatTile label="Price" value={formatPrice(priceInr)} />
        </StatGrid>
        {storeProductId !== null && (
          <Text variant="meta" color="textMuted">
            Store product: {storeProductId}
          </Text>
        )}
      </Card>
      {priceInr > 0 && storeProductId === null && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Students can’t buy this series"
          message="A paid series needs a store product id."
        />
      )}
    </>
  );
}
