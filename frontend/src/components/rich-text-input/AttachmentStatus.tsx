import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { ImageAttachment } from '@/hooks/useImageAttachment';
import { spacing, useTheme } from '@/theme';

type Props = { attachment: ImageAttachment };

/** The progress or failure of an image attachment. Renders nothing while it is idle. */
export function AttachmentStatus({ attachment }: Props): ReactElement | null {
  const { colors } = useTheme();
  const { state, retryUpload } = attachment;

  switch (state.status) {
    case 'idle':
      return null;
    case 'picking':
    case 'uploading':
      return (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator color={colors.accentText} />
          <Text variant="meta" color="textSecondary">
            {state.status === 'picking' ? 'Preparing image…' : 'Uploading image…'}
          </Text>
        </View>
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={ImageOff}
          title="Photo access is off"
          message="You can carry on with text only, or allow photos in Settings."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          title="Image not added"
          message={state.message}
          action={state.canRetry ? { label: 'Retry', onPress: retryUpload } : undefined}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
