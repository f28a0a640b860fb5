import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/illustrations/BrandMark';
import { Motif } from '@/components/illustrations/Motif';
import { HeroSheetScreen } from '@/components/navigation/HeroSheetScreen';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useAuthStore } from '@/store/authStore';
import { spacing } from '@/theme';

import { SignInForm } from './SignInForm';

/** Below this window height the hero shrinks, so that the Sign in button shows without scrolling. */
const COMPACT_WINDOW_HEIGHT = 720;

function SignInHero(): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={isCompact ? styles.compactHero : styles.hero}>
      <Motif name="atom" size={isCompact ? 120 : 160} opacity={0.3} style={styles.atom} />
      {!isCompact && <Motif name="benzene" size={104} opacity={0.3} style={styles.benzene} />}
      {!isCompact && <Motif name="bellCurve" size={96} opacity={0.3} style={styles.bellCurve} />}
      <BrandMark size={isCompact ? 44 : 60} />
      <Text
        variant="display"
        color="onHero"
        role="heading"
        style={isCompact ? undefined : styles.name}
      >
        Kasoti
      </Text>
      <Text variant="question" color="onHero" style={styles.tagline}>
        Sit the real exam, long before exam day.
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const isSessionExpired = useAuthStore((state) => state.isExpired);
  return (
    <HeroSheetScreen hero={<SignInHero />}>
      {isSessionExpired && (
        <Banner
          tone="info"
          title="You were signed out"
          message="Sign in again to continue. Any answers you gave are saved on this phone."
        />
      )}
      <SignInForm />
    </HeroSheetScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.xxl, paddingTop: 56, paddingBottom: 84, gap: spacing.xs },
  compactHero: { padding: spacing.xxl, gap: spacing.xs },
  name: { marginTop: spacing.xxl },
  tagline: { maxWidth: 240 },
  atom: { position: 'absolute', top: spacing.xl, right: -spacing.xl },
  benzene: { position: 'absolute', bottom: 36, right: 0 },
  bellCurve: { position: 'absolute', bottom: -spacing.xs, left: '40%' },
});
