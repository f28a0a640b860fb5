import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.inputBorder };
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      haptic
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, boxColors]}>
        {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 7,
  },
  label: { flex: 1 },
});
