import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { playHaptic } from '@/lib/haptics';
import { radii, spacing, useTheme } from '@/theme';

type Props = {
  /** Names the item in the labels of the buttons. */
  name: string;
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
  onPress: () => void;
  children: ReactNode;
};

/** A pressable card with buttons that move it, which a screen reader can use as well. */
export function ReorderableRow({
  name,
  index,
  count,
  onMove,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();

  function moveRow(toIndex: number): void {
    playHaptic('selection');
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${count}`);
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.card }]}>
      <View style={styles.main}>
        <PressableScale onPress={() => onPress()} style={styles.content}>
          {children}
        </PressableScale>
      </View>
      <View style={[styles.buttons, { borderColor: colors.divider }]}>
        <IconButton
          variant="plain"
          icon={ArrowUp}
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveRow(index - 1)}
        />
        <IconButton
          variant="plain"
          icon={ArrowDown}
          label={`Move ${name} down`}
          isDisabled={index === count - 1}
          onPress={() => moveRow(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.card },
  main: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  buttons: {
    justifyContent: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
  },
});
