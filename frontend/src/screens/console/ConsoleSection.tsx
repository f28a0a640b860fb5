import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme';

type Props = { title: string; action?: Action; children: ReactNode };

export function ConsoleSection({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
