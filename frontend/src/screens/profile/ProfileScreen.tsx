import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Motif } from '@/components/illustrations/Motif';
import { HeroSheetScreen } from '@/components/navigation/HeroSheetScreen';
import { LinkCodeCard } from '@/components/people/LinkCodeCard';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/config/env';
import { useCurrentUser } from '@/store/authStore';
import { layout, LIMITED_FONT_SCALE, spacing } from '@/theme';

import { AccountRows } from './AccountRows';
import { PeopleRows } from './PeopleRows';
import { PreferenceRows } from './PreferenceRows';
import { ProfileDetailRows } from './ProfileDetailRows';
import { SupportRows } from './SupportRows';

/** A longer name is set smaller, so that its words stay whole beside the avatar. */
const MAX_SHORT_NAME_LENGTH = 20;

function ProfileHero(): ReactElement {
  const { displayName, email } = useCurrentUser();
  return (
    <View style={styles.hero}>
      <Motif name="atom" size={150} opacity={0.2} style={styles.motif} />
      <Avatar name={displayName} size={64} />
      <View style={styles.identity}>
        <Text
          variant={displayName.length > MAX_SHORT_NAME_LENGTH ? 'header' : 'heroTitle'}
          color="onHero"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {displayName}
        </Text>
        <Text variant="meta" color="onHeroMuted">
          {email}
        </Text>
      </View>
    </View>
  );
}

export function ProfileScreen(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <HeroSheetScreen hero={<ProfileHero />} hasTabBar>
      <LinkCodeCard />
      {role === 'student' && <PeopleRows />}
      <ProfileDetailRows />
      <PreferenceRows />
      <SupportRows />
      <AccountRows />
      <Text variant="caption" color="textMuted" align="center">
        Kasoti {APP_VERSION}
      </Text>
    </HeroSheetScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.xxxl,
  },
  motif: { position: 'absolute', top: -spacing.md, right: -spacing.xxxl },
  identity: { flex: 1, gap: 2 },
});
