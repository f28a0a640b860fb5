import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';

type Props = { icon: IconComponent; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'accent', size = 44 }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
