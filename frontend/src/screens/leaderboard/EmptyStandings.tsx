import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { LeaderboardFilter } from '@/api/leaderboards';
import { EmptyState } from '@/components/ui/EmptyState';
import { examLabels } from '@/lib/labels';
import { useCurrentUser } from '@/store/authStore';

type Props = { filter: LeaderboardFilter; onAddFriend: () => void };

export function EmptyStandings({ filter, onAddFriend }: Props): ReactElement {
  const isStudent = useCurrentUser().role === 'student';
  if (filter.scope === 'friends') {
    return (
      <EmptyState
        illustration="people"
        title="No friends here yet"
        message="Friends appear once they accept your request and have a ranked score."
        action={{ label: 'Add a friend', onPress: onAddFriend }}
      />
    );
  }
  if ('testId' in filter) {
    return (
      <EmptyState
        illustration="tests"
        title="Nobody is ranked yet"
        message="Students appear here after their first attempt at this test."
      />
    );
  }
  const { exam, week } = filter;
  const findTest = {
    label: 'Find a test',
    onPress: () => router.dismissTo({ pathname: '/series', params: { exam } }),
  };
  return (
    <EmptyState
      illustration="tests"
      title={week === 'current' ? 'No scores this week yet' : 'No scores last week'}
      message={`Every first attempt at a ${examLabels[exam]} test adds to the week’s total.`}
      action={isStudent ? findTest : undefined}
    />
  );
}
