import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

const MIN_FIELD_WIDTH = 84;

/** Short fields or buttons of equal width on one line, which wraps at a large font scale. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.field, { minWidth: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flex: 1 },
});
