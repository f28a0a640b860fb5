import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { ChartMarker, type MarkerStyle } from './ChartMarker';

type Props = { items: (MarkerStyle & { label: string })[] };

const MARKER_BOX_SIZE = 14;
const MARKER_AREA = 28;

export function ChartLegend({ items }: Props): ReactElement {
  const center = MARKER_BOX_SIZE / 2;
  return (
    <View style={styles.legend}>
      {items.map(({ label, ...markerStyle }) => (
        <View key={label} style={styles.item}>
          <Svg width={MARKER_BOX_SIZE} height={MARKER_BOX_SIZE}>
            <ChartMarker {...markerStyle} x={center} y={center} area={MARKER_AREA} />
          </Svg>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
