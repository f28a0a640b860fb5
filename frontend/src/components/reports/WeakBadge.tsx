import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';

export function WeakBadge({ label = 'Weak' }: { label?: string }): ReactElement {
  return <Badge label={label} tone="error" icon={Flag} />;
}
