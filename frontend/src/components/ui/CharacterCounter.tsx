import type { ReactElement } from 'react';

import { countCharacters, formatNumber } from '@/lib/format';

import { Text } from './Text';

export function CharacterCounter({
  text,
  maxCount,
}: {
  text: string;
  maxCount: number;
}): ReactElement {
  const count = countCharacters(text);
  return (
    <Text variant="meta" color={count > maxCount ? 'error' : 'textMuted'} isTabular>
      {formatNumber(count)} / {formatNumber(maxCount)}
    </Text>
  );
}
