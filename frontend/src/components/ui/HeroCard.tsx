import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Motif } from '@/components/illustrations/Motif';
import { radii, spacing, type Gradient } from '@/theme';

import { GradientFill } from './GradientFill';

type Props = {
  children: ReactNode;
  gradient?: Gradient;
  hasMotif?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The indigo card for a screen's main fact. Its text uses `onHero`, `onHeroMuted` or `gold`. */
export function HeroCard({ children, gradient, hasMotif = false, style }: Props): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <GradientFill colors={gradient} />
      {hasMotif && <Motif name="atom" size={128} opacity={0.26} style={styles.motif} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.card, overflow: 'hidden' },
  motif: { position: 'absolute', top: -20, right: -14 },
});
