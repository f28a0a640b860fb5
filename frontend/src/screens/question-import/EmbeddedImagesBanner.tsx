import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

export function EmbeddedImagesBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Pictures in the sheet are left out"
      message="To keep them, put them in a ZIP with the sheet and name them in the image column."
    />
  );
}
