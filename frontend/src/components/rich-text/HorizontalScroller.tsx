import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing, useTheme } from '@/theme';

/** Layout rounds to pixels, so content that fits can measure slightly wider than its viewport. */
const OVERFLOW_TOLERANCE = 1;

/**
 * Scrolls wide content, with a bar that stays visible while any of it is hidden. It uses Gesture
 * Handler's ScrollView, because on Android a pressed option row intercepts React Native's own.
 */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const isOverflowing = viewportWidth > 0 && contentWidth > viewportWidth + OVERFLOW_TOLERANCE;

  return (
    <View style={styles.container}>
      <ScrollView
        testID="horizontal-scroller"
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        scrollEventThrottle={32}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        style={styles.scrollView}
      >
        {children}
      </ScrollView>
      {isOverflowing ? (
        <View style={styles.cue}>
          <View style={[styles.track, { backgroundColor: colors.divider }]}>
            <View
              style={[
                styles.thumb,
                {
                  backgroundColor: colors.accentText,
                  width: `${(100 * viewportWidth) / contentWidth}%`,
                  left: `${(100 * offset) / contentWidth}%`,
                },
              ]}
            />
          </View>
          <Icon icon={ChevronsLeftRight} size={14} color="accentText" />
          <Text variant="caption" color="accentText">
            Swipe
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  scrollView: { flexGrow: 0 },
  cue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  track: {
    flex: 1,
    height: 3,
    marginRight: spacing.xs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  thumb: { height: '100%', borderRadius: radii.full },
});
