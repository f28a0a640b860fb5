import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NotificationBell } from '@/components/navigation/NotificationBell';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/store/authStore';
import { layout, LIMITED_FONT_SCALE, spacing } from '@/theme';

import { getGreeting } from './greeting';

const GREETING_INTERVAL_MS = 60_000;
/** Below this width, at the default font scale, the streak takes the avatar's space. */
const MIN_FULL_WIDTH = 375;

export function HomeHeader({ streakDayCount }: { streakDayCount: number }): ReactElement {
  const { displayName } = useCurrentUser();
  const now = useNow(GREETING_INTERVAL_MS);
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = streakDayCount === 0 || width / fontScale >= MIN_FULL_WIDTH;
  const isLargeText = useIsLargeText();
  const streakLabel = `${streakDayCount}-day streak`;
  return (
    <View style={styles.header}>
      {hasAvatar && !isLargeText && <Avatar name={displayName} size={44} />}
      <View style={styles.text}>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {getGreeting(new Date(now).getHours())}
        </Text>
        <Text
          variant="header"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {displayName}
        </Text>
      </View>
      {streakDayCount > 0 && (
        <Badge
          label={isLargeText ? String(streakDayCount) : streakLabel}
          accessibilityLabel={streakLabel}
          tone="warning"
          icon={Flame}
        />
      )}
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
});
