import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { formatSignedNumber } from '@/lib/format';

type Props = {
  shareChange: number;
  /** What the change is measured over, such as "in 8 tests". */
  context: string;
  /** Leaves `context` to screen readers. */
  isCompact?: boolean;
};

/** Tests differ in their maximum, so a change of score is in percentage points of it. */
export function ShareChangeBadge({ shareChange, context, isCompact = false }: Props): ReactElement {
  const points = Math.round(shareChange * 100);
  const changeText = points === 0 ? 'No change' : `${formatSignedNumber(points)}%`;
  const fullText = `${changeText} ${context}`;
  const labels = { label: isCompact ? changeText : fullText, accessibilityLabel: fullText };
  if (points === 0) return <Badge {...labels} />;
  return (
    <Badge
      {...labels}
      tone={points > 0 ? 'success' : 'error'}
      icon={points > 0 ? TrendingUp : TrendingDown}
    />
  );
}
