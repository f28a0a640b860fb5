import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/lib/format';

type Props = { series: Schemas['SeriesSummary']; isOpen: boolean; onClose: () => void };

export function PaidSeriesDrawer({ series, isOpen, onClose }: Props): ReactElement {
  return (
    <Drawer
      title="This test is locked"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <Text color="textSecondary">
        {series.title} is a paid series. One payment of {formatPrice(series.priceInr)} unlocks all
        its tests and solutions.
      </Text>
    </Drawer>
  );
}
