import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';

import { formatNumber, formatPercent } from '@/lib/format';
import { spacing, useTheme } from '@/theme';

import { ChartLabel } from './ChartLabel';
import { ChartLayer } from './ChartLayer';
import { QUADRANT_CHART_HEIGHT, type QuadrantLayout } from './quadrantLayout';

export type QuadrantLabels = {
  topLeft: string;
  topRight: string;
  bottomLeft: string;
  bottomRight: string;
  valueAxis: string;
};

type Props = { layout: QuadrantLayout; labels: QuadrantLabels };

const CORNER_INSET = { x: 6, y: 14 };

/** The four labelled quadrants, the best one top left and the worst one bottom right. */
export function QuadrantAxes({ layout, labels }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { plot, center, valueTicks, shareTicks } = layout;
  const size = { width: center.x - plot.left, height: center.y - plot.top };
  const left = { x: plot.left + CORNER_INSET.x, align: 'left', color: 'textSecondary' } as const;
  const right = { x: plot.right - CORNER_INSET.x, align: 'right', color: 'textSecondary' } as const;
  const topY = plot.top + CORNER_INSET.y;
  const bottomY = plot.bottom - CORNER_INSET.y;
  return (
    <>
      <ChartLayer width={plot.right} height={QUADRANT_CHART_HEIGHT}>
        <Rect {...size} x={plot.left} y={plot.top} fill={tones.success.tint} />
        <Rect {...size} x={center.x} y={plot.top} fill={colors.surface} />
        <Rect {...size} x={plot.left} y={center.y} fill={colors.surface} />
        <Rect {...size} x={center.x} y={center.y} fill={tones.error.tint} />
        <Line x1={plot.left} x2={plot.right} y1={center.y} y2={center.y} stroke={colors.divider} />
        <Line x1={center.x} x2={center.x} y1={plot.top} y2={plot.bottom} stroke={colors.divider} />
      </ChartLayer>
      <ChartLabel {...left} y={topY} text={labels.topLeft} />
      <ChartLabel {...right} y={topY} text={labels.topRight} />
      <ChartLabel {...left} y={bottomY} text={labels.bottomLeft} />
      <ChartLabel {...right} y={bottomY} text={labels.bottomRight} />
      {shareTicks.map(({ share, y }) => (
        <ChartLabel key={share} x={plot.left - 6} y={y} align="right" text={formatPercent(share)} />
      ))}
      {valueTicks.map(({ value, x }) => (
        <ChartLabel key={value} x={x} y={plot.bottom + spacing.md} text={formatNumber(value)} />
      ))}
      <ChartLabel x={center.x} y={plot.bottom + spacing.xxxl} text={labels.valueAxis} />
    </>
  );
}
