import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getActivityQueryOptions } from '@/api/students';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatGrid } from '@/components/ui/StatGrid';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDuration, formatNumber } from '@/lib/format';
import { layout, radii, spacing } from '@/theme';

import { addMonths, formatMonth, getMonth } from './activityCalendar';
import { MonthGrid } from './MonthGrid';

type Props = { studentId: string; today: string };

const GRID_PADDING = 6;
/** Below this width, seven touch targets fit only if the card also covers the gutters. */
const MIN_INSET_WINDOW_WIDTH = 7 * layout.touchTarget + 2 * (GRID_PADDING + layout.gutter);

export function ActivityCard({ studentId, today }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const isFullBleed = width < MIN_INSET_WINDOW_WIDTH;
  const [month, setMonth] = useState(getMonth(today));
  const query = useQuery(getActivityQueryOptions(studentId, month));

  return (
    <Card style={[styles.card, isFullBleed && styles.fullBleed]}>
      <View style={styles.navigation}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" variant="header" align="center" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next month"
          isDisabled={month >= getMonth(today)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <QueryView query={query} skeleton={<Skeleton height={390} radius={radii.tile} />}>
        {({ days }) => (
          <>
            <View style={styles.calendar}>
              <MonthGrid month={month} today={today} days={days} />
            </View>
            {days.length > 0 && <MonthTotals days={days} />}
          </>
        )}
      </QueryView>
    </Card>
  );
}

function MonthTotals({ days }: Schemas['Activity']): ReactElement {
  const attemptCount = days.reduce((sum, day) => sum + day.attemptCount, 0);
  const timeUsedSec = days.reduce((sum, day) => sum + day.timeUsedSec, 0);
  return (
    <StatGrid columnCount={2}>
      <StatTile
        label="Tests"
        value={formatNumber(attemptCount)}
        unit={`on ${formatCount(days.length, 'day')}`}
      />
      <StatTile label="Time" value={formatDuration(timeUsedSec)} />
    </StatGrid>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  navigation: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  fullBleed: { marginHorizontal: -layout.gutter },
  calendar: { marginHorizontal: GRID_PADDING - spacing.md },
});
