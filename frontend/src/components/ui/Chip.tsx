import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** `radio` for one of several exclusive chips, `checkbox` for an independent one. */
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, icon, role = 'checkbox' }: Props): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      haptic
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.card }]}>
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: layout.touchTarget,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
