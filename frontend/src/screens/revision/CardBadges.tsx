import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

import { causeLabels } from './revisionLabels';

/** Renders nothing for a card that is not a mistake. */
export function CardBadges({ card }: { card: Schemas['RevisionCard'] }): ReactElement | null {
  const { status, dueAt, cause, mistakeCount } = card;
  if (status === null) return null;
  return (
    <View style={styles.badges}>
      {status === 'due' && <Badge label="Due now" tone="warning" icon={Clock} />}
      {status === 'scheduled' && dueAt && (
        <Badge label={`Next on ${formatDate(dueAt)}`} tone="info" icon={CalendarClock} />
      )}
      {status === 'fixed' && <Badge label="Fixed" tone="success" icon={CircleCheck} />}
      {mistakeCount > 1 && <Badge label={`Wrong in ${mistakeCount} tests`} tone="error" />}
      {cause && <Badge label={causeLabels[cause]} tone="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
