import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { classLevelLabels, examLabels } from '@/lib/labels';
import { spacing } from '@/theme';

import { describeLastActivity } from './activityCalendar';

type Props = { student: Schemas['StudentSummary']; now: number; trailing?: ReactNode };

export function StudentIdentity({ student, now, trailing }: Props): ReactElement {
  const { displayName, targetExam, classLevel, lastActiveAt } = student;
  const goal = [targetExam && examLabels[targetExam], classLevel && classLevelLabels[classLevel]];
  return (
    <View style={styles.row}>
      <Avatar name={displayName} size={52} />
      <View style={styles.text}>
        <Text variant="header" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="meta" color="textMuted">
          {goal.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="meta" color="textSecondary">
          {describeLastActivity(lastActiveAt, now)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
