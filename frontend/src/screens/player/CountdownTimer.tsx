import Timer from 'lucide-react-native/icons/timer';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { radii, spacing, useTheme } from '@/theme';

import { getPhaseIndex } from '@/components/attempt/paperLayout';
import type { Player } from './playerActions';

const WARNING_SEC = 5 * 60;
const SHORT_PHASE_WARNING_SEC = 60;

interface Countdown {
  remainingSec: number;
  /** The time left at which the student is warned: later in a phase of 5 minutes or less. */
  warningSec: number;
}

function getCountdown({ layout }: Player, elapsedMs: number): Countdown | undefined {
  const phase = layout.paper.phases[getPhaseIndex(layout, elapsedMs)];
  if (!phase) return undefined;
  const isShort = phase.endMs - phase.startMs <= WARNING_SEC * 1000;
  return {
    remainingSec: Math.max(0, Math.ceil((phase.endMs - elapsedMs) / 1000)),
    warningSec: isShort ? SHORT_PHASE_WARNING_SEC : WARNING_SEC,
  };
}

/** The time left in the current phase. It is the only component that a clock tick renders. */
export function CountdownTimer({ player }: { player: Player }): ReactElement {
  const { colors, tones } = useTheme();
  const { remainingSec = 0, warningSec = -1 } =
    useAttempt(player.attemptId, ({ clock }) => getCountdown(player, clock.elapsedMs)) ?? {};
  const isWarning = remainingSec <= warningSec;
  const tone = isWarning ? 'error' : undefined;

  useEffect(() => {
    if (!isWarning) return;
    showToast(`Less than ${warningSec === WARNING_SEC ? '5 minutes' : 'a minute'} left`, 'error');
  }, [isWarning, warningSec]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Time left ${formatClock(remainingSec)}`}
      style={[styles.timer, { backgroundColor: isWarning ? tones.error.tint : colors.card }]}
    >
      <Icon icon={Timer} size={16} tone={tone} />
      <Text variant="header" tone={tone} isTabular maxFontSizeMultiplier={1.3}>
        {formatClock(remainingSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
