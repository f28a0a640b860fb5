import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { dismissToast, useToastStore } from '@/lib/toast';
import { durations, layout, radii, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_MS = 4000;
const HEADER_HEIGHT = layout.touchTarget + 2 * spacing.sm;
const toneIcons = { success: CircleCheck, error: CircleAlert, info: Info };

const useModalHostStore = create(() => ({ hostCount: 0 }));

function changeModalHostCount(delta: number): void {
  useModalHostStore.setState(({ hostCount }) => ({ hostCount: hostCount + delta }));
}

/** Announces and times the toast of `showToast`, and draws it unless a modal does. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const hasModalHost = useModalHostStore((state) => state.hostCount > 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return hasModalHost ? null : <ToastView />;
}

/** Draws the toast inside a modal, whose native window covers `ToastHost`. */
export function ModalToastHost(): ReactElement {
  useEffect(() => {
    changeModalHostCount(1);
    return () => changeModalHostCount(-1);
  }, []);
  return <ToastView />;
}

/** Below the header, clear of a test's timer, the keyboard and pinned buttons. */
function ToastView(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.base)}
      exiting={FadeOut.duration(durations.fast)}
      pointerEvents="box-none"
      style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Pressable
        role="alert"
        onPress={dismissToast}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Icon icon={toneIcons[toast.tone]} size={20} color="background" />
        <Text variant="row" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: layout.gutter, right: layout.gutter, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
