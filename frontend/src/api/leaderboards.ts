import type { Exam } from '@/lib/labels';

import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';

const PAGE_SIZE = 50;

export type LeaderboardScope = 'all' | 'friends';
export type LeaderboardWeek = 'current' | 'previous';

export type LeaderboardFilter = { scope: LeaderboardScope } & (
  { testId: string } | { exam: Exam; week: LeaderboardWeek }
);

export function getLeaderboardQueryOptions(filter: LeaderboardFilter) {
  return createPagedQueryOptions(['get', '/leaderboard', filter], (cursor, signal) =>
    apiClient.GET('/leaderboard', {
      params: { query: { ...filter, cursor, limit: PAGE_SIZE } },
      signal,
    }),
  );
}

/** Fetches a test's title and exam, and the user's rank among friends. */
export function getFriendStandingQueryOptions(testId: string) {
  return api.queryOptions('get', '/leaderboard', {
    params: { query: { testId, scope: 'friends', limit: 1 } },
  });
}
