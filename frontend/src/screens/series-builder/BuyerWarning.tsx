import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

/** Shown before a paid series is unpublished. */
export function BuyerWarning(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="Students who bought it lose access"
      message="They get no refund, and can’t start its tests until you publish it again."
    />
  );
}
