import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { formatTimeOfDay } from '@/lib/timeOfDay';
import type { TimeOfDay } from '@/services/reminderScheduler';
import { spacing } from '@/theme';

const PERIODS = [
  { title: 'Morning', hours: [5, 6, 7, 8, 9, 10] },
  { title: 'Midday and afternoon', hours: [11, 12, 13, 14, 15, 16] },
  { title: 'Evening', hours: [17, 18, 19, 20, 21, 22] },
];
const MINUTES = [0, 30];
const MIN_CHIP_WIDTH = 88;

interface Props {
  isOpen: boolean;
  onClose: () => void;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTimeDrawer({ isOpen, onClose, value, onChange }: Props): ReactElement {
  const flexBasis = MIN_CHIP_WIDTH * useWindowDimensions().fontScale;

  function renderChip(time: TimeOfDay): ReactElement {
    const label = formatTimeOfDay(time);
    return (
      <View key={label} style={[styles.cell, { flexBasis }]}>
        <Chip
          role="radio"
          label={label}
          isSelected={label === formatTimeOfDay(value)}
          onPress={() => {
            onChange(time);
            onClose();
          }}
        />
      </View>
    );
  }

  return (
    <Drawer isOpen={isOpen} onClose={onClose} title="Remind me at">
      {PERIODS.map(({ title, hours }) => (
        <View key={title} role="radiogroup" aria-label={title} style={styles.period}>
          <Text variant="label" color="textMuted">
            {title}
          </Text>
          <View style={styles.grid}>
            {hours.flatMap((hour) => MINUTES.map((minute) => renderChip({ hour, minute })))}
          </View>
        </View>
      ))}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  period: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { flexGrow: 1, minWidth: '25%', paddingHorizontal: 2 },
});
