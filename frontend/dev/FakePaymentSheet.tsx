import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/lib/format';

import { SLOW_PAYMENT_SEC, usePaymentSheetStore } from './fakeBilling';

export function FakePaymentSheet(): ReactElement | null {
  const { isOpen, offer, choose } = usePaymentSheetStore();
  if (!offer || !choose) return null;
  return (
    <Drawer
      title="Test payment"
      isOpen={isOpen}
      onClose={() => choose('cancel')}
      headerAction={{ label: 'Cancel', onPress: () => choose('cancel') }}
      footer={<Button label="Pay successfully" onPress={() => choose('succeed')} />}
    >
      <Text color="textSecondary">
        {offer.title}, {formatPrice(offer.priceInr)}. Development only: no money is taken.
      </Text>
      <RowGroup title="Other outcomes">
        <ListRow
          icon={Timer}
          tone="accent"
          title="Pay slowly"
          subtitle={`Pending for ${SLOW_PAYMENT_SEC} seconds`}
          onPress={() => choose('succeedLater')}
        />
        <ListRow
          icon={Hourglass}
          tone="warning"
          title="Stay pending"
          subtitle="Fails after 30 minutes"
          onPress={() => choose('stayPending')}
        />
        <ListRow icon={CircleX} tone="error" title="Decline" onPress={() => choose('fail')} />
      </RowGroup>
    </Drawer>
  );
}
