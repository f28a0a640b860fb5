import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { unreadCountQueryOptions } from '@/api/notifications';
import { IconButton } from '@/components/ui/IconButton';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { radii, useTheme } from '@/theme';

/** Opens the inbox. It belongs in the header of each role's first tab. */
export function NotificationBell(): ReactElement {
  const { colors } = useTheme();
  const { data, refetch } = useQuery(unreadCountQueryOptions);
  const unreadCount = data?.unreadCount ?? 0;
  useRefetchOnFocus(refetch);

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => router.push('/notifications')}
      />
      {unreadCount > 0 && (
        <View style={[styles.dot, { backgroundColor: colors.error, borderColor: colors.card }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
