import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme';

import type { PaletteState } from './paletteState';

type Props = { state: PaletteState; size: number; value?: number };

const ANSWERED_PATH = 'M0 40V16L13 0h14l13 16v24z';
const NOT_ANSWERED_PATH = 'M0 0v24l13 16h14l13-16V0z';
const LARGE_SIZE = 36;

function Outline({ state }: { state: PaletteState }): ReactElement {
  const { colors } = useTheme();
  if (state === 'answered') return <Path d={ANSWERED_PATH} fill={colors.paletteAnswered} />;
  if (state === 'notAnswered') {
    return <Path d={NOT_ANSWERED_PATH} fill={colors.paletteNotAnswered} />;
  }
  if (state === 'notVisited') return <Rect width={40} height={40} rx={10} fill={colors.divider} />;
  return (
    <>
      <Circle cx={20} cy={20} r={20} fill={colors.paletteMarked} />
      {state === 'answeredAndMarked' && (
        <Circle
          cx={33}
          cy={33}
          r={6.25}
          fill={colors.paletteAnsweredDot}
          stroke={colors.onAccent}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}

/** The exam's shape for a question state, around a question number or a count. */
export function PaletteShape({ state, size, value }: Props): ReactElement {
  return (
    <View style={[styles.shape, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 40 40">
          <Outline state={state} />
        </Svg>
      </View>
      <Text
        variant={size >= LARGE_SIZE ? 'row' : 'caption'}
        color={state === 'notVisited' ? 'text' : 'onAccent'}
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center' },
  value: { fontWeight: '700' },
});
