import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { use, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getServices } from '@/services';
import { layout, radii, spacing, useTheme } from '@/theme';

import { ImageSourceContext } from './ImageSourceContext';
import { ImageViewer } from './ImageViewer';
import { ImageZoomContext } from './ImageZoomContext';
import { getImageLabel } from './richDocument';

const MAX_IMAGE_HEIGHT = 320;
const MIN_TILE_WIDTH = 96;

type Props = {
  /** Relative to the address of the server. */
  url: string;
  width: number;
  height: number;
  description?: string;
};

/** An uploaded image on a white tile, which keeps a black figure readable in the dark theme. */
export function ZoomableImage({ url, description, ...size }: Props): ReactElement {
  const uri = use(ImageSourceContext)(url) ?? getServices().apiUrl + url;
  // The key resets the loading state when a downloaded file replaces the server's URL.
  return <ImageTile key={uri} uri={uri} label={getImageLabel(description)} {...size} />;
}

type TileProps = { uri: string; label: string; width: number; height: number };

function ImageTile({ uri, label, width, height }: TileProps): ReactElement {
  const { colors } = useTheme();
  const isZoomable = use(ImageZoomContext);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (status === 'failed') return <ImageFailure onRetry={() => setStatus('loading')} />;

  const aspectRatio = width / height;
  const tileWidth = Math.max(
    MIN_TILE_WIDTH,
    Math.min(width, MAX_IMAGE_HEIGHT * aspectRatio) + 2 * spacing.sm,
  );
  const tileStyle = [
    styles.tile,
    { maxWidth: tileWidth, backgroundColor: colors.figureBackground, borderColor: colors.divider },
  ];
  const figure = (
    <>
      <Image
        testID="figure-image"
        source={{ uri }}
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={[styles.image, { aspectRatio }]}
      />
      {status === 'loading' && (
        <ActivityIndicator color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
  if (!isZoomable) return <View style={tileStyle}>{figure}</View>;

  return (
    <View>
      <PressableScale
        aria-label={`${label}. Zoom in`}
        aria-busy={status === 'loading'}
        onPress={() => setIsViewerOpen(true)}
        style={tileStyle}
      >
        {figure}
        {status === 'loaded' && (
          <View style={[styles.zoomBadge, { backgroundColor: colors.accent }]}>
            <Icon icon={ZoomIn} size={12} color="onAccent" />
          </View>
        )}
      </PressableScale>
      {isViewerOpen ? (
        <ImageViewer
          uri={uri}
          label={label}
          aspectRatio={aspectRatio}
          onClose={() => setIsViewerOpen(false)}
        />
      ) : null}
    </View>
  );
}

function ImageFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale onPress={onRetry} style={[styles.failure, { backgroundColor: colors.card }]}>
      <Icon icon={ImageOff} color="textMuted" />
      <Text variant="meta" color="textSecondary" align="center">
        This figure did not load.
      </Text>
      <Text variant="label" color="accentText">
        Retry
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  image: { width: '100%', maxHeight: MAX_IMAGE_HEIGHT },
  // On the corner of the tile, where it covers no label of the figure.
  zoomBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
  failure: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg, borderRadius: radii.tile },
});
