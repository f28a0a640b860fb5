import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

type DrawingColors = { line: string; highlight: string };

const drawings = {
  atom: ({ line, highlight }: DrawingColors) => (
    <>
      {[0, 60, 120].map((angle) => (
        <Ellipse key={angle} cx={50} cy={50} rx={44} ry={16} transform={`rotate(${angle} 50 50)`} />
      ))}
      <Circle cx={50} cy={50} r={6.5} fill={highlight} stroke="none" />
      <Circle cx={94} cy={50} r={3.6} fill={line} stroke="none" />
    </>
  ),
  benzene: ({ line, highlight }: DrawingColors) => (
    <>
      <Path d="M42 20 68 35v30L42 80 16 65V35ZM68 35l13-7.5M68 65l16 9" />
      <Circle cx={42} cy={50} r={15} />
      <Circle cx={87} cy={24} r={7} fill={highlight} stroke="none" />
      <Circle cx={86} cy={75} r={4} fill={line} stroke="none" />
    </>
  ),
  bellCurve: ({ highlight }: DrawingColors) => (
    <>
      <Path d="M66.25 50C71 64 77 75 92 76V80H66.25Z" fill={highlight} stroke="none" />
      <Path d="M14 12v78M6 80h90" strokeOpacity={0.6} />
      <Path d="M14 76C29 75 35 64 39.75 50S47 24 53 24s8.5 12 13.25 26S77 75 92 76" />
    </>
  ),
  helix: ({ line, highlight }: DrawingColors) => (
    <G transform="rotate(35 50 50)">
      <Path d="M33 8c0 21 34 21 34 42S33 71 33 92M67 8c0 21-34 21-34 42s34 21 34 42" />
      <Path d="M34 13h32M39 21h22M37 40h26M37 60h26M39 79h22M34 87h32" strokeOpacity={0.6} />
      <Path d="M33 50h34" stroke={highlight} />
      <Circle cx={67} cy={50} r={5.5} fill={highlight} stroke="none" />
      <Circle cx={33} cy={50} r={3.6} fill={line} stroke="none" />
    </G>
  ),
  stopwatch: ({ highlight }: DrawingColors) => (
    <>
      <Path d="M50 56V31a25 25 0 0 1 21.7 37.5Z" fill={highlight} stroke="none" />
      <Circle cx={50} cy={56} r={34} />
      <Path d="M41 11h18M50 11v11M75 31l7-7M24 56h6M50 76v6" />
    </>
  ),
  overlap: ({ highlight }: DrawingColors) => (
    <>
      <Path d="M50 26.8a28 28 0 0 1 0 46.4a28 28 0 0 1 0-46.4Z" fill={highlight} stroke="none" />
      <Circle cx={34.3} cy={50} r={28} />
      <Circle cx={65.7} cy={50} r={28} />
    </>
  ),
  calendar: ({ highlight }: DrawingColors) => (
    <>
      <Path d="M24 20h52a9 9 0 0 1 9 9v47a9 9 0 0 1-9 9H24a9 9 0 0 1-9-9V29a9 9 0 0 1 9-9Z" />
      <Path d="M15 39h70M33 12v15M67 12v15M28 54h8M46 54h8M64 54h8M28 70h8M46 70h8" />
      <Circle cx={68} cy={70} r={6.5} fill={highlight} stroke="none" />
    </>
  ),
  answerSheet: ({ highlight }: DrawingColors) => (
    <>
      {[1, 2, 0].map((markedColumn, row) =>
        [0, 1, 2].map((column) => (
          <Circle
            key={`${row}-${column}`}
            cx={23 + 27 * column}
            cy={23 + 27 * row}
            r={9}
            {...(column === markedColumn && { fill: highlight, stroke: highlight })}
          />
        )),
      )}
    </>
  ),
};

export type MotifName = keyof typeof drawings;

type Props = { name: MotifName; size: number; opacity?: number; style?: StyleProp<ViewStyle> };

/** White and gold line art, for use on a gradient. */
export function Motif({ name, size, opacity = 1, style }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.motif, { opacity }, style]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G
          fill="none"
          stroke={colors.onHero}
          strokeWidth={size < 48 ? 3 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawings[name]({ line: colors.onHero, highlight: colors.gold })}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { pointerEvents: 'none' },
});
