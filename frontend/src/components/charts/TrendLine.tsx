import { area, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { Position } from './position';

type Props = { positions: Position[]; zeroY: number; color: string };

/** With more points, their dots would overlap. */
const MAX_DOT_COUNT = 20;
/** With more points, a line of full width would fill the plot. */
const MAX_BOLD_LINE_POINT_COUNT = 60;

/** The SVG line of a trend, with its shading down to `zeroY`. */
export function TrendLine({ positions, zeroY, color }: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const coordinates = positions.map(({ x, y }): [number, number] => [x, y]);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.26} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path
        d={
          area()
            .y0(zeroY)
            .y1(([, y]) => y)(coordinates) ?? ''
        }
        fill={`url(#${gradientId})`}
      />
      <Path
        d={line()(coordinates) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={positions.length > MAX_BOLD_LINE_POINT_COUNT ? 1 : 2.5}
        strokeLinejoin="round"
      />
      {positions.length <= MAX_DOT_COUNT &&
        positions.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.card} stroke={color} strokeWidth={2} />
        ))}
    </>
  );
}
