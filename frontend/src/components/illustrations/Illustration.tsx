import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { illustrationDrawings } from './illustrationDrawings';

export type IllustrationName = keyof typeof illustrationDrawings;

type Props = { name: IllustrationName; width?: number };

/** Line art for empty and error states, in the theme's colours. */
export function Illustration({ name, width = 176 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={(width * 130) / 160} viewBox="0 0 160 130">
      <Circle cx={80} cy={65} r={60} fill={colors.accentTint} />
      <G
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M141 20v10m-5-5h10" stroke={colors.gold} />
        <Circle cx={14} cy={96} r={3} strokeOpacity={0.5} />
        {illustrationDrawings[name]({
          paper: colors.surface,
          gold: colors.gold,
          ink: colors.heroInk,
        })}
      </G>
    </Svg>
  );
}
