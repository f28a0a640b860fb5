import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/theme';

import type { Action } from './action';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A text-only command. Its 44 dp target overlaps its neighbours' margins and adds no height. */
export function TextLink({ label, onPress }: Action): ReactElement {
  return (
    <PressableScale onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: layout.touchTarget, paddingVertical: 13, marginVertical: -13 },
});
