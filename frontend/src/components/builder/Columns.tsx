import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { spacing } from '@/theme';

type Props = { start: ReactNode; end: ReactNode };

/** Two groups of content: side by side on a tablet, one above the other on a phone. */
export function Columns({ start, end }: Props): ReactElement {
  const isWide = useIsWideScreen();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  column: { flex: 1 },
});
