import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAttempt, useIsSyncStalled } from '@/store/attempts/attemptHooks';
import { useAttemptStore } from '@/store/attempts/attemptStore';
import { listUnsentChanges } from '@/store/attempts/localAttempt';
import { spacing } from '@/theme';

const statuses = {
  synced: { label: 'Saved', icon: CloudCheck, color: 'textMuted' },
  sending: { label: 'Saving…', icon: CloudUpload, color: 'textMuted' },
  deviceOnly: { label: 'Saved on phone', icon: CloudOff, color: 'warning' },
  unsaved: { label: 'Not saved', icon: TriangleAlert, color: 'error' },
} as const;

function useSyncStatus(attemptId: string): keyof typeof statuses {
  const hasUnsentChanges = useAttempt(attemptId, (local) => listUnsentChanges(local).length > 0);
  const hasWriteFailed = useAttemptStore((state) => state.writeFailures[attemptId]);
  const isStalled = useIsSyncStalled(attemptId);
  if (!hasUnsentChanges) return 'synced';
  if (!isStalled) return 'sending';
  return hasWriteFailed ? 'unsaved' : 'deviceOnly';
}

export function SyncStatus({ attemptId }: { attemptId: string }): ReactElement {
  const { label, icon, color } = statuses[useSyncStatus(attemptId)];
  return (
    <View style={styles.status}>
      <Icon icon={icon} size={13} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
