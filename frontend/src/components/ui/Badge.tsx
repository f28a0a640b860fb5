import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  accessibilityLabel?: string;
};

/** A small status pill. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon icon={icon} size={13} tone={tone} />}
        <Text aria-label={accessibilityLabel} variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container stretches in a column; the pill keeps the width of its label.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
