import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

type Props = {
  name: string;
  size?: number;
  /** By default derived from `name`, so that a person has one colour everywhere. */
  tone?: Tone;
};

const AVATAR_TONES: Tone[] = ['accent', 'physics', 'chemistry', 'biology', 'warning'];

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({ name, size = 44, tone = getNameTone(name) }: Props): ReactElement {
  const { tones } = useTheme();
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Text variant={size >= 56 ? 'stat' : 'header'} tone={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
