import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardWeek } from '@/api/leaderboards';
import { PickerPill } from '@/components/ui/PickerPill';
import { type Exam, examLabels, toSelectOptions } from '@/lib/labels';
import { spacing } from '@/theme';

const WEEK_LABELS: Record<LeaderboardWeek, string> = {
  current: 'This week',
  previous: 'Last week',
};

type Props = {
  exam: Exam;
  week: LeaderboardWeek;
  onChangeExam: (exam: Exam) => void;
  onChangeWeek: (week: LeaderboardWeek) => void;
};

export function WeekPickers({ exam, week, onChangeExam, onChangeWeek }: Props): ReactElement {
  return (
    <View style={styles.pickers}>
      <PickerPill
        title="Exam"
        options={toSelectOptions(examLabels)}
        value={exam}
        onChange={onChangeExam}
      />
      <PickerPill
        title="Week"
        options={toSelectOptions(WEEK_LABELS)}
        value={week}
        onChange={onChangeWeek}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
