import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme, type ColorName, type Tone } from '@/theme';

export type IconComponent = LucideIcon;

type Props = { icon: IconComponent; size?: number; color?: ColorName; tone?: Tone };

/** A decorative outline icon. The control that holds it carries the accessible name. */
export function Icon({ icon: Glyph, size = 24, color = 'text', tone }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      strokeWidth={size < 18 ? 2.2 : 1.8}
      color={tone ? tones[tone].foreground : colors[color]}
      style={{ flexShrink: 0 }}
    />
  );
}
