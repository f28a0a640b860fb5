import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTheme } from '@/theme';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** A `refreshControl` that spins for the user's own pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...controlProps }: Props): ReactElement {
  const { colors } = useTheme();
  const { isRunning, runAction } = useExclusiveAction(onRefresh);
  return (
    <RefreshControl
      // On Android the scroll view passes itself and its style through these props.
      {...controlProps}
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}
