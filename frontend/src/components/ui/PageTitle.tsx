import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';

import { Text } from './Text';

type Props = { title: string; trailing?: ReactNode };

/** The header of a tab's root screen. */
export function PageTitle({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: layout.touchTarget + 2 * spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
});
