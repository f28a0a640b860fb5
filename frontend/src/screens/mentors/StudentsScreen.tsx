import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { linkStudent, studentsQueryOptions } from '@/api/students';
import { CodeForm } from '@/components/people/CodeForm';
import { LinkCodeCard } from '@/components/people/LinkCodeCard';
import { NotificationBell } from '@/components/navigation/NotificationBell';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNow } from '@/hooks/useNow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { showToast } from '@/lib/toast';
import { layout, radii, spacing } from '@/theme';

import { MINUTE_MS } from './activityCalendar';
import { StudentCard } from './StudentCard';

async function redeemInvite(code: string): Promise<void> {
  const { displayName } = await linkStudent(code);
  showToast(`${displayName} is linked`, 'success');
}

/** The mentor's first tab. */
export function StudentsScreen(): ReactElement {
  const query = useInfiniteQuery(studentsQueryOptions);
  const now = useNow(MINUTE_MS);
  useRefetchOnFocus(query.refetch);

  const header = (
    <>
      <PageTitle title="Students" trailing={<NotificationBell />} />
      <View style={styles.form}>
        <CodeForm
          label="Student’s invite code"
          submitLabel="Link"
          unknownCodeWording="This code is wrong, used or expired. Ask the student to tap Invite a mentor under Profile, Mentors."
          onSubmit={redeemInvite}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false} isPadded={false} hasTabBar>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(student) => <StudentCard student={student} now={now} />}
        skeleton={
          <>
            <Skeleton height={220} radius={radii.card} />
            <Skeleton height={220} radius={radii.card} />
          </>
        }
        empty={
          <>
            <EmptyState
              illustration="people"
              title="No students yet"
              message="Enter a student’s invite code above, or share your code with them."
            />
            <LinkCodeCard />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
