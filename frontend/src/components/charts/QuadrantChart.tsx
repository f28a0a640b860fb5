import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, type ChartSelection } from './ChartFrame';
import { DrawInLayer } from './ChartLayer';
import { ChartMarker, type MarkerStyle } from './ChartMarker';
import { findNearestIndex } from './position';
import { QuadrantAxes, type QuadrantLabels } from './QuadrantAxes';
import {
  layOutQuadrants,
  QUADRANT_CHART_HEIGHT,
  type QuadrantThresholds,
  type QuadrantValue,
} from './quadrantLayout';

type QuadrantPoint = QuadrantValue & { id: string; markerStyle: MarkerStyle; description: string };

type Data = { points: QuadrantPoint[]; thresholds: QuadrantThresholds; labels: QuadrantLabels };

type Props = Data & ChartSelection & { summary: string };

const MARKER_OPACITY = 0.85;
const SELECTION_RING_GAP = 6;

/** A scatter plot of a percentage against a value, in four quadrants, with one selected point. */
export function QuadrantChart({ summary, selectedIndex, onSelect, ...data }: Props): ReactElement {
  const { points, thresholds } = data;
  return (
    <ChartFrame
      height={QUADRANT_CHART_HEIGHT}
      summary={summary}
      itemCount={points.length}
      selectedIndex={selectedIndex}
      selectionText={points[selectedIndex]?.description ?? ''}
      onSelect={onSelect}
      findIndex={(position, width) =>
        findNearestIndex(layOutQuadrants(points, thresholds, width).markers, position)
      }
    >
      {(width) => <QuadrantPlot {...data} selectedIndex={selectedIndex} width={width} />}
    </ChartFrame>
  );
}

type PlotProps = Data & { selectedIndex: number; width: number };

function QuadrantPlot({
  points,
  thresholds,
  labels,
  selectedIndex,
  width,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const layout = layOutQuadrants(points, thresholds, width);
  const selected = layout.markers[selectedIndex];
  return (
    <>
      <QuadrantAxes layout={layout} labels={labels} />
      <DrawInLayer width={width + SELECTION_RING_GAP} height={QUADRANT_CHART_HEIGHT}>
        {points.map(({ id, markerStyle }, index) => {
          const marker = layout.markers[index];
          return (
            marker && <ChartMarker key={id} {...marker} {...markerStyle} opacity={MARKER_OPACITY} />
          );
        })}
        {selected && (
          <Circle
            cx={selected.x}
            cy={selected.y}
            r={Math.sqrt(selected.area / 2) + SELECTION_RING_GAP}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
      </DrawInLayer>
    </>
  );
}
