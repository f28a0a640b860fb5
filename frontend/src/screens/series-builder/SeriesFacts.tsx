import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Cover } from '@/components/illustrations/Cover';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { formatNumber, formatPrice } from '@/lib/format';
import type { Subject } from '@/lib/labels';

import { StoreProductCard } from './StoreProductCard';

type Props = {
  series: Pick<Schemas['SeriesSummary'], 'title' | 'exam' | 'kind' | 'priceInr' | 'testCount'>;
  /** Null when the server has yet to assign it. */
  productId: string | null;
  subject?: Subject | null;
};

/** The cover, size and price of a series. */
export function SeriesFacts({ series, productId, subject }: Props): ReactElement {
  const { priceInr } = series;
  return (
    <>
      <Cover item={series} subject={subject} />
      <Card>
        <StatGrid columnCount={2}>
          <StatTile label="Tests" value={formatNumber(series.testCount)} />
          <StatTile label="Price" value={formatPrice(priceInr)} />
        </StatGrid>
      </Card>
      {priceInr > 0 &&
        (productId === null ? (
          <Banner
            title="Save to get the store product id"
            message="You then create a product with that id in Google Play and the App Store."
          />
        ) : (
          <StoreProductCard productId={productId} priceInr={priceInr} />
        ))}
    </>
  );
}
