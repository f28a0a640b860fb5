import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { Skeleton } from './Skeleton';

type Props = { rowCount?: number; rowHeight?: number };

/** The loading shape of `ListRow`s: a disc beside two lines. */
export function SkeletonList({ rowCount = 5, rowHeight = 56 }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          <Skeleton width={40} height={40} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
