import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { spacing } from '@/theme';

import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

type Props = { illustration: IllustrationName; title: string; message?: string; action?: Action };

export function EmptyState({ illustration, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="section" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 300 },
  button: { minWidth: 160, marginTop: spacing.md },
});
