import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import { formatPercent } from '@/lib/format';
import { spacing, useTheme, type Tone } from '@/theme';

import { ChartFrame, type ChartSelection } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { ChartLayer, DrawInLayer } from './ChartLayer';
import { ChartTooltip } from './ChartTooltip';
import { findNearestIndex, type Position } from './position';
import { layOutTrend, TREND_CHART_HEIGHT, type TrendLayout } from './trendLayout';
import { TrendLine } from './TrendLine';

type TrendPoint = {
  /** 1 is 100%. It can be negative. */
  share: number;
  title: string;
  valueText: string;
  dateText: string;
};

type Props = ChartSelection & { points: TrendPoint[]; tone: Tone; summary: string };

/** A line of percentages in time order, with one selected point. */
export function TrendChart({ points, tone, summary, ...selection }: Props): ReactElement {
  const shares = points.map(({ share }) => share);
  const selected = points[selection.selectedIndex];

  function findIndex({ x }: Position, width: number): number {
    const columns = layOutTrend(shares, width).positions.map((point) => ({ x: point.x, y: 0 }));
    return findNearestIndex(columns, { x, y: 0 });
  }

  return (
    <ChartFrame
      {...selection}
      height={TREND_CHART_HEIGHT}
      summary={summary}
      itemCount={points.length}
      selectionText={
        selected ? `${selected.title}, ${selected.dateText}, ${selected.valueText}` : ''
      }
      findIndex={findIndex}
    >
      {(width) => (
        <TrendPlot
          points={points}
          selectedIndex={selection.selectedIndex}
          tone={tone}
          width={width}
        />
      )}
    </ChartFrame>
  );
}

type PlotProps = Pick<Props, 'points' | 'selectedIndex' | 'tone'> & { width: number };

function TrendPlot({ points, selectedIndex, tone, width }: PlotProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = tones[tone].foreground;
  const layout = layOutTrend(
    points.map(({ share }) => share),
    width,
  );
  const selected = points[selectedIndex];
  const position = layout.positions[selectedIndex];
  return (
    <>
      <TrendAxes layout={layout} points={points} />
      <DrawInLayer width={width} height={TREND_CHART_HEIGHT}>
        <TrendLine positions={layout.positions} zeroY={layout.zeroY} color={color} />
        {position && (
          <>
            <Line
              x1={position.x}
              x2={position.x}
              y1={spacing.xxxl}
              y2={layout.plot.bottom}
              stroke={colors.inputBorder}
              strokeDasharray="2 4"
            />
            <Circle
              cx={position.x}
              cy={position.y}
              r={7}
              fill={color}
              stroke={colors.card}
              strokeWidth={2}
            />
          </>
        )}
      </DrawInLayer>
      {selected && position && (
        <ChartTooltip
          title={selected.title}
          value={selected.valueText}
          xRatio={position.x / width}
        />
      )}
    </>
  );
}

type AxesProps = { layout: TrendLayout; points: TrendPoint[] };

function TrendAxes({ layout: { plot, ticks }, points }: AxesProps): ReactElement {
  const { colors } = useTheme();
  const dateY = plot.bottom + spacing.lg;
  const firstDate = points[0]?.dateText ?? '';
  const lastDate = points.at(-1)?.dateText ?? '';
  return (
    <>
      <ChartLayer width={plot.right} height={TREND_CHART_HEIGHT}>
        {ticks.map(({ share, y }) => (
          <Line
            key={share}
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={share === 0 ? colors.inputBorder : colors.divider}
          />
        ))}
      </ChartLayer>
      {ticks.map(({ share, y }) => (
        <ChartLabel key={share} x={plot.left - 6} y={y} align="right" text={formatPercent(share)} />
      ))}
      {firstDate === lastDate ? (
        <ChartLabel x={(plot.left + plot.right) / 2} y={dateY} text={firstDate} />
      ) : (
        <>
          <ChartLabel x={plot.left} y={dateY} align="left" text={firstDate} />
          <ChartLabel x={plot.right} y={dateY} align="right" text={lastDate} />
        </>
      )}
    </>
  );
}
