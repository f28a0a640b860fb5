import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { formatTimeOfDay, toTimeOfDay } from '@/lib/timeOfDay';
import { useCurrentUser } from '@/store/authStore';
import { radii, spacing, useTheme } from '@/theme';

import { describeNotification } from './describeNotification';

type Props = { notification: Schemas['Notification'] };

export function NotificationRow({ notification }: Props): ReactElement {
  const { colors } = useTheme();
  const { role } = useCurrentUser();
  const { icon, tone, title, message, path } = describeNotification(notification, role);
  const { isRead, createdAt } = notification;
  const time = `${formatDate(createdAt)}, ${formatTimeOfDay(toTimeOfDay(createdAt))}`;

  return (
    <Card
      accessibilityLabel={`${isRead ? '' : 'New. '}${title}. ${message} ${time}`}
      onPress={() => router.push(path)}
      style={styles.row}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="row">{title}</Text>
        <Text variant="meta" color="textSecondary" numberOfLines={3}>
          {message}
        </Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'accentText'}>
          {isRead ? time : `New · ${time}`}
        </Text>
      </View>
      {!isRead && <View style={[styles.dot, { backgroundColor: colors.accentText }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xs },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.full },
});
