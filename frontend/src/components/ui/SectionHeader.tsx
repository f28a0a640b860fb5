import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './action';
import { Text } from './Text';
import { TextLink } from './TextLink';

type Props = { title: string; action?: Action };

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
