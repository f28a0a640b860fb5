import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStudentQueryOptions } from '@/api/students';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { ReportsView } from '@/screens/reports/ReportsView';
import { layout, radii, spacing } from '@/theme';

/** A linked student's Reports, read-only. */
export function StudentReportsScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const query = useQuery(getStudentQueryOptions(studentId));
  const student = getVisibleData(query);

  if (!student) {
    return (
      <Screen header={<ScreenHeader title="Reports" />}>
        <QueryFallback query={query} skeleton={<Skeleton height={380} radius={radii.card} />} />
      </Screen>
    );
  }
  const activityButton = (
    <IconButton
      variant="tint"
      icon={CalendarDays}
      label="Activity"
      onPress={() => router.push(`/students/${studentId}/activity`)}
    />
  );
  return (
    <ReportsView
      studentId={studentId}
      // All exams, as in the figures of the student's card.
      defaultExam={null}
      renderHeader={(filterControls) => (
        <>
          <ScreenHeader title={student.displayName} trailing={activityButton} />
          <View style={styles.filters}>{filterControls}</View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filters: { alignItems: 'center', paddingHorizontal: layout.gutter, paddingBottom: spacing.xs },
});
