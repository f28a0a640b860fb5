import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getLeaderboardQueryOptions,
  type LeaderboardFilter,
  type LeaderboardScope,
  type LeaderboardWeek,
} from '@/api/leaderboards';
import { IconButton } from '@/components/ui/IconButton';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { type Exam, examLabels, parseLabelKey, toSelectOptions } from '@/lib/labels';
import { AddFriendDrawer } from '@/screens/friends/AddFriendDrawer';
import { useCurrentUser } from '@/store/authStore';
import { layout, spacing } from '@/theme';

import { EntryRow } from './EntryRow';
import { LeaderboardTabs, type Period } from './LeaderboardTabs';
import { splitPodium, type StandingsPage } from './standings';
import { StandingsList } from './StandingsList';
import { WeekPickers } from './WeekPickers';

const SCOPE_LABELS: Record<LeaderboardScope, string> = { all: 'All', friends: 'Friends' };

/** Shows the weekly leaderboard, and that of the route's `testId` when there is one. */
export function LeaderboardScreen(): ReactElement {
  const { testId, exam: examParam } = useLocalSearchParams<{ testId?: string; exam?: string }>();
  const { role, targetExam } = useCurrentUser();
  const isStudent = role === 'student';
  const [period, setPeriod] = useState<Period>('test');
  const [scope, setScope] = useState<LeaderboardScope>('all');
  const [week, setWeek] = useState<LeaderboardWeek>('current');
  const [exam, setExam] = useState<Exam>(
    parseLabelKey(examLabels, examParam) ?? targetExam ?? 'jeeMain',
  );
  const [isAddingFriend, setIsAddingFriend] = useState(false);

  const filter: LeaderboardFilter =
    testId && period === 'test' ? { testId, scope } : { exam, week, scope };
  const query = useInfiniteQuery({ ...getLeaderboardQueryOptions(filter), select: splitPodium });
  const firstPage = getVisibleData(query)?.pages[0];
  const addFriend = (): void => setIsAddingFriend(true);

  function openFriends(): void {
    setIsAddingFriend(false);
    router.push('/friends');
  }

  const header = (
    <>
      <ScreenHeader
        title="Leaderboard"
        trailing={
          isStudent && <IconButton icon={UserRoundPlus} label="Add a friend" onPress={addFriend} />
        }
      />
      {testId && <LeaderboardTabs testId={testId} value={period} onChange={setPeriod} />}
      {isStudent && (
        <View style={styles.scope}>
          <SegmentedControl
            options={toSelectOptions(SCOPE_LABELS)}
            value={scope}
            onChange={setScope}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={isStudent && firstPage && firstPage.entryCount > 0 && <OwnRow page={firstPage} />}
      isScrollable={false}
      isPadded={false}
    >
      <StandingsList
        // Another leaderboard starts at its top.
        key={JSON.stringify(filter)}
        query={query}
        filter={filter}
        onAddFriend={addFriend}
        controls={
          'exam' in filter && (
            <WeekPickers exam={exam} week={week} onChangeExam={setExam} onChangeWeek={setWeek} />
          )
        }
      />
      <AddFriendDrawer
        isOpen={isAddingFriend}
        onClose={() => setIsAddingFriend(false)}
        headerAction={{ label: 'See friends', onPress: openFriends }}
      />
    </Screen>
  );
}

function OwnRow({ page: { ownEntry, test } }: { page: StandingsPage }): ReactElement {
  if (ownEntry) return <EntryRow entry={ownEntry} isWeekly={!test} isPinned />;
  return (
    <Text variant="meta" color="textSecondary" align="center">
      {test ? 'You have no ranked attempt at this test.' : 'You have no ranked score in this week.'}
    </Text>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: layout.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
