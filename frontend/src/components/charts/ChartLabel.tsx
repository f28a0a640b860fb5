import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme';

import type { Position } from './position';

type Props = Position & {
  text: string;
  /** The edge of the text that lies at `x`. The text is centred on `y`. */
  align?: 'left' | 'center' | 'right';
  color?: ColorName;
};

const BOX_WIDTH = 160;
const BOX_HEIGHT = 24;
const X_OFFSETS = { left: 0, center: BOX_WIDTH / 2, right: BOX_WIDTH };

/** Text at a point of a chart. Unlike SVG text, it takes the theme's font and the font scale. */
export function ChartLabel({
  x,
  y,
  text,
  align = 'center',
  color = 'textMuted',
}: Props): ReactElement {
  return (
    <View style={[styles.box, { left: x - X_OFFSETS[align], top: y - BOX_HEIGHT / 2 }]}>
      <Text variant="caption" color={color} align={align} maxFontSizeMultiplier={1.15} isTabular>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    pointerEvents: 'none',
  },
});
