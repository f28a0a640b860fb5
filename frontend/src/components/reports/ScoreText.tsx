import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';

type Props = { score: number; maxScore: number; variant: 'stat' | 'header' };

/** `187 / 300`, with a quiet maximum. */
export function ScoreText({ score, maxScore, variant }: Props): ReactElement {
  return (
    <Text variant={variant} isTabular>
      {formatNumber(score)}
      <Text variant="meta" color="textMuted">
        {` / ${formatNumber(maxScore)}`}
      </Text>
    </Text>
  );
}
