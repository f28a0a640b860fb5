import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, opacities, radii, useTheme, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

type Variant = 'neutral' | 'tint' | 'primary' | 'plain' | 'onHero';

type Props = {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  size?: number;
  isDisabled?: boolean;
};

const variantColors: Record<Variant, { content: ColorName; fill?: ColorName }> = {
  neutral: { content: 'text', fill: 'card' },
  tint: { content: 'accentText', fill: 'accentTint' },
  primary: { content: 'onAccent', fill: 'accent' },
  plain: { content: 'textSecondary' },
  onHero: { content: 'onHero', fill: 'heroTrack' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = layout.touchTarget,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = variantColors[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={content} size={20} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: opacities.disabled },
});
