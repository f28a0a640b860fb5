import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { spacing, useTheme } from '@/theme';

import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;

type Props = { uri: string; label: string; aspectRatio: number; onClose: () => void };

/** Shows an image on the whole screen. Buttons zoom too, for users who cannot pinch. */
export function ImageViewer({ uri, label, aspectRatio, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const imageSize = { width, height: width / aspectRatio };
  const { gesture, animatedStyle, zoomBy } = useZoom(imageSize, viewport);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View style={[{ backgroundColor: colors.figureBackground }, animatedStyle]}>
              <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                contentFit="contain"
                allowDownscaling={false}
                style={imageSize}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <View style={[styles.zoomButtons, { bottom: insets.bottom + spacing.xxl }]}>
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  closeButton: { position: 'absolute', right: spacing.xl },
  zoomButtons: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', gap: spacing.lg },
});
