import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing, useTheme } from '@/theme';

import type { Action } from './action';
import { SectionHeader } from './SectionHeader';
import { ModalToastHost } from './ToastHost';
import { useDrawerMotion } from './useDrawerMotion';
import { useDrawerPresence } from './useDrawerPresence';

type Props = {
  isOpen: boolean;
  /** Called on a drag down, a press on the scrim and the Android back button. */
  onClose: () => void;
  title: string;
  headerAction?: Action;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Drawer(props: Props): ReactElement | null {
  const isPresented = useDrawerPresence(props.isOpen);
  if (!isPresented) return null;
  return (
    <Modal
      aria-label={props.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <DrawerPanel {...props} />
    </Modal>
  );
}

function DrawerPanel({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { panelStyle, scrimStyle, dragGesture } = useDrawerMotion(isOpen, onClose);

  return (
    // A modal is a separate native root on Android, so gestures need their own root view.
    <GestureHandlerRootView aria-hidden={!isOpen} style={[styles.fill, !isOpen && styles.inert]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={[styles.dismissArea, { minHeight: insets.top + layout.touchTarget }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.divider }]} />
              <SectionHeader title={title} action={headerAction} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <ModalToastHost />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.columnWidth,
    borderTopLeftRadius: radii.drawer,
    borderTopRightRadius: radii.drawer,
  },
  header: { gap: spacing.lg, paddingHorizontal: layout.gutter, paddingVertical: spacing.md },
  handle: { alignSelf: 'center', width: 44, height: 5, borderRadius: radii.full },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingTop: spacing.md },
});
