import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

type Props = { title?: string; children: ReactNode };

/** Rows on one card, with a divider between them. */
export function RowGroup({ title, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && [styles.divided, { borderColor: colors.divider }]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1 },
});
