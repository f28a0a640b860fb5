import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration } from '@/lib/format';
import { layout, LIMITED_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { formatDay, listWeeks } from './activityCalendar';

type DailyActivity = Schemas['DailyActivity'];

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAX_DOT_COUNT = 3;

function describeDay({ date, attemptCount, timeUsedSec }: DailyActivity): string {
  return `${formatDay(date)}: ${formatCount(attemptCount, 'test')}, ${formatDuration(timeUsedSec)}`;
}

type Props = { month: string; today: string; days: DailyActivity[] };

/** A month's calendar, with one dot per submitted test and the figures of the selected day. */
export function MonthGrid({ month, today, days }: Props): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);

  function renderCell(date: string | null): ReactElement | null {
    if (date === null) return null;
    const day = days.find((activity) => activity.date === date);
    if (!day) return <InactiveDay date={date} isToday={date === today} />;
    return (
      <ActiveDay day={day} isSelected={day === selectedDay} onPress={() => setSelectedDate(date)} />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View key={index} style={styles.cell}>
              {renderCell(date)}
            </View>
          ))}
        </View>
      ))}
      <Text aria-live="polite" variant="row" align="center" style={styles.selection}>
        {selectedDay ? describeDay(selectedDay) : 'No tests in this month'}
      </Text>
    </View>
  );
}

function InactiveDay({ date, isToday }: { date: string; isToday: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.day, isToday && { borderColor: colors.inputBorder }]}>
      <Text variant="meta" color="textMuted" isTabular maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

type ActiveDayProps = { day: DailyActivity; isSelected: boolean; onPress: () => void };

function ActiveDay({ day, isSelected, onPress }: ActiveDayProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'accentText';
  return (
    <PressableScale
      aria-label={describeDay(day)}
      accessibilityState={{ selected: isSelected }}
      haptic
      onPress={onPress}
      style={[
        styles.day,
        {
          backgroundColor: isSelected ? colors.accent : colors.accentTint,
          borderColor: colors.card,
        },
      ]}
    >
      <Text variant="label" color={color} isTabular maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {Number(day.date.slice(-2))}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(day.attemptCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[color] }]} />
        ))}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, paddingVertical: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    // The border is the visible gap between days, so that the whole cell is the touch target.
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radii.full },
  selection: { padding: spacing.sm },
});
