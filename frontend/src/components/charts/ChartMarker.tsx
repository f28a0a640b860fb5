import { symbol, symbolCircle, symbolDiamond2, symbolSquare, symbolTriangle } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme, type Tone } from '@/theme';

import type { Position } from './position';

const SYMBOL_TYPES = {
  circle: symbolCircle,
  square: symbolSquare,
  triangle: symbolTriangle,
  diamond: symbolDiamond2,
};

export type MarkerStyle = { tone: Tone; shape?: keyof typeof SYMBOL_TYPES };

type Props = Position & MarkerStyle & { area: number; opacity?: number };

/** An SVG symbol with rounded corners. Its shape tells series apart without colour. */
export function ChartMarker({ x, y, tone, shape = 'circle', area, opacity }: Props): ReactElement {
  const color = useTheme().tones[tone].foreground;
  return (
    <Path
      d={symbol(SYMBOL_TYPES[shape], area)() ?? undefined}
      transform={`translate(${x} ${y})`}
      fill={color}
      stroke={color}
      strokeWidth={3}
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}
