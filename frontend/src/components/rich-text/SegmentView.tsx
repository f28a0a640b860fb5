import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getUnitSize } from './paragraphLayout';
import type { FormulaSegment } from './richDocument';
import { buildSegmentPath } from './segmentPath';
import { getTextAscent, type TextAppearance } from './textAppearance';

// In segment units. A native Svg clips at its edges, so it extends past the layout box.
const BLEED = 60;
const LINE_GAP = 30;
const SPACE_WIDTH = 62;
/** Thickens the hairlines of the math font to the weight of the text around it. */
const STROKE_WIDTH = 3;

const NATIVE_LINE_HEIGHT_EM = 1.6;
const NATIVE_BASELINE_EM = 1.13;

type Props = { segment: FormulaSegment; appearance: TextAppearance; hasTrailingSpace: boolean };

/** Returns the distance in dp from the top of a segment's view to its baseline. */
export function getSegmentHeight(segment: FormulaSegment, appearance: TextAppearance): number {
  const inkHeight = (segment.ascent + LINE_GAP) * getUnitSize(appearance.fontSize);
  return Math.max(inkHeight, getTextAscent(appearance));
}

/** The view ends at the baseline, which is where flexbox aligns a view without in-flow children. */
export function SegmentView({ segment, appearance, hasTrailingSpace }: Props): ReactElement {
  const { color, glyphs, fontSize } = appearance;
  const { width, ascent, descent, nativeTexts = [] } = segment;
  const unit = getUnitSize(fontSize);
  const height = getSegmentHeight(segment, appearance);
  // react-native-svg truncates a fractional size, which would rescale the drawing.
  const canvasWidth = Math.ceil((width + 2 * BLEED) * unit);
  const canvasHeight = Math.ceil((ascent + descent + 2 * BLEED) * unit);
  const boxStyle = {
    width: width * unit,
    height,
    marginRight: hasTrailingSpace ? SPACE_WIDTH * unit : 0,
    marginBottom: (descent + LINE_GAP) * unit,
  };
  return (
    <View testID="formula-segment" style={[styles.box, boxStyle]}>
      <Svg
        width={canvasWidth}
        height={canvasHeight}
        viewBox={`${-BLEED} ${-ascent - BLEED} ${canvasWidth / unit} ${canvasHeight / unit}`}
        style={[styles.overlay, { left: -BLEED * unit, top: height - (ascent + BLEED) * unit }]}
      >
        <Path
          d={buildSegmentPath(segment, glyphs)}
          fill={color}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
      {nativeTexts.map(({ text, centerX, baselineY, size }, index) => {
        const textWidth = (text.length + 1) * size;
        const textStyle = {
          color,
          fontSize: size * unit,
          lineHeight: size * NATIVE_LINE_HEIGHT_EM * unit,
          width: textWidth * unit,
          left: (centerX - textWidth / 2) * unit,
          top: height + (baselineY - size * NATIVE_BASELINE_EM) * unit,
        };
        return (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.overlay, styles.nativeText, textStyle]}
          >
            {text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  overlay: { position: 'absolute' },
  nativeText: { textAlign: 'center' },
});
