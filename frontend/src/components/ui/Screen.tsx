import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, useTheme } from '@/theme';

import { PullToRefresh } from './PullToRefresh';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

type Props = {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a list does. */
  isScrollable?: boolean;
  /** Pass false to omit the gutter and the gap between children. */
  isPadded?: boolean;
  isWide?: boolean;
  /** The tab bar covers the bottom inset, so the screen omits it. */
  hasTabBar?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScreenScrollRef>;
};

/** The frame of every screen: safe areas, a centred column and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  isWide = false,
  hasTabBar = false,
  onRefresh,
  scrollRef,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const column = [styles.column, isWide && styles.wideColumn];
  const content = [column, isPadded && styles.padded];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      {header ? <View style={column}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={styles.fill}
          contentContainerStyle={[styles.scrollContent, content]}
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? footerHeight - bottomInset : 0}
          style={styles.fill}
        >
          <View style={[styles.fill, content]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.surface, borderColor: colors.divider },
              { paddingBottom: bottomInset },
            ]}
          >
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: layout.wideColumnWidth },
  scrollContent: { flexGrow: 1 },
  padded: {
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.md },
});
