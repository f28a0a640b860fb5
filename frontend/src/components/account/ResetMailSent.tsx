import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

export function ResetMailSent({ message }: { message: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconDisc icon={MailCheck} tone="success" size={88} />
      <Text variant="title" role="heading" align="center">
        Check your email
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Text variant="meta" color="textMuted" align="center">
        The link works once, for one hour. If you cannot find it, look in your spam folder.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  message: { alignSelf: 'stretch' },
});
