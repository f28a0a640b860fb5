import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getFriendStandingQueryOptions } from '@/api/leaderboards';
import { Tabs } from '@/components/ui/Tabs';

export type Period = 'test' | 'week';

/** A longer title would push the second tab off a 320 dp screen. */
const MAX_TITLE_LENGTH = 22;

type Props = { testId: string; value: Period; onChange: (period: Period) => void };

function shortenTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters
    .slice(0, MAX_TITLE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

export function LeaderboardTabs({ testId, ...selection }: Props): ReactElement {
  const title = useQuery(getFriendStandingQueryOptions(testId)).data?.test?.title;
  const options = [
    { value: 'test' as const, label: title ? shortenTitle(title) : 'This test' },
    { value: 'week' as const, label: 'Weekly' },
  ];
  return <Tabs options={options} {...selection} />;
}
