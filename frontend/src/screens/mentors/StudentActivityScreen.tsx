import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';

import { invalidatePaths } from '@/api/queryClient';
import { unlinkStudent } from '@/api/studentCache';
import { getStudentQueryOptions } from '@/api/students';
import type { Schemas } from '@/api/types';
import { ConfirmActionDrawer } from '@/components/people/ConfirmActionDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { radii } from '@/theme';

import { getIndiaDate, MINUTE_MS } from './activityCalendar';
import { ActivityCard } from './ActivityCard';
import { StudentIdentity } from './StudentIdentity';

export function StudentActivityScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const query = useQuery(getStudentQueryOptions(studentId));
  const now = useNow(MINUTE_MS);

  return (
    <Screen
      header={<ScreenHeader title="Activity" />}
      onRefresh={() => invalidatePaths('/students/{studentId}', '/students/{studentId}/activity')}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonList rowCount={1} />
            <Skeleton height={460} radius={radii.card} />
          </>
        }
      >
        {(student) => (
          <>
            <StudentIdentity student={student} now={now} />
            <ActivityCard studentId={studentId} today={getIndiaDate(now)} />
            <UnlinkRow student={student} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function UnlinkRow({ student }: { student: Schemas['StudentSummary'] }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function unlinkAndLeave(): Promise<void> {
    await unlinkStudent(student.id);
    router.dismissTo('/students');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Unlink}
          title="Unlink student"
          subtitle={`Linked on ${formatDate(student.linkedAt)}`}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmActionDrawer
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Unlink ${student.displayName}?`}
        message="Their reports are removed from this phone. Only they can link you again."
        confirmLabel="Yes, unlink"
        successMessage={`${student.displayName} unlinked`}
        action={unlinkAndLeave}
        isDestructive
      />
    </>
  );
}
