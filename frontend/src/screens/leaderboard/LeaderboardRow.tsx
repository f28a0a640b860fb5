import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { getFriendStandingQueryOptions } from '@/api/leaderboards';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Exam } from '@/lib/labels';

import { formatOrdinal } from './standings';

type Props = { testId: string; exam: Exam };

/** Opens a test's leaderboard, and shows the user's rank once a friend has one too. */
export function LeaderboardRow({ testId, exam }: Props): ReactElement {
  const { data } = useQuery(getFriendStandingQueryOptions(testId));
  const friendRank = data && data.entryCount > 1 ? data.ownEntry?.rank : undefined;
  return (
    <ListRow
      leading={<Icon icon={Trophy} color="accentText" />}
      title="Leaderboard"
      value={friendRank ? `${formatOrdinal(friendRank)} among friends` : undefined}
      onPress={() => router.push({ pathname: '/leaderboard', params: { testId, exam } })}
    />
  );
}
