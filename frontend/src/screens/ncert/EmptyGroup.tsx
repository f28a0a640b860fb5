import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/lib/navigateBack';

/** A chapter or exercise exists only while it has a solution. */
export function EmptyGroup(): ReactElement {
  return (
    <EmptyState
      illustration="book"
      title="Nothing here any more"
      message="These solutions were moved or removed."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
