import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { layout, opacities, radii, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'onHero';

type Props = {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: Variant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const variantColors: Record<Variant, { content: ColorName; fill?: ColorName; border?: ColorName }> =
  {
    primary: { content: 'onAccent', fill: 'accent' },
    secondary: { content: 'accentText', fill: 'accentTint' },
    outline: { content: 'text', border: 'divider' },
    ghost: { content: 'accentText' },
    danger: { content: 'background', fill: 'error' },
    onHero: { content: 'heroInk', fill: 'onHero' },
  };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { isRunning, runAction } = useExclusiveAction(onPress);
  const isBusy = isLoading || isRunning;
  const { content, fill, border } = variantColors[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon icon={icon} color={content} size={size === 'small' ? 16 : 20} />}
        <Text
          variant={size === 'small' ? 'label' : 'header'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radii.full },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  small: { minHeight: layout.touchTarget, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
