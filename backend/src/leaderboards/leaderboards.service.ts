import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { isTestVisible, type Viewer } from '../catalog/access-rules.js';
import { Clock } from '../common/clock.js';
import { addMs, DAY_MS } from '../common/durations.js';
import { InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, toPage } from '../common/pagination.js';
import { FriendsService } from '../friends/friends.service.js';
import {
  createTestSource,
  createWeeklySource,
  type LeaderboardSource,
  restrictSource,
} from './leaderboard-sources.js';
import { LeaderboardsRepository } from './leaderboards.repository.js';
import type { Leaderboard, LeaderboardQuery } from './leaderboards.schemas.js';

const WEEK_MS = 7 * DAY_MS;

const sortKeySchema = z.tuple([z.number(), z.int()]);

type Selection = Pick<Leaderboard, 'exam' | 'test'> & { source: LeaderboardSource };

@Injectable()
export class LeaderboardsService {
  constructor(
    private readonly repository: LeaderboardsRepository,
    private readonly friendsService: FriendsService,
    private readonly clock: Clock,
  ) {}

  async getLeaderboard(viewer: Viewer, query: LeaderboardQuery): Promise<Leaderboard> {
    const after = decodeCursor(query.cursor, sortKeySchema);
    const { source, exam, test } = await this.selectLeaderboard(viewer, query);
    const scopedSource =
      query.scope === 'friends'
        ? restrictSource(source, [
            viewer.id,
            ...(await this.friendsService.listFriendIds(viewer.id)),
          ])
        : source;
    const { entries, entryCount, ownEntry } = await this.repository.getStandings(
      scopedSource,
      viewer.id,
      query.limit + 1,
      after,
    );
    const page = toPage(entries, query.limit, ({ score, ordinal }) => [score, ordinal]);
    return { ...page, exam, test, entryCount, ownEntry };
  }

  private async selectLeaderboard(
    viewer: Viewer,
    { testId, exam, week }: LeaderboardQuery,
  ): Promise<Selection> {
    if (testId && !exam) {
      return this.selectTestLeaderboard(viewer, testId);
    }
    if (exam && !testId) {
      const time = addMs(this.clock.now(), week === 'previous' ? -WEEK_MS : 0);
      return { source: createWeeklySource(exam, time), exam, test: null };
    }
    throw new InvalidFieldError('testId', 'ambiguousLeaderboard', 'or exam must be set, not both');
  }

  /** The leaderboard of an unpublished test stays open to those who attempted it. */
  private async selectTestLeaderboard(viewer: Viewer, testId: string): Promise<Selection> {
    const row = await this.repository.findTest(testId);
    const isReadable =
      row &&
      (isTestVisible(viewer, row.test, row.series) ||
        (await this.repository.hasAttempt(viewer.id, testId)));
    if (!isReadable) {
      throw new NotFoundError('test', testId);
    }
    const { exam, title, maxScore } = row.test;
    return { source: createTestSource(testId), exam, test: { title, maxScore } };
  }
}
