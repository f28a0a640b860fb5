import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

type Props = { size?: number; isOnHero?: boolean };

/** Kasoti's mark: the gold streak on a touchstone, drawn as a tick. */
export function BrandMark({ size = 60, isOnHero = true }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={isOnHero ? colors.heroTrack : colors.accent} />
      <Path
        d="M26 53 43 70 75 31"
        fill="none"
        stroke={colors.gold}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
